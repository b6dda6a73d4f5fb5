import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Piece from "./Piece";
import HintButton from "../../components/HintButton";
import Key from "../../components/Key";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { formatMessage } from "../../i18n";

const TOOL_PIECE_NAMES = { dig: "shovel", flag: "flag" };

const Controls = ({
  height,
  remainingMineCount,
  tool,
  isHintDisabled,
  onSelectTool,
  onHint,
}) => {
  const renderTool = ([name, pieceName]) => {
    const isSelected = name === tool;
    const label = formatMessage(`games.minesweeper.tools.${name}`);
    return (
      <Key
        key={name}
        role="radio"
        aria-checked={isSelected}
        label={label}
        color={isSelected ? COLORS.cobalt : COLORS.white}
        onPress={() => onSelectTool(name)}
        style={styles.tool}
      >
        <View style={[styles.toolFace, isSelected && styles.selectedFace]}>
          <Piece name={pieceName} size={height * 0.5} />
          <Text
            variant="display"
            size={height * 0.32}
            color={COLORS.textPrimary}
          >
            {label}
          </Text>
        </View>
      </Key>
    );
  };

  return (
    <View style={[styles.row, { height }]}>
      <View
        accessible
        role="img"
        aria-label={formatMessage("games.minesweeper.minesLeft", {
          count: remainingMineCount,
        })}
        style={styles.counter}
      >
        <Piece name="mine" size={height * 0.58} />
        <Text
          variant="display"
          size={height * 0.42}
          color={COLORS.textPrimary}
          isCentered
          style={{ minWidth: height * 0.52 }}
        >
          {remainingMineCount}
        </Text>
      </View>
      <View
        role="radiogroup"
        aria-label={formatMessage("games.minesweeper.toolPicker")}
        style={styles.tools}
      >
        {Object.entries(TOOL_PIECE_NAMES).map(renderTool)}
      </View>
      <HintButton
        isIconOnly
        isDisabled={isHintDisabled}
        onPress={onHint}
        style={{ width: height }}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 8 },
  counter: {
    alignItems: "center",
    backgroundColor: COLORS.surface,
    borderColor: COLORS.outline,
    borderRadius: 40,
    borderWidth: 2.5,
    flexDirection: "row",
    paddingHorizontal: 4,
  },
  tools: { flex: 1, flexDirection: "row", gap: 4 },
  tool: { alignItems: "stretch", flex: 1, padding: 3 },
  toolFace: {
    alignItems: "center",
    borderRadius: 6,
    flex: 1,
    flexDirection: "row",
    gap: 2,
    justifyContent: "center",
  },
  selectedFace: { backgroundColor: COLORS.blue },
});

export default memo(Controls);
