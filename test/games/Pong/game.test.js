import fc from "fast-check";

import { createBall } from "../../../src/engine/paddle";
import { predictInterceptX } from "../../../src/games/Pong/computer";
import * as rules from "../../../src/games/Pong/game";
import { findOutcome, runSteps } from "../../support/realTime";

import { createSimulatedPlayer, PLAYER_PROFILES } from "./simulatedPlayer";

const createRally = (ballFields, options, fields) => ({
  ...rules.createInitialState({
    mode: "solo",
    difficulty: "easy",
    seed: 1,
    ...options,
  }),
  phase: "rally",
  ball: { ...createBall(50, 115), velocityY: 100, ...ballFields },
  ...fields,
});

const getSpeed = (ball) => Math.hypot(ball.velocityX, ball.velocityY);

const getDegreesFromUp = (ball) =>
  Math.round((Math.atan2(ball.velocityX, -ball.velocityY) * 180) / Math.PI);

const PAST_TOP_PADDLE = { y: 0.5, velocityY: -100 };
const PAST_BOTTOM_PADDLE = { y: 135.5, velocityY: 100 };

describe("a return", () => {
  test.each([
    [50, 0],
    [57.2, 30],
    [42.8, -30],
    [64, 58],
  ])("at x = %d leaves at %d degrees", (x, degrees) => {
    const { ball } = runSteps(rules, createRally({ x }), 14);
    expect(getDegreesFromUp(ball)).toBe(degrees);
  });

  test.each([
    [100, 105.5],
    [229, 230],
  ])("raises a speed of %d to %d", (velocityY, speed) => {
    const { ball } = runSteps(rules, createRally({ velocityY }), 10);
    expect(getSpeed(ball)).toBeCloseTo(speed);
  });

  test.each([
    ["easy", 10],
    ["medium", 20],
    ["hard", 30],
  ])("against %s scores %d", (difficulty, score) => {
    const state = runSteps(rules, createRally({}, { difficulty }), 10);
    expect(state.score).toBe(score);
  });

  test("by the computer scores nothing", () => {
    const state = runSteps(rules, createRally({ y: 20, velocityY: -100 }), 10);
    expect(state).toMatchObject({ rallyLength: 1, score: 0 });
  });
});

test("the ball never passes through a paddle, at any speed", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 37, max: 63 }),
      fc.integer({ min: 70, max: 5000 }),
      (x, velocityY) => {
        const state = runSteps(rules, createRally({ x, velocityY }), 20);
        expect(state).toMatchObject({ rallyLength: 1, playerScores: [0, 0] });
      }
    )
  );
});

test("the ball never sticks in a moving paddle or leaves by a side", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 3, max: 97 }),
      fc.integer({ min: -150, max: 150 }),
      fc.array(fc.integer({ min: -20, max: 120 }), {
        minLength: 15,
        maxLength: 15,
      }),
      (x, velocityX, targets) => {
        const state = createRally({ x, velocityX });
        for (const bottomTargetX of targets) {
          runSteps(rules, state, 4, { bottomTargetX });
          expect(Math.abs((state.ball?.x ?? 50) - 50)).toBeLessThan(47.11);
        }
        expect(state.rallyLength + state.playerScores[1]).toBe(1);
        expect(state.ball?.y ?? 0).toBeLessThan(115);
      }
    ),
    { numRuns: 200 }
  );
});

test("a paddle stops at the wall", () => {
  const state = runSteps(rules, createRally(), 30, { bottomTargetX: 500 });
  expect(state.paddles[0].x).toBe(88.5);
});

test("the top control does not move the computer's paddle", () => {
  const state = runSteps(rules, createRally(), 5, { topTargetX: 0 });
  expect(state.paddles[1].x).toBe(50);
});

test("the player who lost the point receives the next serve", () => {
  const state = runSteps(rules, createRally(PAST_TOP_PADDLE), 190);
  expect(state).toMatchObject({ playerScores: [1, 0], score: 50 });
  expect(state.ball.velocityY).toBeLessThan(0);
});

test("the seventh point wins the match with a bonus", () => {
  const state = createRally(PAST_TOP_PADDLE, {}, { playerScores: [6, 6] });
  expect(findOutcome(runSteps(rules, state, 1))).toMatchObject({
    result: "win",
    score: 350,
  });
});

test("a lost match keeps its score", () => {
  const fields = { playerScores: [2, 6], score: 180 };
  const state = createRally(PAST_BOTTOM_PADDLE, {}, fields);
  expect(findOutcome(runSteps(rules, state, 1))).toMatchObject({
    result: "lose",
    score: 180,
  });
});

test("a two-player match reports its winner and both totals", () => {
  const options = { mode: "local2p", difficulty: null };
  const fields = { playerScores: [4, 6] };
  const state = createRally(PAST_BOTTOM_PADDLE, options, fields);
  expect(findOutcome(runSteps(rules, state, 1))).toMatchObject({
    winnerNumber: 2,
    playerScores: [4, 7],
  });
});

describe("the computer", () => {
  test.each([
    [0, 50],
    [60, 84.2],
    [-60, 15.8],
    [150, 11.6],
  ])("predicts that velocityX %d arrives at x = %d", (velocityX, x) => {
    const ball = { ...createBall(50, 100), velocityX, velocityY: -100 };
    expect(predictInterceptX(ball, 0)).toBeCloseTo(x);
  });

  test("does not move before its reaction time", () => {
    const state = createRally({ x: 60 }, { difficulty: "hard" });
    expect(runSteps(rules, state, 22).paddles[1].x).toBe(50);
    expect(runSteps(rules, state, 30).paddles[1].x).not.toBe(50);
  });

  test.each([
    ["easy", "novice", "win"],
    ["medium", "average", "win"],
    ["hard", "novice", "lose"],
    ["hard", "expert", "win"],
  ])("on %s gives a simulated %s a %s", (difficulty, profileName, result) => {
    const options = { mode: "solo", difficulty, seed: 1 };
    const state = rules.createInitialState(options);
    const getInput = createSimulatedPlayer(PLAYER_PROFILES[profileName], 1);
    while (!state.isOver) {
      rules.advanceState(state, getInput(state));
    }
    expect(findOutcome(state).result).toBe(result);
  });
});
