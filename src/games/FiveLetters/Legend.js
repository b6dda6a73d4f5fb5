import { memo } from "react";
import { StyleSheet, View } from "react-native";

import LetterStateBadge, {
  LETTER_STATE_COLORS,
} from "../../components/LetterStateBadge";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";

import { formatGameMessage } from "./messages";

export const LEGEND_HEIGHT = 30;

const Legend = ({ fontScale }) => (
  <View style={[styles.legend, { height: LEGEND_HEIGHT * fontScale }]}>
    {Object.entries(LETTER_STATE_COLORS).map(([state, backgroundColor]) => (
      <View key={state} style={[styles.item, { backgroundColor }]}>
        <LetterStateBadge state={state} size={17 * fontScale} />
        <Text size={13 * fontScale} color={COLORS.textPrimary}>
          {formatGameMessage(`states.${state}`)}
        </Text>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  legend: {
    alignItems: "flex-start",
    flexDirection: "row",
    gap: 6,
    justifyContent: "center",
  },
  item: {
    alignItems: "center",
    borderRadius: 20,
    flexDirection: "row",
    gap: 3,
    padding: 2,
    paddingRight: 7,
  },
});

export default memo(Legend);
