"worklet";

import { moveBall, reflectBall } from "../../engine/collision";
import { getRandomInRange } from "../../engine/random";
import { STEP_SECONDS } from "../../engine/timestep";

import { collideWithFlipper, rotateFlipper } from "./flippers";
import { BALL_RADIUS, SHAPES } from "./table";

const GRAVITY = 340;
const MAX_SPEED = 680;
// Flippers and other balls are tested for overlap, not swept. In one substep a
// ball and a flipper tip close by 4 units at most, half of their radii.
const SUBSTEP_COUNT = 3;
const SUBSTEP_SECONDS = STEP_SECONDS / SUBSTEP_COUNT;
const SEARCH_DISTANCE = 2 * BALL_RADIUS + MAX_SPEED * STEP_SECONDS;

// A slower impact does not bounce, so a ball rolls smoothly along a curve.
const MIN_BOUNCE_SPEED = 45;
const RESTITUTIONS = {
  wall: 0.42,
  gate: 0.4,
  target: 0.35,
  plunger: 0.15,
  slingshot: 0.5,
  bumper: 0.5,
};
const BALL_RESTITUTION = 0.8;
const KICK_SPEEDS = { bumper: 235, slingshot: 215 };
// Sideways noise in a kick prevents a ball from repeating one path for ever.
const KICK_NOISE = 25;

const isBlockedByGate = (ball, gate) => {
  const spanX = gate.endX - gate.startX;
  const spanY = gate.endY - gate.startY;
  const distance =
    ((ball.x - gate.startX) * spanY - (ball.y - gate.startY) * spanX) /
    Math.hypot(spanX, spanY);
  return distance > BALL_RADIUS / 2;
};

const listNearbyShapes = (state, ball) => {
  const left = ball.x - SEARCH_DISTANCE;
  const right = ball.x + SEARCH_DISTANCE;
  const top = ball.y - SEARCH_DISTANCE;
  const bottom = ball.y + SEARCH_DISTANCE;
  const shapes = [];
  for (let index = 0; index < SHAPES.length; index += 1) {
    const shape = SHAPES[index];
    if (
      shape.top < bottom &&
      shape.bottom > top &&
      shape.left < right &&
      shape.right > left &&
      (shape.kind !== "gate" || isBlockedByGate(ball, shape)) &&
      (shape.kind !== "target" || !state.droppedTargets[shape.index])
    ) {
      shapes.push(shape);
    }
  }
  return shapes;
};

const kickBall = (state, ball, { normalX, normalY }, kickSpeed) => {
  const normalSpeed = ball.velocityX * normalX + ball.velocityY * normalY;
  const addedSpeed = Math.max(0, kickSpeed - normalSpeed);
  const noise = getRandomInRange(state, -KICK_NOISE, KICK_NOISE);
  ball.velocityX += normalX * addedSpeed - normalY * noise;
  ball.velocityY += normalY * addedSpeed + normalX * noise;
};

const resolveContact = (state, ball, contact, onImpact) => {
  const { shape, normalX, normalY } = contact;
  const approachSpeed = -(ball.velocityX * normalX + ball.velocityY * normalY);
  const isImpact = approachSpeed > MIN_BOUNCE_SPEED;
  reflectBall(ball, contact, isImpact ? RESTITUTIONS[shape.kind] : 0);
  const isKick =
    shape.kind === "bumper" || (shape.kind === "slingshot" && isImpact);
  if (isKick) {
    kickBall(state, ball, contact, KICK_SPEEDS[shape.kind]);
  }
  if (isKick || isImpact) {
    onImpact(state, ball, shape, approachSpeed);
  }
};

const limitSpeed = (ball) => {
  const speed = Math.hypot(ball.velocityX, ball.velocityY);
  if (speed > MAX_SPEED) {
    ball.velocityX *= MAX_SPEED / speed;
    ball.velocityY *= MAX_SPEED / speed;
  }
};

// Only velocities change, so one ball cannot push another through a wall.
const collideBalls = (first, second) => {
  const offsetX = second.x - first.x;
  const offsetY = second.y - first.y;
  const squaredDistance = offsetX * offsetX + offsetY * offsetY;
  const approach =
    (first.velocityX - second.velocityX) * offsetX +
    (first.velocityY - second.velocityY) * offsetY;
  if (squaredDistance < (2 * BALL_RADIUS) ** 2 && approach > 0) {
    const impulse = ((1 + BALL_RESTITUTION) * approach) / (2 * squaredDistance);
    first.velocityX -= impulse * offsetX;
    first.velocityY -= impulse * offsetY;
    second.velocityX += impulse * offsetX;
    second.velocityY += impulse * offsetY;
  }
};

/**
 * Moves the flippers and every ball that is not captured by one step, and calls
 * `onImpact(state, ball, shape, approachSpeed)` for each bounce off a fixed shape.
 */
export const advancePhysics = (state, onImpact) => {
  const { flippers } = state;
  const balls = state.balls.filter((ball) => ball.captureStepsLeft === 0);
  const nearbyShapes = balls.map((ball) => listNearbyShapes(state, ball));
  for (let substep = 0; substep < SUBSTEP_COUNT; substep += 1) {
    rotateFlipper(flippers[0], SUBSTEP_SECONDS);
    rotateFlipper(flippers[1], SUBSTEP_SECONDS);
    for (let index = 0; index < balls.length; index += 1) {
      const ball = balls[index];
      ball.velocityY += GRAVITY * SUBSTEP_SECONDS;
      for (let otherIndex = 0; otherIndex < index; otherIndex += 1) {
        collideBalls(ball, balls[otherIndex]);
      }
      limitSpeed(ball);
      moveBall(ball, nearbyShapes[index], SUBSTEP_SECONDS, (contact) =>
        resolveContact(state, ball, contact, onImpact)
      );
      collideWithFlipper(ball, flippers[0], 0, SUBSTEP_SECONDS);
      collideWithFlipper(ball, flippers[1], 1, SUBSTEP_SECONDS);
    }
  }
};
