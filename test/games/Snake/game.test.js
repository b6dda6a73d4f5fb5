import fc from "fast-check";

import { getCellIndex } from "../../../src/engine/grid";
import * as rules from "../../../src/games/Snake/game";
import { findOutcome, runSteps } from "../../support/realTime";

import { selectDirection } from "./autopilot";

const MOVE_STEPS = rules.getMoveSteps(0);

const getCell = (column, row) => getCellIndex(rules.GRID, column, row);

const createState = (fields) => ({
  ...rules.createInitialState({ seed: 1 }),
  stepsSinceMove: 0,
  ...fields,
});

const runMoves = (state, moveCount, commands) =>
  runSteps(rules, state, moveCount * MOVE_STEPS, { commands });

const runGracePeriod = (state) => runSteps(rules, state, rules.GRACE_STEPS);

const createStateAtWall = () =>
  createState({ body: [getCell(10, 5), getCell(9, 5), getCell(8, 5)] });

const createStateBesideBody = () =>
  createState({
    body: [
      getCell(5, 5),
      getCell(4, 5),
      getCell(4, 6),
      getCell(5, 6),
      getCell(6, 6),
    ],
  });

const playToEnd = (seed, onStep = () => {}) => {
  const state = rules.createInitialState({ seed });
  while (!state.isOver) {
    state.stepsSinceMove = MOVE_STEPS;
    rules.advanceState(state, { commands: [selectDirection(state)] });
    onStep(state);
  }
  return state;
};

test("heading right, up then left within one tick makes both turns", () => {
  const state = createState({
    body: [getCell(5, 5), getCell(4, 5), getCell(3, 5)],
  });
  runMoves(state, 2, ["up", "left"]);
  expect(state.body).toEqual([getCell(4, 4), getCell(5, 4), getCell(5, 5)]);
});

test("a reversal is ignored", () => {
  expect(runMoves(createState(), 1, ["left"]).direction).toBe("right");
});

test("moving into the cell that the tail is leaving is safe", () => {
  const state = createState({
    body: [getCell(5, 5), getCell(4, 5), getCell(4, 6), getCell(5, 6)],
  });
  expect(runMoves(state, 1, ["down"]).isOver).toBe(false);
});

test("moving into the body loses", () => {
  const state = runMoves(createStateBesideBody(), 1, ["down"]);
  expect(findOutcome(runGracePeriod(state)).result).toBe("lose");
});

test("moving into the wall loses", () => {
  const state = runMoves(createStateAtWall(), 1);
  expect(findOutcome(runGracePeriod(state)).result).toBe("lose");
});

test("a turn in the last step of the grace period avoids the wall", () => {
  const state = runMoves(createStateAtWall(), 1);
  runSteps(rules, state, rules.GRACE_STEPS - 1);
  runSteps(rules, state, 1, { commands: ["up"] });
  expect([state.isOver, state.body[0]]).toEqual([false, getCell(10, 4)]);
});

test("a turn in the grace period replaces a turn into the body", () => {
  const state = runMoves(createStateBesideBody(), 1, ["down"]);
  runSteps(rules, state, 1, { commands: ["up"] });
  expect(state.body[0]).toBe(getCell(5, 4));
});

test("repeated input does not extend the grace period", () => {
  const state = runMoves(createStateAtWall(), 1);
  for (let step = 0; step < rules.GRACE_STEPS; step += 1) {
    rules.advanceState(state, { commands: ["right"] });
  }
  expect(state.isOver).toBe(true);
});

test("the head rotates towards a turn before it reaches the next cell", () => {
  const state = runSteps(rules, createState(), 4, { commands: ["down"] });
  expect(state.body[0]).toBe(getCell(3, 4));
  expect(state.headAngle).toBeCloseTo(0.76, 2);
});

test("a fruit scores 10 and adds a cell", () => {
  const state = runMoves(createState({ fruitCell: getCell(4, 4) }), 1);
  expect([state.score, state.body.length]).toEqual([10, 5]);
});

test("the fifth fruit brings a bonus fruit", () => {
  const state = createState({ fruitCell: getCell(4, 4), fruitCount: 4 });
  expect(runMoves(state, 1).bonusCell).not.toBe(-1);
});

test("the bonus fruit scores 50", () => {
  const state = createState({ bonusCell: getCell(4, 4), bonusStepsLeft: 500 });
  expect(runMoves(state, 1).score).toBe(50);
});

test("the bonus fruit disappears when its time is up", () => {
  const state = createState({ bonusCell: getCell(0, 0), bonusStepsLeft: 3 });
  expect(runSteps(rules, state, 3).bonusCell).toBe(-1);
});

test("speed rises to a cap", () => {
  expect([0, 10, 32, 150].map(rules.getMoveSteps)).toEqual([29, 24, 13, 13]);
});

test("food never lands on the body", () => {
  const isFoodOnBody = ({ body, fruitCell, bonusCell }) =>
    body.includes(fruitCell) || body.includes(bonusCell);
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      let overlapCount = 0;
      playToEnd(seed, (state) => {
        overlapCount += Number(isFoodOnBody(state));
      });
      expect(overlapCount).toBe(0);
    }),
    { numRuns: 5 }
  );
});

test("a full board is a win", () => {
  expect(findOutcome(playToEnd(1)).result).toBe("win");
});
