"worklet";

import { COLORS } from "../../constants/colors";
import { createBox, moveBall } from "../../engine/collision";
import { emitFeedback } from "../../engine/events";
import {
  bounceBall,
  createPaddleShape,
  createSideWalls,
  finishBallStep,
  resolvePaddleContact,
} from "../../engine/paddle";
import { emitParticles } from "../../engine/particles";
import { STEP_SECONDS } from "../../engine/timestep";

import { appendBrickShapes, COURT } from "./bricks";
import { damageBrick } from "./damage";

const MIN_ANGLE_FROM_HORIZONTAL = (18 * Math.PI) / 180;
const BASE_SPEED = 84;
const SPEED_PER_STAGE = 2.6;
const SPEED_PER_RETURN = 1.2;
const MAX_ACCELERATING_RETURNS = 20;
const SLOW_TIME_RATIO = 0.62;
const CEILING_THICKNESS = 100;
const WALLS = createSideWalls(COURT).concat(
  createBox(0, -CEILING_THICKNESS, COURT.width, CEILING_THICKNESS)
);

export const getBallSpeed = (state) =>
  BASE_SPEED +
  SPEED_PER_STAGE * state.stageIndex +
  SPEED_PER_RETURN * Math.min(MAX_ACCELERATING_RETURNS, state.returnCount);

/** Steepens a near-horizontal `ball` without turning it back into `contact`. */
const enforceMinAngle = (ball, contact) => {
  const speed = Math.hypot(ball.velocityX, ball.velocityY);
  const minSpeedY = speed * Math.sin(MIN_ANGLE_FROM_HORIZONTAL);
  if (Math.abs(ball.velocityY) >= minSpeedY) {
    return;
  }
  ball.velocityX =
    Math.sign(ball.velocityX) * speed * Math.cos(MIN_ANGLE_FROM_HORIZONTAL);
  ball.velocityY = ball.velocityY < 0 ? -minSpeedY : minSpeedY;
  if (ball.velocityX * contact.normalX + ball.velocityY * contact.normalY < 0) {
    ball.velocityY = -ball.velocityY;
  }
};

const recordReturn = (state, ball) => {
  emitFeedback(state, "paddle");
  state.returnCount += 1;
  // One ball's miss does not end the combo while other balls are in play.
  if (!ball.hasHitBrick && state.balls.length === 1 && state.comboCount > 0) {
    state.comboCount = 0;
    state.hasStatusChanged = true;
  }
  ball.hasHitBrick = false;
};

const resolveObstacleContact = (state, ball, contact) => {
  const { cell } = contact.shape;
  bounceBall(ball, contact);
  enforceMinAngle(ball, contact);
  if (cell !== undefined && state.bricks[cell] > 0) {
    ball.hasHitBrick = true;
    damageBrick(state, cell, 1);
  } else {
    emitFeedback(state, "bounce");
  }
};

const advanceBall = (state, ball, seconds) => {
  const shapes = WALLS.slice();
  const distance = Math.hypot(ball.velocityX, ball.velocityY) * seconds;
  appendBrickShapes(shapes, state.bricks, ball, distance + ball.radius);
  // The paddle is solid once a step, and only to a falling ball, so a return cannot repeat.
  const paddleShape = createPaddleShape(state.paddle);
  if (ball.velocityY > 0) {
    shapes.push(paddleShape);
  }
  moveBall(ball, shapes, seconds, (contact) => {
    if (contact.shape !== paddleShape) {
      resolveObstacleContact(state, ball, contact);
      return;
    }
    shapes.pop();
    const speed = getBallSpeed(state);
    if (resolvePaddleContact(ball, state.paddle, contact, speed)) {
      recordReturn(state, ball);
    }
  });
  finishBallStep(ball, COURT);
};

/** Moves every ball by one step and removes those that have left the court. */
export const advanceBalls = (state) => {
  const { balls, effectSteps } = state;
  const seconds = STEP_SECONDS * (effectSteps.slow > 0 ? SLOW_TIME_RATIO : 1);
  for (let index = balls.length - 1; index >= 0; index -= 1) {
    advanceBall(state, balls[index], seconds);
    const { x, y, radius } = balls[index];
    if (y > COURT.height + radius) {
      const color = COLORS.white;
      emitParticles(state.particlePool, { x, y, color, count: 8, speed: 80 });
      balls.splice(index, 1);
    }
  }
};
