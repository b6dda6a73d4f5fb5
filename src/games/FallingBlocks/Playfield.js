import { useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import BoardBanner from "../../components/BoardBanner";
import FloatingLabels from "../../components/FloatingLabels";
import Panel from "../../components/Panel";
import { COLORS } from "../../constants/colors";
import { OUTLINE_WIDTH } from "../../constants/theme";
import { getPlayfieldLayout } from "../../engine/layout";
import ParticleLayer from "../../engine/ParticleLayer";
import PlayfieldLayout from "../../engine/PlayfieldLayout";
import { useGameLoop } from "../../engine/useGameLoop";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useShake } from "../../hooks/useShake";
import { formatMessage } from "../../i18n";

import * as rules from "./game";
import Keypad, { PAD_WIDTH, PADS } from "./Keypad";
import SideColumn from "./SideColumn";
import { useWellGesture } from "./useWellGesture";
import { COLUMN_COUNT, ROW_COUNT } from "./well";
import WellView from "./WellView";

const SIDE_COLUMN_CELLS = 3.4;
const MARGIN_CELLS = 0.45;
const BOARD_WIDTH_CELLS = COLUMN_COUNT + SIDE_COLUMN_CELLS + 3 * MARGIN_CELLS;
const BOARD_HEIGHT_CELLS = ROW_COUNT + 2 * MARGIN_CELLS;
const LABEL_SPACING = 30;
const SIDE_PAD_WIDTH = 460;
const BAR_PAD_WIDTH = 600;
// The height over the width of the smallest portrait area that fits the cat pad.
const MIN_CAT_PAD_RATIO = 1.75;

const getKeypadProps = ({ width, height }) => {
  if (width > height) {
    return { pad: PADS.cat, scale: SIDE_PAD_WIDTH / PAD_WIDTH };
  }
  if (width >= BAR_PAD_WIDTH) {
    return { pad: PADS.bar, scale: BAR_PAD_WIDTH / PAD_WIDTH };
  }
  return {
    pad: height / width >= MIN_CAT_PAD_RATIO ? PADS.cat : PADS.row,
    scale: width / PAD_WIDTH,
  };
};

const Playfield = (props) => {
  const keypadProps = getKeypadProps(props.size);
  const { shakeStyle, startShake } = useShake();
  const labelsRef = useRef(null);
  const [announcement, setAnnouncement] = useState(null);
  const [latestPreview, setLatestPreview] = useState(null);
  const [lineCount, setLineCount] = useState(null);
  const [isOver, setIsOver] = useState(false);
  useAnnouncement(announcement);
  const layout = getPlayfieldLayout(props.size, {
    aspectRatio: BOARD_WIDTH_CELLS / BOARD_HEIGHT_CELLS,
    controlsHeight: keypadProps.pad.height * keypadProps.scale,
    sidePanelWidth: SIDE_PAD_WIDTH,
  });
  const cellSize = layout.boardHeight / BOARD_HEIGHT_CELLS;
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
      setLatestPreview(event.preview);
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
  const initialPreview = useMemo(
    () => rules.getPreview(initialState),
    [initialState]
  );
  const preview = latestPreview ?? initialPreview;

  return (
    <PlayfieldLayout
      layout={layout}
      controls={
        <Keypad
          sendCommand={sendCommand}
          setControl={setControl}
          canHold={preview.canHold}
          {...keypadProps}
        />
      }
    >
      <Panel color={COLORS.purple} style={styles.cabinet} />
      <View style={[styles.board, { margin: cellSize * MARGIN_CELLS }]}>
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
          preview={preview}
          lineCount={lineCount ?? initialState.lineCount}
          level={initialState.level}
          isOver={isOver}
          width={cellSize * SIDE_COLUMN_CELLS}
        />
      </View>
    </PlayfieldLayout>
  );
};

const styles = StyleSheet.create({
  cabinet: { inset: -OUTLINE_WIDTH, position: "absolute" },
  board: { flex: 1, flexDirection: "row", justifyContent: "space-between" },
  well: { flex: 1 },
});

export default Playfield;
