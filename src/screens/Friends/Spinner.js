import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { COLORS } from "../../constants/colors";
import { useScreenSize } from "../../hooks/useScreenSize";
import { formatMessage } from "../../i18n";

const TURN_DURATION_MS = 1800;
const DISC_COLORS = [
  COLORS.purple,
  COLORS.blue,
  COLORS.teal,
  COLORS.green,
  COLORS.yellow,
  COLORS.coral,
];

const DISCS = DISC_COLORS.map((fill, index) => {
  const angle = (2 * Math.PI * index) / DISC_COLORS.length;
  return {
    fill,
    cx: 20 * Math.cos(angle),
    cy: 20 * Math.sin(angle),
    r: 3.5 + index,
  };
});

const Spinner = () => {
  const size = useScreenSize().isCompact ? 44 : 64;
  const degrees = useSharedValue(0);
  useEffect(() => {
    degrees.set(
      withRepeat(
        withTiming(360, { duration: TURN_DURATION_MS, easing: Easing.linear }),
        -1
      )
    );
  }, [degrees]);
  const spinStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees.get()}deg` }],
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={formatMessage("friends.waiting")}
      style={styles.spinner}
    >
      <Animated.View style={spinStyle}>
        <Svg width={size} height={size} viewBox="-30 -30 60 60">
          {DISCS.map((disc) => (
            <Circle
              key={disc.fill}
              stroke={COLORS.outline}
              strokeWidth={2.4}
              {...disc}
            />
          ))}
        </Svg>
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  spinner: { alignSelf: "center", pointerEvents: "none" },
});

export default Spinner;
