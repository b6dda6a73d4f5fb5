"worklet";

import { convertMsToSteps, STEP_SECONDS } from "../../engine/timestep";

import { isBallOnPlunger } from "./game";
import { isMultiball, isMultiballLit } from "./scoring";
import { PLUNGER } from "./table";

// The `animation` of each Sprite.

const BLINK_STEPS = convertMsToSteps(350);
const HIT_STEPS = convertMsToSteps(220);
const SPIN_STEPS = convertMsToSteps(1300);
const SPIN_TURN_COUNT = 3;
const SWIRL_RADIANS_PER_SECOND = 4;
const BALL_SAVE_WARNING_STEPS = convertMsToSteps(2500);

const isBlinkOn = (state) =>
  Math.floor(state.stepCount / BLINK_STEPS) % 2 === 0;

const isBlackHoleLit = (state) => isMultiball(state) || isMultiballLit(state);

/** Falls from 1 to 0 over the `stepCount` steps after a hit on `partName`. */
const getDecay = (state, partName, stepCount) => {
  const hitStep = state.hitSteps[partName] ?? -stepCount;
  return Math.max(0, 1 - (state.stepCount - hitStep) / stepCount);
};

const getHitDecay = (state, partName) => getDecay(state, partName, HIT_STEPS);

const getOpacityStyle = (value) => ({ opacity: Number(value) });

const getScaleStyle = (value) => ({ transform: [{ scale: value }] });

const getRotationStyle = (angle) => ({
  transform: [{ rotate: `${angle.toFixed(3)}rad` }],
});

const isLaneLit = (state, index) => state.litLanes[index];

const hasMultiplier = (state, multiplier) => state.multiplier >= multiplier;

const isTargetArrowLit = (state) => !isBlackHoleLit(state) && isBlinkOn(state);

const isBlackHoleArrowLit = (state) =>
  isBlackHoleLit(state) && isBlinkOn(state);

const isBallSaveLit = (state) =>
  !state.hasEnteredTable ||
  state.ballSaveStepsLeft > BALL_SAVE_WARNING_STEPS ||
  (state.ballSaveStepsLeft > 0 && isBlinkOn(state));

const isPowerLit = (state, minPull) =>
  state.isPulling
    ? state.plungerPull >= minPull
    : isBallOnPlunger(state) && isBlinkOn(state);

const getBumperScale = (state, index) =>
  1 + 0.25 * getHitDecay(state, `bumper${index}`);

const getTargetScale = (state, index) =>
  state.droppedTargets[index] ? getHitDecay(state, `target${index}`) : 1;

const getButtonScale = (state, index) =>
  state.flippers[index].isPressed ? 0.84 : 1;

const getSpinnerAngle = (state) =>
  2 * Math.PI * SPIN_TURN_COUNT * getDecay(state, "spinner0", SPIN_STEPS) ** 2;

const getSwirlAngle = (state) =>
  isBlackHoleLit(state)
    ? state.stepCount * STEP_SECONDS * SWIRL_RADIANS_PER_SECOND
    : 2 * Math.PI * getDecay(state, "blackHole0", SPIN_STEPS);

const getFlipperAngle = (state, index) =>
  index === 0 ? state.flippers[0].angle : Math.PI - state.flippers[1].angle;

export const getPlungerOffset = (state) => state.plungerPull * PLUNGER.travel;

const getPlungerStyle = (offset, scale) => ({
  transform: [{ translateY: offset * scale }],
});

export const ANIMATIONS = {
  laneLamp: { getValue: isLaneLit, getStyle: getOpacityStyle },
  multiplierLamp: { getValue: hasMultiplier, getStyle: getOpacityStyle },
  targetArrow: { getValue: isTargetArrowLit, getStyle: getOpacityStyle },
  blackHoleArrow: { getValue: isBlackHoleArrowLit, getStyle: getOpacityStyle },
  ballSaveLamp: { getValue: isBallSaveLit, getStyle: getOpacityStyle },
  powerLamp: { getValue: isPowerLit, getStyle: getOpacityStyle },
  flash: { getValue: getHitDecay, getStyle: getOpacityStyle },
  bumper: { getValue: getBumperScale, getStyle: getScaleStyle },
  target: { getValue: getTargetScale, getStyle: getScaleStyle },
  button: { getValue: getButtonScale, getStyle: getScaleStyle },
  spinner: { getValue: getSpinnerAngle, getStyle: getRotationStyle },
  blackHole: { getValue: getSwirlAngle, getStyle: getRotationStyle },
  flipper: { getValue: getFlipperAngle, getStyle: getRotationStyle },
  plunger: { getValue: getPlungerOffset, getStyle: getPlungerStyle },
};
