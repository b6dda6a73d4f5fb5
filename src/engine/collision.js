"worklet";

// Continuous collision detection: a ball is swept along its whole path, so it
// cannot tunnel at any speed.
//
// A ball is `{ x, y, velocityX, velocityY, radius }`, with velocity in game
// units a second. A shape is a plain object from one of the `create` functions,
// to which a game may add its own fields. A contact is
// `{ shape, time, normalX, normalY, depth }`: `time` is in seconds from now, the
// unit normal points from the shape to the ball, and `depth` is the overlap.

const MAX_CONTACTS_PER_MOVE = 8;
// A slower approach is rounding error from the previous reflection.
const MIN_APPROACH_SPEED = 1e-6;

export const createCircle = (x, y, radius) => ({
  type: "circle",
  x,
  y,
  radius,
});

/** Returns a segment thickened by `radius`, which is 0 for a plain segment. */
export const createCapsule = (startX, startY, endX, endY, radius) => ({
  type: "capsule",
  startX,
  startY,
  endX,
  endY,
  radius,
});

/** Returns an axis-aligned box whose top left corner is (`x`, `y`). */
export const createBox = (x, y, width, height) => ({
  type: "box",
  x,
  y,
  width,
  height,
});

/** Overwrites `contact` if `time` is earlier. A negative `gap` is an overlap. */
const recordContact = (contact, shape, time, normalX, normalY, gap) => {
  if (time < contact.time) {
    contact.shape = shape;
    contact.time = time;
    contact.normalX = normalX;
    contact.normalY = normalY;
    contact.depth = gap < 0 ? -gap : 0;
  }
};

const sweepDisc = (ball, shape, x, y, radius, contact) => {
  const { velocityX, velocityY } = ball;
  const offsetX = ball.x - x;
  const offsetY = ball.y - y;
  const approach = -(offsetX * velocityX + offsetY * velocityY);
  const contactDistance = radius + ball.radius;
  if (approach <= MIN_APPROACH_SPEED * contactDistance) {
    return;
  }
  const squaredSpeed = velocityX * velocityX + velocityY * velocityY;
  const squaredGap =
    offsetX * offsetX + offsetY * offsetY - contactDistance * contactDistance;
  const discriminant = approach * approach - squaredSpeed * squaredGap;
  if (discriminant <= 0) {
    return;
  }
  const time =
    squaredGap > 0 ? (approach - Math.sqrt(discriminant)) / squaredSpeed : 0;
  const hitX = offsetX + velocityX * time;
  const hitY = offsetY + velocityY * time;
  const distance = Math.sqrt(hitX * hitX + hitY * hitY);
  const gap = distance - contactDistance;
  recordContact(contact, shape, time, hitX / distance, hitY / distance, gap);
};

/** Sweeps against the two flat sides of a segment thickened by `radius`. */
const sweepSides = (ball, shape, x, y, spanX, spanY, radius, contact) => {
  const length = Math.sqrt(spanX * spanX + spanY * spanY);
  if (length === 0) {
    return;
  }
  const offsetX = ball.x - x;
  const offsetY = ball.y - y;
  const signedDistance = (offsetY * spanX - offsetX * spanY) / length;
  const side = signedDistance < 0 ? -1 : 1;
  const normalX = (-side * spanY) / length;
  const normalY = (side * spanX) / length;
  const approachSpeed = -(ball.velocityX * normalX + ball.velocityY * normalY);
  if (approachSpeed <= MIN_APPROACH_SPEED) {
    return;
  }
  const gap = side * signedDistance - radius - ball.radius;
  const time = gap > 0 ? gap / approachSpeed : 0;
  const projection =
    (offsetX + ball.velocityX * time) * spanX +
    (offsetY + ball.velocityY * time) * spanY;
  if (projection >= 0 && projection <= length * length) {
    recordContact(contact, shape, time, normalX, normalY, gap);
  }
};

const sweepCapsule = (ball, capsule, contact) => {
  const { startX, startY, endX, endY, radius } = capsule;
  const spanX = endX - startX;
  const spanY = endY - startY;
  sweepSides(ball, capsule, startX, startY, spanX, spanY, radius, contact);
  sweepDisc(ball, capsule, startX, startY, radius, contact);
  sweepDisc(ball, capsule, endX, endY, radius, contact);
};

