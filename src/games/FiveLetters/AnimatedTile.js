import { css } from "react-native-reanimated";

import MotionView from "../../components/MotionView";
import { getPopStyle, OVERSHOOT_EASING } from "../../components/MotionView/pop";

import { LETTER_REVEAL_MS } from "./game";

const JUMP_STAGGER_MS = 80;

const createFrame = (translateY, scaleY) => ({
  transform: [{ translateY }, { scaleY }],
});

const createAnimation = (keyframes, animationDuration, easing) => ({
  animationDuration,
  animationFillMode: "both",
  animationName: css.keyframes(keyframes),
  animationTimingFunction: easing,
});

const UPRIGHT = createFrame("0%", 1);
const EDGE_ON = createFrame("0%", 0);

const TYPE_ANIMATION = getPopStyle(1.18);
const FLIP_AWAY_ANIMATION = createAnimation(
  { from: UPRIGHT, to: EDGE_ON },
  LETTER_REVEAL_MS,
  "ease-in"
);
const FLIP_BACK_ANIMATION = createAnimation(
  { from: EDGE_ON, to: UPRIGHT },
  260,
  OVERSHOOT_EASING
);
const JUMP_ANIMATION = createAnimation(
  {
    from: UPRIGHT,
    "35%": createFrame("-35%", 1),
    "70%": createFrame("6%", 1),
    to: UPRIGHT,
  },
  480,
  "ease-in-out"
);

const getAnimation = ({ isWinning, isRevealed, isFlipping, columnIndex }) => {
  if (isWinning) {
    return { ...JUMP_ANIMATION, animationDelay: columnIndex * JUMP_STAGGER_MS };
  }
  if (isRevealed) {
    return FLIP_BACK_ANIMATION;
  }
  return isFlipping ? FLIP_AWAY_ANIMATION : TYPE_ANIMATION;
};

/** Pops `children` on mount, turns them edge-on and back for the reveal, and makes a winning row jump. */
const AnimatedTile = ({ children, ...tileState }) => (
  <MotionView style={getAnimation(tileState)}>{children}</MotionView>
);

export default AnimatedTile;
