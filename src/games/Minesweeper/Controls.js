import { memo } from "react";
import { StyleSheet, View } from "react-native";

import HintButton from "../../components/HintButton";
import Key from "../../components/Key";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { formatMessage } from "../../i18n";

import Piece from "./Piece";

const TOOLS = {
  dig: { pieceName: "shovel", color: COLORS.teal },
  flag: { pieceName: "flag", color: COLORS.pink },
};

const MineCounter = memo(function MineCounter({ count, height }) {
  return (
    <View
      accessible
      role="img"
      aria-label={formatMessage("games.minesweeper.minesLeft", { count })}
      style={styles.counter}
    >
      <Piece name="mine" size={height * 0.54} />
      <Text
        variant="display"
        size={height * 0.4}
        color={COLORS.textPrimary}
        isCentered
        style={{ minWidth: height * 0.5 }}
      >
        {count}
      </Text>
    </View>
  );
});

const ToolPicker = memo(function ToolPicker({ tool, height, onSelect }) {
  const renderTool = ([name, { pieceName, color }]) => {
    const isSelected = name === tool;
    const label = formatMessage(`games.minesweeper.tools.${name}`);
    return (
      <Key
        key={name}
        role="radio"
        aria-checked={isSelected}
        label={label}
        color={isSelected ? color : COLORS.white}
        onPress={() => onSelect(name)}
        style={[styles.tool, !isSelected && styles.unselectedTool]}
      >
        <Piece name={pieceName} size={height * 0.48} />
        <Text variant="display" size={height * 0.31} color={COLORS.textPrimary}>
          {label}
        </Text>
      </Key>
    );
  };
  return (
    <View
      role="radiogroup"
      aria-label={formatMessage("games.minesweeper.toolPicker")}
      style={styles.tools}
    >
      {Object.entries(TOOLS).map(renderTool)}
    </View>
  );
});

const Controls = ({
  height,
  remainingMineCount,
  tool,
  isHintDisabled,
  onSelectTool,
  onHint,
}) => (
  <View style={[styles.row, { height }]}>
    <MineCounter count={remainingMineCount} height={height} />
    <ToolPicker tool={tool} height={height} onSelect={onSelectTool} />
    <HintButton
      isDisabled={isHintDisabled}
      onPress={onHint}
      style={[styles.hint, { minWidth: height * 1.5 }]}
    />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6 },
  counter: {
    alignItems: "center",
    backgroundColor: COLORS.surface,
    borderColor: COLORS.outline,
    borderRadius: 40,
    borderWidth: 2.5,
    flexDirection: "row",
    paddingHorizontal: 3,
  },
  hint: { gap: 2, paddingHorizontal: 4 },
  tools: { flex: 1, flexDirection: "row", gap: 3 },
  tool: { borderBottomWidth: 6, borderWidth: 4, flex: 1, flexDirection: "row" },
  unselectedTool: { borderBottomWidth: 3, borderWidth: 1.5, marginVertical: 2 },
});

export default memo(Controls);
