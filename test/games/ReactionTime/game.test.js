import fc from "fast-check";

import { STEP_MS } from "../../../src/engine/timestep";
import * as rules from "../../../src/games/ReactionTime/game";
import { findOutcome, runSteps } from "../../support/realTime";

const createState = (mode = "solo", seed = 1) =>
  rules.createInitialState({ mode, seed });

/** Advances to `phase` and returns how long that took, in ms. */
const runUntilPhase = (state, phase) => {
  let stepCount = 0;
  for (; state.phase !== phase; stepCount += 1) {
    runSteps(rules, state, 1);
  }
  return stepCount * STEP_MS;
};

const sendTap = (state, reactionMs, playerIndex = 0) =>
  runSteps(rules, state, 1, { commands: [{ playerIndex, reactionMs }] });

/** Plays one round in which each player taps at their entry of `times`. */
const playRound = (state, ...times) => {
  runUntilPhase(state, "signal");
  times.forEach((reactionMs, index) => sendTap(state, reactionMs, index));
  return state;
};

const tapEarly = (state, playerIndex) => {
  runUntilPhase(state, "waiting");
  return sendTap(state, null, playerIndex);
};

test("every wait lasts from 1.5 to 5 seconds", () => {
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      const state = createState("solo", seed);
      runUntilPhase(state, "waiting");
      const waitMs = Math.round(runUntilPhase(state, "signal"));
      expect(waitMs).toBeGreaterThanOrEqual(1500);
      expect(waitMs).toBeLessThanOrEqual(5000);
    })
  );
});

test("the touch that starts the game is not a false start", () => {
  expect(sendTap(createState(), null).falseStartCounts).toEqual([0]);
});

test("a time is not rounded to the timestep", () => {
  expect(playRound(createState(), 237.2).rounds).toEqual([[237]]);
});

test("the score is the mean of five rounds", () => {
  const state = createState();
  [200, 250, 300, 350, 403].forEach((time) => playRound(state, time));
  expect(findOutcome(state)).toMatchObject({ result: "done", score: 301 });
});

test("a tap before the signal is a false start and repeats the round", () => {
  const state = playRound(tapEarly(createState()), 280);
  expect(state).toMatchObject({ falseStartCounts: [1], rounds: [[280]] });
});

test.each([
  [0, "falseStart"],
  [100, "falseStart"],
  [101, "result"],
])("a tap %d ms after the signal leads to the %s phase", (time, expected) => {
  expect(playRound(createState(), time).phase).toBe(expected);
});

test("a second tap after a round is ignored", () => {
  const state = sendTap(playRound(createState(), 300), null);
  expect(state).toMatchObject({ falseStartCounts: [0], rounds: [[300]] });
});

test("the third false start loses the game", () => {
  const state = tapEarly(tapEarly(playRound(createState(), 200)));
  expect(state.isOver).toBe(false);
  expect(findOutcome(tapEarly(state)).result).toBe("lose");
});

test("a round without a tap counts as 3,000 ms", () => {
  const state = createState();
  runUntilPhase(state, "result");
  expect(state.rounds).toEqual([[3000]]);
});

test("a pause during the wait restarts the round at no cost", () => {
  const state = createState();
  runUntilPhase(state, "waiting");
  state.stepsLeft = 1;
  rules.pauseState(state);
  expect(runUntilPhase(state, "signal")).toBeGreaterThanOrEqual(1500);
  expect(state.falseStartCounts).toEqual([0]);
});

test("a pause during the signal is a false start", () => {
  const state = playRound(createState());
  rules.pauseState(state);
  expect(playRound(state, 280)).toMatchObject({
    falseStartCounts: [1],
    rounds: [[280]],
  });
});

describe("a duel", () => {
  const playDuel = (rounds) => {
    const state = createState("local2p");
    rounds.forEach((times) => playRound(state, ...times));
    return findOutcome(state);
  };
  const FIRST_FASTER = [200, 201];
  const SECOND_FASTER = [300, 250];

  test("goes to the player who wins more rounds", () => {
    expect(
      playDuel([
        FIRST_FASTER,
        SECOND_FASTER,
        SECOND_FASTER,
        FIRST_FASTER,
        SECOND_FASTER,
      ])
    ).toMatchObject({ result: "win", winnerNumber: 2, playerScores: [2, 3] });
  });

  test("is drawn when a tied round leaves equal totals", () => {
    expect(
      playDuel([
        FIRST_FASTER,
        SECOND_FASTER,
        [240, 240],
        FIRST_FASTER,
        SECOND_FASTER,
      ])
    ).toMatchObject({ result: "draw", winnerNumber: 0, playerScores: [2, 2] });
  });

  test("ends a round soon after the first tap, which cannot be replaced", () => {
    const state = sendTap(playRound(createState("local2p"), 220), 290);
    expect(runUntilPhase(state, "result")).toBeLessThan(400);
    expect(state.rounds).toEqual([[220, 3000]]);
  });

  test("is lost by the player who makes three false starts", () => {
    const state = createState("local2p");
    [1, 0, 1, 1].forEach((playerIndex) => tapEarly(state, playerIndex));
    expect(findOutcome(state).winnerNumber).toBe(1);
  });

  test("restarts the round after a pause, with no false start", () => {
    const state = playRound(createState("local2p"));
    rules.pauseState(state);
    expect(state).toMatchObject({ phase: "waiting", falseStartCounts: [0, 0] });
  });
});

test("any sequence of taps ends the game once, with a score above 100 ms or a loss", () => {
  const times = fc.array(fc.integer({ min: 0, max: 400 }), { minLength: 7 });
  fc.assert(
    fc.property(times, (reactionTimes) => {
      const state = createState();
      for (const time of reactionTimes) {
        if (state.isOver) {
          sendTap(state, time);
        } else {
          playRound(state, time);
        }
      }
      const { result, score } = findOutcome(state);
      expect(state.events.filter(({ type }) => type === "end")).toHaveLength(1);
      expect(result === "lose" || score > 100).toBe(true);
    }),
    { numRuns: 30 }
  );
});
