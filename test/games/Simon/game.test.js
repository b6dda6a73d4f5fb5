import fc from "fast-check";

import * as rules from "../../../src/games/Simon/game";
import { findOutcome, runSteps } from "../../support/realTime";

const createState = (sequence) => ({
  ...rules.createInitialState({ seed: 1 }),
  sequence,
  score: sequence.length - 1,
});

/** Advances to the input phase and returns the runs of `litPad`, with -1 for each gap. */
const runPlayback = (state) => {
  const litPads = [];
  while (state.phase !== "input") {
    runSteps(rules, state, 1);
    if (state.litPad !== litPads.at(-1)) {
      litPads.push(state.litPad);
    }
  }
  return litPads;
};

const tapPads = (state, pads) => runSteps(rules, state, 1, { commands: pads });

test("the same pad twice shows as two flashes", () => {
  expect(runPlayback(createState([2, 2]))).toEqual([-1, 2, -1, 2, -1]);
});

test("each pad has its own tone", () => {
  const state = createState([0, 1, 2, 3]);
  runPlayback(state);
  expect(state.events.flatMap((event) => event.name ?? [])).toEqual([
    "tone1",
    "tone2",
    "tone3",
    "tone4",
  ]);
});

test("taps during playback are ignored", () => {
  const state = createState([0, 1, 2]);
  const untouchedState = createState([0, 1, 2]);
  while (state.phase === "playback") {
    tapPads(state, [3]);
    tapPads(untouchedState, []);
  }
  expect(state).toEqual(untouchedState);
});

test("repeating the sequence scores its length", () => {
  const state = createState([0, 3, 1]);
  runPlayback(state);
  expect(tapPads(state, [0, 3, 1])).toMatchObject({
    phase: "success",
    score: 3,
  });
});

test("an extra tap after a complete sequence is ignored", () => {
  const state = createState([0]);
  runPlayback(state);
  expect(tapPads(state, [0, 2]).isOver).toBe(false);
});

test("a wrong pad ends the game with the completed rounds", () => {
  const state = createState([0, 3, 1]);
  runPlayback(state);
  expect(findOutcome(tapPads(state, [0, 2]))).toMatchObject({
    result: "lose",
    score: 2,
  });
});

test("a mistake marks the wrong pad and lights the expected pad", () => {
  const state = createState([0, 3, 1]);
  runPlayback(state);
  expect(tapPads(state, [0, 2])).toMatchObject({ wrongPad: 2, litPad: 3 });
});

test("the tempo rises to a limit", () => {
  expect([1, 5, 10, 15, 99].map(rules.getFlashSteps)).toEqual([
    62, 52, 39, 26, 26,
  ]);
});

test("a pause during input replays the whole sequence", () => {
  const state = createState([0, 3]);
  runPlayback(state);
  rules.pauseState(tapPads(state, [0]));
  expect(runPlayback(state)).toEqual([-1, 0, -1, 3, -1]);
  expect(tapPads(state, [0, 3]).score).toBe(2);
});

test("a pause during playback replays the whole sequence", () => {
  const state = runSteps(rules, createState([0, 3]), 190);
  expect(state.litPad).toBe(3);
  rules.pauseState(state);
  expect(runPlayback(state)).toEqual([-1, 0, -1, 3, -1]);
});

test("a pause after a complete sequence continues with the next round", () => {
  const state = createState([0]);
  runPlayback(state);
  rules.pauseState(tapPads(state, [0]));
  runPlayback(state);
  expect(state.sequence).toHaveLength(2);
});

test("the longest sequence wins", () => {
  const state = createState(Array(rules.MAX_SEQUENCE_LENGTH).fill(1));
  runPlayback(state);
  expect(findOutcome(tapPads(state, state.sequence))).toMatchObject({
    result: "win",
    score: 99,
  });
});

test("the sequence only grows, by one pad a round", () => {
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      const state = rules.createInitialState({ seed });
      runPlayback(state);
      for (let round = 1; round <= 6; round += 1) {
        const previousSequence = [...state.sequence];
        runPlayback(tapPads(state, previousSequence));
        expect(state.sequence.slice(0, -1)).toEqual(previousSequence);
      }
    }),
    { numRuns: 20 }
  );
});
