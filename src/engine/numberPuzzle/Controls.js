import { StyleSheet, View } from "react-native";

import NumberPad, {
  getKeyWidth,
  getNumberPadHeight,
} from "../../components/NumberPad";
import ToolKey from "../../components/ToolKey";
import { COLORS } from "../../constants/colors";
import { formatMessage } from "../../i18n";
import { listIndexes } from "../grid";

// `metrics` is NumberPad's plus `toolbarHeight`. Without `toolbarHeight`, Undo and
// Notes form a last column of the pad, and the caller places HintKey.

const TOOLBAR_KEY_COUNT = 3;
const TOOLBAR_MARGIN = 6;

export const getControlsHeight = (metrics) =>
  getNumberPadHeight(metrics) +
  (metrics.toolbarHeight
    ? metrics.gap + TOOLBAR_MARGIN + metrics.toolbarHeight
    : 0);

/** Requests a hint, or applies the requested one if it fills or erases a cell. */
export const HintKey = ({ play, ...size }) => {
  const { hint, canApplyHint } = play;
  const caption = canApplyHint
    ? formatMessage(hint.placement ? "puzzles.fill" : "puzzles.fix")
    : formatMessage("puzzles.hint");
  return (
    <ToolKey
      {...size}
      icon="bulb"
      caption={caption}
      label={canApplyHint ? caption : formatMessage("puzzles.hintLabel")}
      color={COLORS.yellow}
      onPress={play.advanceHint}
    />
  );
};

const Controls = ({ appearance, puzzle, play, metrics, width }) => {
  const { columnCount, keyHeight, gap, toolbarHeight } = metrics;
  const { isNotesMode, selectedCell, lockedValue } = play;
  const placement = play.hint?.placement;
  const suggestedValue =
    placement?.cell === selectedCell ? placement.value : null;
  const keys = listIndexes(appearance.maxValue).map((index) => ({
    value: index + 1,
    isHighlighted: index + 1 === (lockedValue ?? suggestedValue),
    ...appearance.getKeyState(puzzle, play, index + 1),
  }));
  const toolSize = toolbarHeight
    ? {
        width: getKeyWidth(width, TOOLBAR_KEY_COUNT, gap),
        height: toolbarHeight,
      }
    : { width: getKeyWidth(width, columnCount + 1, gap), height: keyHeight };

  return (
    <View style={[!toolbarHeight && styles.row, { gap }]}>
      <NumberPad
        keys={keys}
        KeyFace={appearance.KeyFace}
        width={toolbarHeight ? width : width - toolSize.width - gap}
        metrics={metrics}
        isNotesMode={isNotesMode}
        onSelect={play.enterValue}
        onErase={play.eraseSelectedCell}
      />
      <View style={[styles.tools, Boolean(toolbarHeight) && styles.toolbar]}>
        <ToolKey
          {...toolSize}
          icon="undo"
          caption={formatMessage("common.undo")}
          color={COLORS.blue}
          isDisabled={!play.canUndo}
          onPress={play.undoMove}
        />
        <ToolKey
          {...toolSize}
          role="switch"
          aria-checked={isNotesMode}
          icon={isNotesMode ? "check" : "pencil"}
          caption={formatMessage("puzzles.notes")}
          color={isNotesMode ? COLORS.purple : COLORS.blue}
          onPress={play.toggleNotesMode}
        />
        {Boolean(toolbarHeight) && <HintKey {...toolSize} play={play} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  tools: { justifyContent: "space-between" },
  toolbar: { flexDirection: "row", marginTop: TOOLBAR_MARGIN },
});

export default Controls;
