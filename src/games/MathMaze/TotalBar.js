import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { useTheme } from "../../hooks/useTheme";

import Fish from "./Fish";
import { formatGameMessage, formatOperator, formatTotal } from "./labels";
import { getTotal, parseTile } from "./maze";

const formatCaption = (maze, path) => {
  const tile = maze.tiles[path.at(-1)];
  if (tile === "") {
    return formatGameMessage("total");
  }
  const { operator, operand } = parseTile(tile);
  return formatGameMessage("equation", {
    total: formatTotal(getTotal(maze, path.slice(0, -1))),
    operator: formatOperator(operator),
    operand,
  });
};

/** Shows the sum of the last step beside the target. */
const TotalBar = ({ maze, path, height }) => {
  const theme = useTheme();
  const total = formatTotal(getTotal(maze, path));
  const { target } = maze;
  const captionSize = height * 0.38;
  const numberSize = height * 0.58;
  return (
    <View
      accessible
      role="img"
      aria-label={formatGameMessage("statusLabel", { total, target })}
      style={[styles.bar, { backgroundColor: theme.card, height }]}
    >
      <View style={styles.section}>
        <Text variant="display" size={captionSize} isSecondary>
          {formatCaption(maze, path)}
        </Text>
        <Text variant="display" size={numberSize}>
          {total}
        </Text>
      </View>
      <View style={[styles.section, styles.target]}>
        <Fish width={height * 0.62} />
        <Text variant="display" size={captionSize} color={COLORS.textPrimary}>
          {formatGameMessage("target")}
        </Text>
        <Text variant="display" size={numberSize} color={COLORS.textPrimary}>
          {target}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    borderColor: COLORS.outline,
    borderRadius: 16,
    borderWidth: 2.5,
    flexDirection: "row",
    overflow: "hidden",
  },
  section: {
    alignItems: "center",
    flex: 1,
    flexDirection: "row",
    gap: 6,
    justifyContent: "center",
  },
  target: {
    backgroundColor: COLORS.orange,
    borderColor: COLORS.outline,
    borderLeftWidth: 2.5,
  },
});

export default memo(TotalBar);
