import { memo } from "react";
import { StyleSheet, View } from "react-native";

import SpringPressable from "../../components/SpringPressable";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

import Hand, { HAND_HEIGHT_RATIO } from "./Hand";
import { formatGameMessage } from "./messages";
import { SHAPES } from "./rules";

const SHAPE_COLORS = {
  rock: COLORS.purple,
  paper: COLORS.blue,
  scissors: COLORS.green,
};

/** The three picks. While `isDisabled`, only `selectedShape` keeps its full colour. */
const ShapeButtons = ({
  height,
  cuffColor,
  selectedShape,
  isDisabled,
  onSelect,
}) => {
  const theme = useTheme();
  return (
    <View style={[styles.row, { height }]}>
      {SHAPES.map((shape) => (
        <SpringPressable
          key={shape}
          aria-label={formatGameMessage(`shapes.${shape}`)}
          feedback={null}
          isDisabled={isDisabled}
          onPress={() => onSelect(shape)}
          style={[
            styles.button,
            theme.outlined,
            { backgroundColor: SHAPE_COLORS[shape] },
            isDisabled && shape !== selectedShape && styles.dimmed,
          ]}
        >
          <Hand
            shape={shape}
            color={cuffColor}
            width={(height * 0.63) / HAND_HEIGHT_RATIO}
          />
          <Text
            variant="heading"
            size={6 + height * 0.085}
            color={COLORS.textPrimary}
          >
            {formatGameMessage(`shapes.${shape}`)}
          </Text>
        </SpringPressable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 12 },
  button: {
    alignItems: "center",
    borderRadius: RADII.panel,
    flex: 1,
    gap: 2,
    justifyContent: "center",
  },
  dimmed: { opacity: 0.5 },
});

export default memo(ShapeButtons);
