import { cubicBezier } from "react-native-reanimated";

import { createReplayableKeyframes } from "./replay";

export const OVERSHOOT_EASING = cubicBezier(0.3, 1.6, 0.6, 1);

const POP_DURATION_MS = 300;
const getKeyframes = createReplayableKeyframes({
  to: { transform: [{ scale: 1 }] },
});

/** Returns a MotionView style that springs from `fromScale` to 1, again for each next `popIndex`. */
export const getPopStyle = (fromScale, popIndex = 0) => ({
  animationDuration: POP_DURATION_MS,
  animationFillMode: "both",
  animationName: getKeyframes(popIndex),
  animationTimingFunction: OVERSHOOT_EASING,
  transform: [{ scale: fromScale }],
});
