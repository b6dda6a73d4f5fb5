import fc from "fast-check";

import {
  createBox,
  createCapsule,
  createCircle,
  findContact,
  moveBall,
  reflectBall,
} from "../../src/engine/collision";

const createBall = (x, y, velocityX, velocityY) => ({
  x,
  y,
  velocityX,
  velocityY,
  radius: 1,
});

const moveElastically = (ball, shapes, seconds) => {
  moveBall(ball, shapes, seconds, (contact) => reflectBall(ball, contact, 1));
  return ball;
};

test.each([
  ["circle", createCircle(0, 12, 3)],
  ["segment", createCapsule(-5, 9, 5, 9, 0)],
  ["side of a capsule", createCapsule(5, 11, -5, 11, 2)],
  ["end of a capsule", createCapsule(0, 11, 0, 30, 2)],
  ["box", createBox(-5, 9, 10, 4)],
])("finds the time and normal of a contact with a %s", (_, shape) => {
  expect(findContact(createBall(0, 0, 0, 16), [shape], 1)).toEqual({
    shape,
    time: 0.5,
    normalX: expect.closeTo(0),
    normalY: -1,
    depth: 0,
  });
});

test("the corner of a box gives a slanted normal", () => {
  const box = createBox(0.6, 5, 4, 4);
  expect(findContact(createBall(0, 0, 0, 10), [box], 1)).toMatchObject({
    normalX: expect.closeTo(-0.6),
    normalY: expect.closeTo(-0.8),
  });
});

test.each([
  ["passes its end", createBall(7, 0, 0, 20)],
  ["stops short", createBall(0, 0, 0, 7)],
  ["is leaving an overlap", createBall(0, 8.5, 0, -5)],
])("a segment has no contact with a ball that %s", (_, ball) => {
  expect(findContact(ball, [createCapsule(-5, 9, 5, 9, 0)], 1)).toBeNull();
});

test("the earliest of several contacts is chosen", () => {
  const shapes = [createCircle(0, 20, 1), createCircle(0, 10, 1)];
  expect(findContact(createBall(0, 0, 0, 50), shapes, 1).shape).toBe(shapes[1]);
});

test("restitution scales only the velocity along the normal", () => {
  const ball = createBall(0, 0, 3, 10);
  const approachSpeed = reflectBall(ball, { normalX: 0, normalY: -1 }, 0.5);
  expect([approachSpeed, ball.velocityX, ball.velocityY]).toEqual([10, 3, -5]);
});

test("a ball spends the rest of its move on the rebound", () => {
  const wall = createCapsule(-5, 9, 5, 9, 0);
  expect(moveElastically(createBall(0, 0, 0, 10), [wall], 1).y).toBeCloseTo(6);
});

test("a ball on the seam of two boxes bounces once", () => {
  const boxes = [createBox(-4, 9, 4, 2), createBox(0, 9, 4, 2)];
  expect(moveElastically(createBall(0, 0, 0, 10), boxes, 1).velocityY).toBe(
    -10
  );
});

test("a ball centred inside a box leaves through the nearest face", () => {
  const box = createBox(-10, 0, 20, 4);
  expect(moveElastically(createBall(0, 1, 0, 2), [box], 1).y).toBe(-3);
});

test("a ball never leaves an enclosure or enters a shape, at any speed", () => {
  const shapes = [
    createCapsule(0, 0, 40, 0, 0),
    createCapsule(40, 0, 40, 40, 0),
    createCapsule(40, 40, 0, 40, 0),
    createCapsule(0, 40, 0, 0, 0),
    createCircle(28, 12, 4),
    createBox(10, 22, 12, 6),
  ];
  const velocity = fc.integer({ min: -100000, max: 100000 });
  const getClearance = ({ x, y }) =>
    Math.min(
      ...[x, y, 40 - x, 40 - y, Math.hypot(x - 28, y - 12) - 4],
      Math.hypot(Math.max(10 - x, 0, x - 22), Math.max(22 - y, 0, y - 28))
    );
  fc.assert(
    fc.property(velocity, velocity, (velocityX, velocityY) => {
      const ball = createBall(8, 8, velocityX, velocityY);
      const clearances = Array.from({ length: 100 }, () =>
        getClearance(moveElastically(ball, shapes, 1 / 120))
      );
      expect(Math.min(...clearances)).toBeGreaterThan(0.999);
    })
  );
});
