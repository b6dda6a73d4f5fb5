import { useCallback, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import BoardBanner from "../../components/BoardBanner";
import FloatingLabels from "../../components/FloatingLabels";
import { COLORS } from "../../constants/colors";
import { getPlayfieldLayout } from "../../engine/layout";
import ParticleLayer from "../../engine/ParticleLayer";
import PlayfieldLayout from "../../engine/PlayfieldLayout";
import { useGameLoop } from "../../engine/useGameLoop";
import { useTouchGesture } from "../../engine/useTouchGesture";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useShake } from "../../hooks/useShake";
import { formatMessage } from "../../i18n";

import * as rules from "./game";
import { GardenBack, GardenFront } from "./Garden";
import {
  findNearestHole,
  getGardenMetrics,
  getHoleCenter,
  HOLE_UNITS,
} from "./geometry";
import Hole from "./Hole";
import Mallet from "./Mallet";
import RoundMeters from "./RoundMeters";

const LABEL_COLORS = {
  mole: COLORS.white,
  golden: COLORS.yellow,
  friend: COLORS.coral,
};

const formatPoints = ({ kind, points }) => {
  if (kind !== "friend") {
    return formatMessage("common.pointsGained", { points });
  }
  return formatMessage("games.whackamole.friendHit", { count: -points });
};

const Playfield = (props) => {
  const { isTablet } = useScreenSize();
  const { shakeStyle, startShake } = useShake();
  const labelsRef = useRef(null);
  const [holeEvents, setHoleEvents] = useState({});
  const [comboCount, setComboCount] = useState(null);
  const [secondsLeft, setSecondsLeft] = useState(null);
  const layout = getPlayfieldLayout(props.size, {
    headerHeight: isTablet ? 62 : 42,
    sidePanelWidth: 300,
  });
  const metrics = useMemo(
    () => getGardenMetrics(layout.boardWidth, layout.boardHeight),
    [layout.boardWidth, layout.boardHeight]
  );
  const scale = metrics.holeSize / HOLE_UNITS;

  const showLabel = (holeIndex, text, color) => {
    const { x, y } = getHoleCenter(metrics, holeIndex);
    const top = y - metrics.holeSize * 0.55;
    labelsRef.current?.showLabel({ x, y: top, text, color });
  };

  const handleEvent = (event) => {
    if (event.type === "hole") {
      setHoleEvents((events) => ({ ...events, [event.holeIndex]: event }));
    } else if (event.type === "combo") {
      setComboCount(event.comboCount);
    } else if (event.type === "second") {
      setSecondsLeft(event.secondsLeft);
    } else if (event.type === "miss") {
      const text = formatMessage("games.whackamole.miss");
      showLabel(event.holeIndex, text, COLORS.gray);
    } else if (event.type === "points") {
      showLabel(event.holeIndex, formatPoints(event), LABEL_COLORS[event.kind]);
      if (event.kind === "friend") {
        startShake();
      }
    }
  };

  const { state, initialState, sendCommand } = useGameLoop(
    rules,
    props,
    handleEvent
  );
  const holes = initialState.holes.map(
    (hole, holeIndex) => holeEvents[holeIndex] ?? hole
  );

  const sendTap = useCallback(
    ({ x, y }) => {
      "worklet";
      const holeIndex = findNearestHole(metrics, { x, y });
      sendCommand({ holeIndex, x: x / scale, y: y / scale });
    },
    [metrics, scale, sendCommand]
  );
  const gesture = useTouchGesture({ onTouchDown: sendTap });

  return (
    <PlayfieldLayout
      layout={layout}
      header={
        <RoundMeters
          state={state}
          secondsLeft={secondsLeft ?? rules.getSecondsLeft(initialState)}
          comboCount={comboCount ?? initialState.comboCount}
          height={layout.headerHeight}
          isStacked={layout.hasSidePanel}
        />
      }
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.garden}>
          <Animated.View style={[styles.garden, shakeStyle]}>
            <GardenBack metrics={metrics} />
            {holes.map(({ kind, isHit }, holeIndex) => (
              <Hole
                key={holeIndex}
                state={state}
                metrics={metrics}
                holeIndex={holeIndex}
                kind={kind}
                isHit={isHit}
                onTap={sendTap}
              />
            ))}
            <GardenFront metrics={metrics} />
            <ParticleLayer state={state} scale={scale} />
            <Mallet state={state} scale={scale} />
          </Animated.View>
        </View>
      </GestureDetector>
      <FloatingLabels ref={labelsRef} />
      {secondsLeft === 0 && (
        <BoardBanner message={formatMessage("games.whackamole.timeUp")} />
      )}
    </PlayfieldLayout>
  );
};

const styles = StyleSheet.create({ garden: { flex: 1 } });

export default Playfield;
