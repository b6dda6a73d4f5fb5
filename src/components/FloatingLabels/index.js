import { memo, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { useScreenSize } from "../../hooks/useScreenSize";
import MotionView from "../MotionView";
import { createReplayableKeyframes } from "../MotionView/replay";
import Text from "../Text";

const MAX_LABEL_COUNT = 5;
const LABEL_WIDTH = 200;
const RISE_DISTANCE = 44;

const createRiseFrame = (progress, scale) => ({
  transform: [{ translateY: -RISE_DISTANCE * progress }, { scale }],
});

const START_FRAME = createRiseFrame(0, 0.6);
const getRiseKeyframes = createReplayableKeyframes({
  from: START_FRAME,
  "20%": createRiseFrame(0.15, 1),
  "75%": createRiseFrame(0.85, 1),
  to: createRiseFrame(1, 0),
});

const FloatingLabel = memo(function FloatingLabel({ x, y, text, color, id }) {
  const { isTablet } = useScreenSize();
  return (
    <MotionView
      style={[
        styles.label,
        START_FRAME,
        { left: x - LABEL_WIDTH / 2, top: y - 16, zIndex: id },
        {
          animationDuration: 900,
          animationFillMode: "both",
          animationName: getRiseKeyframes(Math.floor(id / MAX_LABEL_COUNT)),
          animationTimingFunction: "linear",
        },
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
    </MotionView>
  );
});

/**
 * A layer over its parent. `ref.current.showLabel({ x, y, text, color })`
 * floats a label up from that point without rendering the parent.
 */
const FloatingLabels = ({ ref }) => {
  // A finished label stays mounted, and a later label reuses its views.
  const [labels, setLabels] = useState([]);
  const nextIdRef = useRef(0);
  useImperativeHandle(
    ref,
    () => ({
      showLabel: (label) => {
        const id = nextIdRef.current++;
        setLabels((previousLabels) => {
          const nextLabels = [...previousLabels];
          nextLabels[id % MAX_LABEL_COUNT] = { ...label, id };
          return nextLabels;
        });
      },
    }),
    []
  );
  return (
    <View aria-hidden style={styles.layer}>
      {labels.map((label) => (
        <FloatingLabel key={label.id % MAX_LABEL_COUNT} {...label} />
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
