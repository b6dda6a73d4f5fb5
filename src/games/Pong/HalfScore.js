import { memo } from "react";
import { StyleSheet, View } from "react-native";

import PopOnChange from "../../components/PopOnChange";
import Text from "../../components/Text";
import { useTheme } from "../../hooks/useTheme";
import { formatMessage } from "../../i18n";

import { WINNING_POINTS } from "./court";

const LIGHT_TEXT_COLOR = "#25616B";
const DARK_TEXT_COLOR = "#C9F2EC";

/** One player's points and name, painted on their half of the court. */
const HalfScore = ({ name, points, scale, isInverted }) => {
  const color = useTheme().isDark ? DARK_TEXT_COLOR : LIGHT_TEXT_COLOR;
  const isMatchPoint = points === WINNING_POINTS - 1;
  return (
    <View style={[styles.half, isInverted && styles.inverted]}>
      <PopOnChange value={points} fromScale={1.8}>
        <Text variant="display" size={scale * 19} color={color}>
          {points}
        </Text>
      </PopOnChange>
      <Text variant="heading" size={scale * 4.8} color={color}>
        {isMatchPoint ? formatMessage("games.pong.matchPoint", { name }) : name}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  half: { alignItems: "center", flex: 1, justifyContent: "center" },
  inverted: { transform: [{ rotate: "180deg" }] },
});

export default memo(HalfScore);
