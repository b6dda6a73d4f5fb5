"worklet";

import { reflectBall } from "../../engine/collision";

import { FLIPPER, FLIPPER_TAPER } from "./table";

// A flipper accelerates through its stroke and carries the ball with it. A ball
// near the tip leaves early and crosses the table; one near the pivot leaves
// late and goes straight up. This is what lets the player aim.
const RAISE_ACCELERATION = 620;
const MAX_RAISE_SPEED = 24;
// A rising flipper also rolls the ball towards its tip, by this fraction of the
// impulse at the tip. It spreads the shots evenly across the table.
const TIP_DEFLECTION = 0.5;
const DROP_SPEED = 13;
const RESTITUTION = 0.22;
const MIN_BOUNCE_SPEED = 70;
// The fraction of a ball's speed that a raised flipper's rubber takes each second.
const RUBBER_DAMPING = 9;
const MAX_REACH = FLIPPER.length + FLIPPER.pivotRadius;

export const createFlipper = () => ({
  angle: FLIPPER.restAngle,
  angularVelocity: 0,
  isPressed: false,
  // Steps for which a tap keeps the flipper pressed after the finger has lifted.
  tapStepsLeft: 0,
});

export const rotateFlipper = (flipper, seconds) => {
  const angularVelocity = flipper.isPressed
    ? Math.max(
        -MAX_RAISE_SPEED,
        Math.min(0, flipper.angularVelocity) - RAISE_ACCELERATION * seconds
      )
    : DROP_SPEED;
  const angle = Math.max(
    FLIPPER.raisedAngle,
    Math.min(FLIPPER.restAngle, flipper.angle + angularVelocity * seconds)
  );
  flipper.angularVelocity = (angle - flipper.angle) / seconds;
  flipper.angle = angle;
};

/** Returns the contact of `ball` with flipper `index`, or null if they are apart. */
const findFlipperContact = (ball, flipper, index) => {
  const offsetX = ball.x - FLIPPER.pivotXs[index];
  const offsetY = ball.y - FLIPPER.pivotY;
  if (Math.abs(offsetY) > MAX_REACH || Math.abs(offsetX) > 2 * MAX_REACH) {
    return null;
  }
  const direction = index === 0 ? 1 : -1;
  const axisX = direction * Math.cos(flipper.angle);
  const axisY = Math.sin(flipper.angle);
  const projection =
    offsetX * axisX +
    offsetY * axisY -
    Math.abs(offsetX * axisY - offsetY * axisX) * Math.tan(FLIPPER_TAPER);
  const armLength = Math.max(0, Math.min(FLIPPER.length, projection));
  const radius = FLIPPER.pivotRadius - armLength * Math.sin(FLIPPER_TAPER);
  const gapX = offsetX - axisX * armLength;
  const gapY = offsetY - axisY * armLength;
  const distance = Math.sqrt(gapX * gapX + gapY * gapY);
  const depth = radius + ball.radius - distance;
  if (depth <= 0) {
    return null;
  }
  const surfaceSpeed = direction * flipper.angularVelocity * armLength;
  const deflection =
    flipper.angularVelocity < 0
      ? (TIP_DEFLECTION * armLength) / FLIPPER.length
      : 0;
  return {
    depth,
    normalX: gapX / distance,
    normalY: gapY / distance,
    surfaceVelocityX: -axisY * surfaceSpeed,
    surfaceVelocityY: axisX * surfaceSpeed,
    deflectionX: axisX * deflection,
    deflectionY: axisY * deflection,
  };
};

/** Separates `ball` from flipper `index` and reflects it in the flipper's frame. */
export const collideWithFlipper = (ball, flipper, index, seconds) => {
  const contact = findFlipperContact(ball, flipper, index);
  if (contact === null) {
    return;
  }
  const { normalX, normalY, depth } = contact;
  ball.x += normalX * depth;
  ball.y += normalY * depth;
  ball.velocityX -= contact.surfaceVelocityX;
  ball.velocityY -= contact.surfaceVelocityY;
  const approachSpeed = -(ball.velocityX * normalX + ball.velocityY * normalY);
  const restitution = approachSpeed > MIN_BOUNCE_SPEED ? RESTITUTION : 0;
  const impulse = reflectBall(ball, contact, restitution);
  ball.velocityX += contact.surfaceVelocityX + contact.deflectionX * impulse;
  ball.velocityY += contact.surfaceVelocityY + contact.deflectionY * impulse;
  if (flipper.angle === FLIPPER.raisedAngle && flipper.angularVelocity === 0) {
    ball.velocityX *= 1 - RUBBER_DAMPING * seconds;
    ball.velocityY *= 1 - RUBBER_DAMPING * seconds;
  }
};
