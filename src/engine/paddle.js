"worklet";

// The ball and paddle model of the paddle games, on a court whose origin is its
// top left corner. A paddle is `{ x, y, halfWidth, facingY, recoil }`, where
// `facingY` is -1 if it returns the ball upwards and 1 if downwards.

import { advanceTail, resetTail } from "./BallTrail/tail";
import { createBox, createCapsule, reflectBall } from "./collision";
import { STEP_SECONDS } from "./timestep";

export const BALL_RADIUS = 2.9;
export const PADDLE_RADIUS = 2.3;

const MAX_RETURN_ANGLE = Math.PI / 3;
const MAX_PADDLE_SPEED = 540;
const TRAIL_LAG_SECONDS = 0.16;
const WALL_THICKNESS = 100;
const IMPACT_DECAY = STEP_SECONDS / 0.16;

export const clampValue = (value, min, max) =>
  Math.min(max, Math.max(min, value));

/** `squash` decays from 1 after an impact whose normal is at `impactAngle`. */
export const createBall = (x, y) =>
  resetTail({
    x,
    y,
    velocityX: 0,
    velocityY: 0,
    radius: BALL_RADIUS,
    squash: 0,
    impactAngle: 0,
  });

export const createPaddle = (x, y, halfWidth, facingY) => ({
  x,
  y,
  halfWidth,
  facingY,
  recoil: 0,
});

/** Returns the left and right walls of `court`, which extend past both ends. */
export const createSideWalls = (court) =>
  [-WALL_THICKNESS, court.width].map((x) =>
    createBox(
      x,
      -WALL_THICKNESS,
      WALL_THICKNESS,
      court.height + 2 * WALL_THICKNESS
    )
  );

export const createPaddleShape = (paddle) => {
  const halfLength = paddle.halfWidth - PADDLE_RADIUS;
  const { x, y } = paddle;
  return createCapsule(x - halfLength, y, x + halfLength, y, PADDLE_RADIUS);
};

/** Moves `paddle` one step towards `targetX`, within `court`; a null `targetX` holds it. */
export const advancePaddle = (paddle, targetX, court) => {
  const maxDistance = MAX_PADDLE_SPEED * STEP_SECONDS;
  const distance = (targetX ?? paddle.x) - paddle.x;
  paddle.x = clampValue(
    paddle.x + clampValue(distance, -maxDistance, maxDistance),
    paddle.halfWidth,
    court.width - paddle.halfWidth
  );
  paddle.recoil = Math.max(0, paddle.recoil - IMPACT_DECAY);
};

/** Completes a step of `ball`. A paddle can push it into a wall, so `x` is clamped to `court`. */
export const finishBallStep = (ball, court) => {
  ball.x = clampValue(ball.x, ball.radius, court.width - ball.radius);
  ball.squash = Math.max(0, ball.squash - IMPACT_DECAY);
  advanceTail(ball, TRAIL_LAG_SECONDS);
};

/** `angle` is in radians from vertical, positive to the right; `directionY` is -1 or 1. */
export const setBallVelocity = (ball, speed, angle, directionY) => {
  ball.velocityX = speed * Math.sin(angle);
  ball.velocityY = speed * Math.cos(angle) * directionY;
};

export const bounceBall = (ball, contact) => {
  reflectBall(ball, contact, 1);
  ball.squash = 1;
  ball.impactAngle = Math.atan2(contact.normalY, contact.normalX);
};

/**
 * Resolves `contact` with `paddle`, and returns whether the ball was returned.
 * A return leaves at `speed`, at an angle proportional to its distance from the
 * paddle's centre. A ball behind the paddle's axis bounces on towards the end.
 */
export const resolvePaddleContact = (ball, paddle, contact, speed) => {
  bounceBall(ball, contact);
  if (contact.normalY * paddle.facingY < 0) {
    return false;
  }
  const offset = (ball.x - paddle.x) / (paddle.halfWidth + ball.radius);
  const angle = clampValue(offset, -1, 1) * MAX_RETURN_ANGLE;
  setBallVelocity(ball, speed, angle, paddle.facingY);
  paddle.recoil = 1;
  return true;
};
