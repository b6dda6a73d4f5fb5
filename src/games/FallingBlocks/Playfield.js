import { useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import * as rules from "./game";
import Keypad from "./Keypad";
import SideColumn from "./SideColumn";
import { useWellGesture } from "./useWellGesture";
import { COLUMN_COUNT, ROW_COUNT } from "./well";
import WellView from "./WellView";
import BoardBanner from "../../components/BoardBanner";
import FloatingLabels from "../../components/FloatingLabels";
import { COLORS } from "../../constants/colors";
import { getPlayfieldLayout } from "../../engine/layout";
import ParticleLayer from "../../engine/ParticleLayer";
import PlayfieldLayout from "../../engine/PlayfieldLayout";
import { useGameLoop } from "../../engine/useGameLoop";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useShake } from "../../hooks/useShake";
import { formatMessage } from "../../i18n";

const SIDE_COLUMN_CELLS = 2.9;
const BOARD_CELLS = COLUMN_COUNT + 0.6 + SIDE_COLUMN_CELLS;
const LABEL_SPACING = 30;

const getKeypadProps = ({ isCompact, isTablet, isLandscape }) => {
  if (isTablet) {
    return isLandscape
      ? { height: 220, isSingleRow: false, iconSize: 40 }
      : { height: 88, isSingleRow: true, iconSize: 42 };
  }
  return isCompact
    ? { height: 54, isSingleRow: true, iconSize: 28 }
    : { height: 148, isSingleRow: false, iconSize: 32 };
};

const Playfield = (props) => {
  const keypadProps = getKeypadProps(useScreenSize());
  const { shakeStyle, startShake } = useShake();
  const labelsRef = useRef(null);
  const [announcement, setAnnouncement] = useState(null);
  const [preview, setPreview] = useState(null);
  const [lineCount, setLineCount] = useState(null);
  const [isOver, setIsOver] = useState(false);
  useAnnouncement(announcement);
  const layout = getPlayfieldLayout(props.size, {
    aspectRatio: BOARD_CELLS / ROW_COUNT,
    controlsHeight: keypadProps.height,
  });
  const cellSize = layout.boardHeight / ROW_COUNT;
  const wellWidth = cellSize * COLUMN_COUNT;

  const showLabel = (y, color, key, values) => {
    const text = formatMessage(`games.fallingblocks.${key}`, values);
    labelsRef.current?.showLabel({ x: wellWidth / 2, y, text, color });
    setAnnouncement(text);
  };

  const showClear = ({ rowIndex, clearedCount, points, comboCount }) => {
    const y = Math.max(rowIndex, 4) * cellSize;
    if (comboCount > 1) {
      showLabel(y - LABEL_SPACING, COLORS.pink, "combo", { comboCount });
    }
    showLabel(y, COLORS.yellow, `clears.${clearedCount}`, { points });
  };

  const handleEvent = (event) => {
    if (event.type === "preview") {
      setPreview(event.preview);
    } else if (event.type === "clear") {
      setLineCount(event.lineCount);
      showClear(event);
    } else if (event.type === "levelComplete") {
      showLabel(2 * cellSize, COLORS.green, "levelComplete");
    } else if (event.type === "end") {
      setIsOver(true);
      startShake();
    }
  };

  const { state, initialState, sendCommand, setControl } = useGameLoop(
    rules,
    props,
    handleEvent
  );
  const gesture = useWellGesture(state, sendCommand, cellSize);
  const controller = useMemo(
    () => ({ sendCommand, setControl }),
    [sendCommand, setControl]
  );

  return (
    <PlayfieldLayout
      layout={layout}
      controls={<Keypad controller={controller} {...keypadProps} />}
    >
      <View style={styles.board}>
        <View style={{ width: wellWidth }}>
          <GestureDetector gesture={gesture}>
            <Animated.View
              accessible
              role="img"
              aria-label={formatMessage("games.fallingblocks.wellLabel")}
              collapsable={false}
              style={[styles.well, shakeStyle]}
            >
              <WellView state={state} cellSize={cellSize} />
              <ParticleLayer state={state} scale={cellSize} />
            </Animated.View>
          </GestureDetector>
          <FloatingLabels ref={labelsRef} />
          {isOver && (
            <BoardBanner message={formatMessage("games.fallingblocks.full")} />
          )}
        </View>
        <SideColumn
          preview={preview ?? rules.getPreview(initialState)}
          lineCount={lineCount ?? initialState.lineCount}
          level={initialState.level}
          controller={controller}
          width={cellSize * SIDE_COLUMN_CELLS}
        />
      </View>
    </PlayfieldLayout>
  );
};

const styles = StyleSheet.create({
  board: { flex: 1, flexDirection: "row", justifyContent: "space-between" },
  well: { flex: 1 },
});

export default Playfield;
