import { useRef, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import FloatingLabels from "../../components/FloatingLabels";
import Panel from "../../components/Panel";
import { getPlayfieldLayout } from "../../engine/layout";
import PlayfieldLayout from "../../engine/PlayfieldLayout";
import { useGameLoop } from "../../engine/useGameLoop";
import { useShake } from "../../hooks/useShake";
import { useSizeClass } from "../../hooks/useSizeClass";
import { formatMessage } from "../../i18n";

import * as rules from "./game";
import Hub from "./Hub";
import Pad from "./Pad";
import { PADS } from "./pads";
import PhaseBanner from "./PhaseBanner";
import SequenceProgress from "./SequenceProgress";

const CASE_COLOR = "#2A2447";
const PAD_ROWS = [
  [0, 1],
  [2, 3],
];
const LAYOUTS = {
  compact: { aspectRatio: 0.92, headerHeight: 54, controlsHeight: 62 },
  regular: { aspectRatio: 0.78, headerHeight: 84, controlsHeight: 84 },
  tablet: { aspectRatio: 1, headerHeight: 110, controlsHeight: 120 },
};

const Playfield = (props) => {
  const { shakeStyle, startShake } = useShake();
  const labelsRef = useRef(null);
  const [latestStatus, setLatestStatus] = useState(null);
  const layout = getPlayfieldLayout(props.size, LAYOUTS[useSizeClass()]);
  const { boardWidth, boardHeight } = layout;

  const handleEvent = (event) => {
    if (event.type === "status") {
      setLatestStatus(event.status);
    } else if (event.type === "flash") {
      AccessibilityInfo.announceForAccessibility(
        formatMessage(`games.simon.pads.${PADS[event.pad].name}`)
      );
    } else if (event.type === "score") {
      labelsRef.current?.showLabel({
        x: boardWidth / 2,
        y: boardHeight / 2 - boardWidth * 0.16,
        text: formatMessage("common.pointsGained", { points: 1 }),
      });
    } else if (event.type === "end" && event.outcome.result === "lose") {
      startShake();
    }
  };

  const { state, initialState, sendCommand } = useGameLoop(
    rules,
    props,
    handleEvent
  );
  const status = latestStatus ?? rules.getStatus(initialState);
  // The start prompt would cover the hub.
  const hasStarted = latestStatus !== null || !props.isPaused;
  const gap = Math.round(boardWidth * 0.032);

  return (
    <PlayfieldLayout
      layout={layout}
      header={
        <PhaseBanner phase={status.phase} height={layout.headerHeight * 0.82} />
      }
      controls={
        <SequenceProgress
          sequenceLength={status.sequenceLength}
          completedCount={status.sequenceIndex}
          height={layout.controlsHeight}
        />
      }
    >
      <Animated.View style={[styles.board, shakeStyle]}>
        <Panel
          color={CASE_COLOR}
          style={[
            styles.case,
            { borderRadius: boardWidth * 0.25, gap, padding: gap },
          ]}
        >
          {PAD_ROWS.map((indexes) => (
            <View key={indexes[0]} style={[styles.row, { gap }]}>
              {indexes.map((index) => (
                <Pad
                  key={index}
                  state={state}
                  index={index}
                  size={boardWidth * 0.45}
                  isEnabled={status.phase === "input"}
                  isWrong={status.wrongPad === index}
                  onTap={sendCommand}
                />
              ))}
            </View>
          ))}
        </Panel>
        {hasStarted && (
          <Hub
            phase={status.phase}
            size={boardWidth * 0.25}
            rimColor={CASE_COLOR}
          />
        )}
      </Animated.View>
      <FloatingLabels ref={labelsRef} />
    </PlayfieldLayout>
  );
};

const styles = StyleSheet.create({
  board: { alignItems: "center", flex: 1, justifyContent: "center" },
  case: { inset: 0, position: "absolute" },
  row: { flex: 1, flexDirection: "row" },
});

export default Playfield;
