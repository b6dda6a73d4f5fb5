"worklet";

import { STEP_SECONDS } from "../timestep";

// A ball's `tailX` and `tailY` lag its `x` and `y`; the trail spans the two.

const DEFAULT_LAG_SECONDS = 0.08;

/** Collapses the trail of `ball`. Call it when the ball is created or repositioned. */
export const resetTail = (ball) => {
  ball.tailX = ball.x;
  ball.tailY = ball.y;
  return ball;
};

/** Moves the tail of `ball` towards it by one step. A longer `lagSeconds` suits a slower ball. */
export const advanceTail = (ball, lagSeconds) => {
  const ratio = STEP_SECONDS / (lagSeconds ?? DEFAULT_LAG_SECONDS);
  ball.tailX += (ball.x - ball.tailX) * ratio;
  ball.tailY += (ball.y - ball.tailY) * ratio;
};
