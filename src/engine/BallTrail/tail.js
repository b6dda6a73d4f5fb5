"worklet";

import { STEP_SECONDS } from "../timestep";

// A ball's `tailX` and `tailY` lag its `x` and `y`; the trail spans the two.

const LAG_SECONDS = 0.08;

/** Collapses the trail of `ball`. Call it when the ball is created or repositioned. */
export const resetTail = (ball) => {
  ball.tailX = ball.x;
  ball.tailY = ball.y;
  return ball;
};

/** Moves the tail of `ball` towards it by one step. */
export const advanceTail = (ball) => {
  ball.tailX += ((ball.x - ball.tailX) * STEP_SECONDS) / LAG_SECONDS;
  ball.tailY += ((ball.y - ball.tailY) * STEP_SECONDS) / LAG_SECONDS;
};
