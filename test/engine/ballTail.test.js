import { advanceTail, resetTail } from "../../src/engine/BallTrail/tail";

const advanceBall = (ball, distancePerStep) => {
  for (let step = 0; step < 240; step += 1) {
    ball.x += distancePerStep;
    advanceTail(ball);
  }
  return ball.x - ball.tailX;
};

test("a reset puts the tail at the ball", () => {
  expect(resetTail({ x: 3, y: 4 })).toEqual({ x: 3, y: 4, tailX: 3, tailY: 4 });
});

test("the trail's length is proportional to the ball's speed", () => {
  expect(advanceBall(resetTail({ x: 0, y: 0 }), 1)).toBeCloseTo(8.6);
  expect(advanceBall(resetTail({ x: 0, y: 0 }), 2)).toBeCloseTo(17.2);
});

test("the tail converges on a stationary ball", () => {
  expect(advanceBall({ x: 50, y: 0, tailX: 0, tailY: 0 }, 0)).toBeCloseTo(0);
});