/** Records the exit through the nearest face for a ball centred inside `box`. */
const recordBoxExit = (ball, box, contact) => {
  const offsetX = ball.x - box.x - box.width / 2;
  const offsetY = ball.y - box.y - box.height / 2;
  const gapX = Math.abs(offsetX) - box.width / 2 - ball.radius;
  const gapY = Math.abs(offsetY) - box.height / 2 - ball.radius;
  if (gapX > gapY) {
    recordContact(contact, box, 0, offsetX < 0 ? -1 : 1, 0, gapX);
  } else {
    recordContact(contact, box, 0, 0, offsetY < 0 ? -1 : 1, gapY);
  }
};

const sweepBox = (ball, box, contact) => {
  const { x, y, width, height } = box;
  const right = x + width;
  const bottom = y + height;
  const reachX = ball.radius + Math.abs(ball.velocityX) * contact.time;
  const reachY = ball.radius + Math.abs(ball.velocityY) * contact.time;
  if (
    ball.x + reachX < x ||
    ball.x - reachX > right ||
    ball.y + reachY < y ||
    ball.y - reachY > bottom
  ) {
    return;
  }
  if (ball.x >= x && ball.x <= right && ball.y >= y && ball.y <= bottom) {
    recordBoxExit(ball, box, contact);
    return;
  }
  if (ball.y < y || ball.y > bottom) {
    sweepSides(ball, box, x, ball.y < y ? y : bottom, width, 0, 0, contact);
  }
  if (ball.x < x || ball.x > right) {
    sweepSides(ball, box, ball.x < x ? x : right, y, 0, height, 0, contact);
  }
  sweepDisc(ball, box, x, y, 0, contact);
  sweepDisc(ball, box, right, y, 0, contact);
  sweepDisc(ball, box, x, bottom, 0, contact);
  sweepDisc(ball, box, right, bottom, 0, contact);
};

/**
 * Returns the earliest contact of `ball` with `shapes` within `seconds`, or
 * null. An overlap is a contact at time 0 unless the ball is already leaving.
 */
export const findContact = (ball, shapes, seconds) => {
  const contact = {
    shape: null,
    time: seconds,
    normalX: 0,
    normalY: 0,
    depth: 0,
  };
  for (let index = 0; index < shapes.length; index += 1) {
    const shape = shapes[index];
    if (shape.type === "capsule") {
      sweepCapsule(ball, shape, contact);
    } else if (shape.type === "box") {
      sweepBox(ball, shape, contact);
    } else {
      sweepDisc(ball, shape, shape.x, shape.y, shape.radius, contact);
    }
  }
  return contact.shape === null ? null : contact;
};

/**
 * Reflects the velocity of `ball` about the normal of `contact`, keeping the
 * fraction `restitution` of its approach speed, and returns that approach speed.
 * A ball that is already leaving is unchanged, and the result is 0.
 */
export const reflectBall = (ball, contact, restitution) => {
  const { normalX, normalY } = contact;
  const approachSpeed = Math.max(
    0,
    -(ball.velocityX * normalX + ball.velocityY * normalY)
  );
  ball.velocityX += (1 + restitution) * approachSpeed * normalX;
  ball.velocityY += (1 + restitution) * approachSpeed * normalY;
  return approachSpeed;
};

/**
 * Moves `ball` for `seconds`. At each contact the ball is placed on the surface
 * and `onContact(contact)` must turn it away, usually with `reflectBall`, or
 * remove the shape from `shapes`. A wedged ball loses the rest of its move.
 */
export const moveBall = (ball, shapes, seconds, onContact) => {
  let remainingSeconds = seconds;
  for (let count = 0; count < MAX_CONTACTS_PER_MOVE; count += 1) {
    const contact = findContact(ball, shapes, remainingSeconds);
    if (contact === null) {
      ball.x += ball.velocityX * remainingSeconds;
      ball.y += ball.velocityY * remainingSeconds;
      return;
    }
    ball.x += ball.velocityX * contact.time + contact.normalX * contact.depth;
    ball.y += ball.velocityY * contact.time + contact.normalY * contact.depth;
    remainingSeconds -= contact.time;
    onContact(contact);
  }
};
