"worklet";

import { clampValue } from "../../engine/paddle";
import { getRandomInRange } from "../../engine/random";
import { convertMsToSteps, STEP_SECONDS } from "../../engine/timestep";

import { COURT } from "./court";

/**
 * `errorSeconds` times the ball's speed is the largest error of a final
 * estimate. `aimOffset` is how far off centre the opponent tries to hit.
 */
export const OPPONENTS = {
  easy: { reactionMs: 380, maxSpeed: 62, errorSeconds: 0.3, aimOffset: 0 },
  medium: { reactionMs: 270, maxSpeed: 100, errorSeconds: 0.17, aimOffset: 4 },
  hard: { reactionMs: 190, maxSpeed: 150, errorSeconds: 0.11, aimOffset: 6 },
};

// The first estimate is rougher, and is corrected when the ball passes the net.
const FIRST_ERROR_RATIO = 1.6;
const RECOVERY_SPEED_RATIO = 0.4;
const EASING_PER_SECOND = 12;

export const createComputer = () => ({
  targetX: COURT.width / 2,
  reactionSteps: 0,
  errorRatio: 0,
  aimRatio: 0,
});

/** Returns the `x` at which `ball` reaches `y`, after any wall bounces. */
export const predictInterceptX = (ball, y) => {
  const span = COURT.width - 2 * ball.radius;
  const seconds = (y - ball.y) / ball.velocityY;
  const unfoldedX = ball.x - ball.radius + ball.velocityX * seconds;
  const periodX = Math.abs(unfoldedX) % (2 * span);
  return ball.radius + span - Math.abs(span - periodX);
};

/** Starts the reaction delay and draws the error for a ball that has turned towards `computer`. */
export const startReaction = (computer, opponent, generator) => {
  computer.reactionSteps = convertMsToSteps(
    opponent.reactionMs * getRandomInRange(generator, 0.8, 1.2)
  );
  // The sum of two draws makes small errors more frequent than large ones.
  computer.errorRatio =
    getRandomInRange(generator, -0.5, 0.5) +
    getRandomInRange(generator, -0.5, 0.5);
  computer.aimRatio = getRandomInRange(generator, -1, 1);
};

const estimateTargetX = (computer, opponent, paddle, ball) => {
  const isBeforeNet = Math.abs(ball.y - paddle.y) > COURT.height / 2;
  const maxError =
    opponent.errorSeconds *
    Math.hypot(ball.velocityX, ball.velocityY) *
    (isBeforeNet ? FIRST_ERROR_RATIO : 1);
  return (
    predictInterceptX(ball, paddle.y) +
    computer.errorRatio * maxError +
    computer.aimRatio * opponent.aimOffset
  );
};

/** Advances `computer` by one step and returns the next `x` of its `paddle`. */
export const advanceComputer = (computer, opponent, paddle, ball) => {
  const isApproaching = ball !== null && ball.velocityY * paddle.facingY < 0;
  if (!isApproaching) {
    computer.targetX = COURT.width / 2;
  } else if (computer.reactionSteps > 0) {
    computer.reactionSteps -= 1;
  } else if ((ball.y - paddle.y) * paddle.facingY > 0) {
    computer.targetX = estimateTargetX(computer, opponent, paddle, ball);
  }
  const maxSpeed =
    opponent.maxSpeed * (isApproaching ? 1 : RECOVERY_SPEED_RATIO);
  const velocity = (computer.targetX - paddle.x) * EASING_PER_SECOND;
  return paddle.x + clampValue(velocity, -maxSpeed, maxSpeed) * STEP_SECONDS;
};
