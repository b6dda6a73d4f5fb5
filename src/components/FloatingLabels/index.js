import { memo, useEffect, useImperativeHandle, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { COLORS } from "../../constants/colors";
import { useScreenSize } from "../../hooks/useScreenSize";
import Text from "../Text";

const MAX_LABEL_COUNT = 5;
const LABEL_WIDTH = 200;
const RISE_DISTANCE = 44;
const DURATION_MS = 900;

const FloatingLabel = memo(function FloatingLabel({ x, y, text, color }) {
  const { isTablet } = useScreenSize();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS }));
  }, [progress]);
  const riseStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -RISE_DISTANCE * progress.get() },
      {
        scale: interpolate(progress.get(), [0, 0.12, 0.85, 1], [0.6, 1, 1, 0]),
      },
    ],
  }));
  return (
    <Animated.View
      style={[
        styles.label,
        { left: x - LABEL_WIDTH / 2, top: y - 16 },
        riseStyle,
      ]}
    >
      <View style={[styles.pill, { backgroundColor: color ?? COLORS.yellow }]}>
        <Text
          variant="display"
          size={isTablet ? 26 : 17}
          color={COLORS.textPrimary}
        >
          {text}
        </Text>
      </View>
    </Animated.View>
  );
});

/**
 * A layer over its parent. `ref.current.showLabel({ x, y, text, color })`
 * floats a label up from that point without rendering the parent.
 */
const FloatingLabels = ({ ref }) => {
  // A finished label stays mounted until it is displaced: removing it would cost a commit.
  const [labels, setLabels] = useState([]);
  useImperativeHandle(
    ref,
    () => ({
      showLabel: (label) =>
        setLabels((previousLabels) => [
          ...previousLabels.slice(1 - MAX_LABEL_COUNT),
          { ...label, id: (previousLabels.at(-1)?.id ?? 0) + 1 },
        ]),
    }),
    []
  );
  return (
    <View aria-hidden style={styles.layer}>
      {labels.map(({ id, ...label }) => (
        <FloatingLabel key={id} {...label} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  layer: { inset: 0, pointerEvents: "none", position: "absolute" },
  label: { alignItems: "center", position: "absolute", width: LABEL_WIDTH },
  pill: {
    borderColor: COLORS.outline,
    borderRadius: 20,
    borderWidth: 2,
    paddingHorizontal: 8,
    paddingVertical: 1,
  },
});

export default memo(FloatingLabels);
