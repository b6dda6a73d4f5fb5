import fc from "fast-check";

import * as rules from "../../../src/games/WhackAMole/game";
import {
  findNearestHole,
  getGardenMetrics,
  getHoleCenter,
} from "../../../src/games/WhackAMole/geometry";
import { findOutcome, runSteps } from "../../support/realTime";

import { createTap, listAccurateTaps } from "./autopilot";

const MOLE_HOLE = 1;
const FRIEND_HOLE = 11;
const EMPTY_HOLE = 5;
const REACTION_STEPS = 48;

const createState = (fields) => ({
  ...rules.createInitialState({ seed: 1 }),
  ...fields,
});

const tapHoles = (state, ...holeIndexes) =>
  runSteps(rules, state, 1, { commands: holeIndexes.map(createTap) });

const playRound = (seed, listTaps) => {
  const state = rules.createInitialState({ seed });
  while (!state.isOver) {
    rules.advanceState(state, { commands: listTaps(state) });
  }
  return state;
};

const playAccurately = (seed) =>
  playRound(seed, (state) => listAccurateTaps(state, REACTION_STEPS));

test("one mole scores once, however often it is tapped", () => {
  const state = tapHoles(createState(), MOLE_HOLE, MOLE_HOLE);
  for (let step = 0; step < 80; step += 1) {
    tapHoles(state, MOLE_HOLE);
  }
  expect(state).toMatchObject({ score: 10, hitCount: 1, comboCount: 1 });
});

test("a golden mole scores 50", () => {
  const state = createState();
  state.holes[MOLE_HOLE].kind = "golden";
  expect(tapHoles(state, MOLE_HOLE).score).toBe(50);
});

test.each([
  [4, 10],
  [5, 20],
  [10, 30],
  [15, 40],
  [60, 40],
])("after %d hits in a row a mole scores %d", (comboCount, expectedScore) => {
  expect(tapHoles(createState({ comboCount }), MOLE_HOLE).score).toBe(
    expectedScore
  );
});

test("hitting the friend costs 30 points and the combo", () => {
  const state = createState({ score: 100, comboCount: 7 });
  expect(tapHoles(state, FRIEND_HOLE)).toMatchObject({
    score: 70,
    comboCount: 0,
    hitCount: 0,
  });
});

test("the score never falls below zero", () => {
  expect(tapHoles(createState({ score: 10 }), FRIEND_HOLE).score).toBe(0);
});

test("tapping an empty hole ends the combo and keeps the score", () => {
  const state = createState({ score: 100, comboCount: 7 });
  expect(tapHoles(state, EMPTY_HOLE)).toMatchObject({
    score: 100,
    comboCount: 0,
  });
});

test("a tap just after the mole has left scores nothing and keeps the combo", () => {
  const state = runSteps(rules, createState({ comboCount: 7 }), 205);
  expect(tapHoles(state, MOLE_HOLE)).toMatchObject({ score: 0, comboCount: 7 });
});

test("the round ends after exactly 45 seconds", () => {
  const state = runSteps(rules, createState(), 45 * 120 - 1);
  expect(findOutcome(state)).toBeUndefined();
  expect(findOutcome(runSteps(rules, state, 1))).toMatchObject({
    result: "done",
    score: 0,
  });
});

test("a tap after the round scores nothing", () => {
  expect(tapHoles(createState({ isOver: true }), MOLE_HOLE).score).toBe(0);
});

test("more moles appear in the last third of the round than in the first", () => {
  const state = createState();
  const spawnCounts = [0, 1, 2].map(() => {
    state.events = [];
    return runSteps(rules, state, 15 * 120).events.filter(
      (event) => event.type === "hole" && event.kind
    ).length;
  });
  expect(spawnCounts).toEqual([19, 23, 29]);
});

test("a 400 ms reaction reaches every mole of a round", () => {
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      const { events, hitCount } = playAccurately(seed);
      const spawnedMoles = events.filter(
        ({ type, kind, isHit }) =>
          type === "hole" && !isHit && ["mole", "golden"].includes(kind)
      );
      expect(hitCount).toBe(spawnedMoles.length + 1);
    }),
    { seed: 1, numRuns: 5 }
  );
});

test("tapping every hole blindly scores less than half of accurate play", () => {
  fc.assert(
    fc.property(fc.integer(), fc.integer({ min: 1, max: 30 }), (seed, gap) => {
      const blindState = playRound(seed, ({ stepCount }) =>
        stepCount % gap === 0 ? [createTap((stepCount / gap) % 12)] : []
      );
      expect(blindState.score).toBeLessThan(playAccurately(seed).score / 2);
    }),
    { seed: 1, numRuns: 8 }
  );
});

test("a touch selects the nearest hole, also from the garden's edge", () => {
  const metrics = getGardenMetrics(360, 600);
  const points = [
    { x: 0, y: 0 },
    getHoleCenter(metrics, 7),
    { x: 360, y: 600 },
  ];
  expect(points.map((point) => findNearestHole(metrics, point))).toEqual([
    0, 7, 11,
  ]);
});
