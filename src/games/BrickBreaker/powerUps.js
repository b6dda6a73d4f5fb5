"worklet";

import { emitEvent, emitFeedback } from "../../engine/events";
import {
  clampValue,
  createBall,
  PADDLE_RADIUS,
  setBallVelocity,
} from "../../engine/paddle";
import { getRandomNumber } from "../../engine/random";
import { convertMsToSteps, STEP_SECONDS } from "../../engine/timestep";

import { COURT } from "./bricks";

export const POWER_UP_RADIUS = 5;
export const MAX_BALL_COUNT = 5;
const MAX_LIFE_COUNT = 5;
export const PADDLE_HALF_WIDTH = 12;
export const EFFECT_STEPS = {
  wide: convertMsToSteps(14_000),
  slow: convertMsToSteps(9000),
};

const WIDE_HALF_WIDTH = 18;
const RESIZE_SPEED = 30;
const FALL_SPEED = 42;
const MULTIBALL_ANGLES = [-0.5, 0.5];
// The probability that one broken brick drops each kind.
const DROP_PROBABILITIES = {
  wide: 0.055,
  multiball: 0.07,
  slow: 0.03,
  life: 0.008,
};

const POWER_UP_KINDS = Object.keys(DROP_PROBABILITIES);

/** Returns the state fields of a turn without power-ups. At most one of each kind falls at once. */
export const createPowerUpFields = () => ({
  powerUps: [],
  effectSteps: { wide: 0, slow: 0 },
});

/** May drop a power-up from the brick at `position`. */
export const dropPowerUp = (state, position) => {
  let threshold = getRandomNumber(state);
  const kind = POWER_UP_KINDS.find((candidate) => {
    threshold -= DROP_PROBABILITIES[candidate];
    return threshold < 0;
  });
  if (kind && !state.powerUps.some((powerUp) => powerUp.kind === kind)) {
    state.powerUps.push({ kind, x: position.x, y: position.y });
  }
};

// New balls leave the paddle upwards, so that each one gets a turn at the bricks.
const addBalls = (state) => {
  const { paddle, balls } = state;
  const speed = Math.hypot(balls[0].velocityX, balls[0].velocityY);
  MULTIBALL_ANGLES.slice(0, MAX_BALL_COUNT - balls.length).forEach((angle) => {
    const ball = createBall(paddle.x, paddle.y - 3 * PADDLE_RADIUS);
    setBallVelocity(ball, speed, angle, -1);
    balls.push(ball);
  });
};

const collectPowerUp = (state, powerUp) => {
  const { kind, x, y } = powerUp;
  if (kind === "multiball") {
    addBalls(state);
  } else if (kind === "life") {
    state.lifeCount = Math.min(MAX_LIFE_COUNT, state.lifeCount + 1);
  } else {
    state.effectSteps[kind] = EFFECT_STEPS[kind];
  }
  state.hasStatusChanged = true;
  emitFeedback(state, "bonus");
  emitEvent(state, { type: "powerUp", kind, x, y });
};

const isTouchingPaddle = (powerUp, paddle) =>
  Math.abs(powerUp.y - paddle.y) < POWER_UP_RADIUS + PADDLE_RADIUS &&
  Math.abs(powerUp.x - paddle.x) < POWER_UP_RADIUS + paddle.halfWidth;

export const resizePaddle = (state) => {
  const { paddle, effectSteps } = state;
  const change = (effectSteps.wide > 0 ? 1 : -1) * RESIZE_SPEED * STEP_SECONDS;
  paddle.halfWidth = clampValue(
    paddle.halfWidth + change,
    PADDLE_HALF_WIDTH,
    WIDE_HALF_WIDTH
  );
};

export const advancePowerUps = (state) => {
  const { effectSteps, powerUps } = state;
  effectSteps.wide = Math.max(0, effectSteps.wide - 1);
  effectSteps.slow = Math.max(0, effectSteps.slow - 1);
  for (let index = powerUps.length - 1; index >= 0; index -= 1) {
    const powerUp = powerUps[index];
    powerUp.y += FALL_SPEED * STEP_SECONDS;
    if (isTouchingPaddle(powerUp, state.paddle)) {
      powerUps.splice(index, 1);
      collectPowerUp(state, powerUp);
    } else if (powerUp.y > COURT.height) {
      powerUps.splice(index, 1);
    }
  }
};
