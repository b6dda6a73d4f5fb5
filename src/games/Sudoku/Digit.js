import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { getStarPath } from "../../engine/numberPuzzle/geometry";
import { useTheme } from "../../hooks/useTheme";

const BURST_PATH = getStarPath({ x: 20, y: 20 }, 10, 19, 14.5);
// Both keep a contrast of 4.5 on the boxes and on their highlights.
const PLAYER_COLORS = { light: "#2F4BC0", dark: "#C4E3FF" };

/** A given is heavy and dark, a player's digit is light and blue, and a conflict sits on a spiked badge. */
const Digit = ({ value, size, isGiven, status }) => {
  const theme = useTheme();
  const isConflict = status === "conflict";
  const playerColor = PLAYER_COLORS[theme.isDark ? "dark" : "light"];
  const color = isGiven ? theme.text : playerColor;
  const digit = (
    <Text
      variant={isGiven ? "display" : "body"}
      size={size * (isGiven ? 0.62 : 0.66)}
      color={isConflict ? COLORS.textPrimary : color}
      isCentered
      style={{ lineHeight: size }}
    >
      {value}
    </Text>
  );
  return isConflict ? (
    <View>
      <Svg width={size} height={size} viewBox="0 0 40 40" style={styles.burst}>
        <Path
          d={BURST_PATH}
          fill={COLORS.coral}
          stroke={COLORS.outline}
          strokeWidth={1.8}
          strokeLinejoin="round"
        />
      </Svg>
      {digit}
    </View>
  ) : (
    digit
  );
};

const styles = StyleSheet.create({ burst: { position: "absolute" } });

export default memo(Digit);
