import fc from "fast-check";

import { STEPS_PER_SECOND } from "../../../src/engine/timestep";
import * as rules from "../../../src/games/Pinball/game";
import {
  BALL_RADIUS,
  FLIPPER,
  FLIPPER_TAPER,
} from "../../../src/games/Pinball/table";
import { findOutcome, runSteps } from "../../support/realTime";

import { createRandomPlayer, simulateGames } from "./simulation";

const HOLD_LEFT = { isLeftPressed: true };
const DRAINING = { x: 92, y: 355, velocityY: 200 };
const IN_BLACK_HOLE = { x: 48, y: 146 };
const ON_MIDDLE_LANE = { x: 95, y: 46 };
const AT_TOP_TARGET = { x: 143, y: 138, velocityX: 260, velocityY: -140 };
const IN_OPEN_SPACE = { x: 92, y: 170 };

const createNewGame = () => rules.createInitialState({ seed: 1 });

/** Returns a game in progress with a ball for each of `ballFields`. */
const createState = (ballFields, fields) => ({
  ...createNewGame(),
  hasEnteredTable: true,
  balls: ballFields.map((ball) => ({ ...rules.createBall(), ...ball })),
  ...fields,
});

const runSeconds = (state, seconds, input) =>
  runSteps(rules, state, Math.ceil(seconds * STEPS_PER_SECOND), {
    ...rules.INITIAL_CONTROLS,
    ...input,
  });

const runStep = (state, input) => runSeconds(state, 0.001, input);

const pullAndRelease = (state, holdSeconds) => {
  runSeconds(state, holdSeconds, { ...HOLD_LEFT, commands: ["left"] });
  return runStep(state);
};

const createCradle = () =>
  runSeconds(createState([{ x: 30, y: 240 }]), 4, HOLD_LEFT);

describe("the plunger", () => {
  test("a weak launch falls back and can be relaunched at no cost", () => {
    const state = runSeconds(pullAndRelease(createNewGame(), 0.02), 3);
    expect(rules.isBallOnPlunger(state)).toBe(true);

    runSeconds(pullAndRelease(state, 1), 1);
    expect(state).toMatchObject({ ballNumber: 1, hasEnteredTable: true });
    expect(state.ballSaveStepsLeft).toBeGreaterThan(9 * STEPS_PER_SECOND);
  });

  test("dragging pulls it without waiting", () => {
    const input = { ...HOLD_LEFT, dragPull: 0.8, commands: ["left"] };
    expect(runStep(createNewGame(), input).plungerPull).toBe(0.8);
  });

  test("a finger held from the previous ball does not pull it", () => {
    expect(runSeconds(createNewGame(), 1, HOLD_LEFT).plungerPull).toBe(0);
  });

  test("the screen reader's launch action puts the ball in play", () => {
    const state = runSeconds(createNewGame(), 1, { commands: ["launch"] });
    expect(state.hasEnteredTable).toBe(true);
  });

  test("a ball knocked back down the lane in multiball relaunches by itself", () => {
    const state = runSeconds(createState([{ y: 290 }, IN_OPEN_SPACE]), 0.6);
    expect(state.balls[0].y).toBeLessThan(250);
  });

  test("a pause releases it without a launch", () => {
    const input = { ...HOLD_LEFT, commands: ["left"] };
    const state = runSeconds(createNewGame(), 1, input);
    rules.pauseState(state);
    expect(rules.isBallOnPlunger(runSeconds(state, 0.5))).toBe(true);
  });
});

describe("the flippers", () => {
  test.each([
    [0, 30, 1],
    [1, 154, -1],
  ])(
    "a ball rolls from the inlane onto flipper %d without a hop",
    (index, x, direction) => {
      const slope = FLIPPER.restAngle + FLIPPER_TAPER;
      const state = createState([{ x, y: 235 }]);
      const [ball] = state.balls;
      const getOffsetX = () => direction * (ball.x - FLIPPER.pivotXs[index]);
      const gaps = [];
      while (getOffsetX() < 24) {
        runStep(state);
        if (getOffsetX() > -10) {
          const height =
            getOffsetX() * Math.sin(slope) -
            (ball.y - FLIPPER.pivotY) * Math.cos(slope);
          gaps.push(Math.abs(height - FLIPPER.pivotRadius - BALL_RADIUS));
        }
      }
      expect(gaps.length).toBeGreaterThan(20);
      expect(Math.max(...gaps)).toBeLessThan(0.01);
    }
  );

  test("a held flipper cradles the ball", () => {
    const [ball] = createCradle().balls;
    expect(ball).toMatchObject({
      x: expect.closeTo(58, 0),
      y: expect.closeTo(289, 0),
    });
    expect(Math.hypot(ball.velocityX, ball.velocityY)).toBeLessThan(2);
  });

  test("a later flip shoots further across the table", () => {
    const [earlyDegrees, middleDegrees, lateDegrees] = [0.2, 0.4, 0.48].map(
      (delaySeconds) => {
        const state = runSeconds(createCradle(), delaySeconds);
        const [ball] = runSeconds(state, 0.075, HOLD_LEFT).balls;
        return (Math.atan2(ball.velocityX, -ball.velocityY) * 180) / Math.PI;
      }
    );
    expect(earlyDegrees).toBeLessThan(15);
    expect(middleDegrees).toBeGreaterThan(earlyDegrees + 8);
    expect(lateDegrees).toBeGreaterThan(middleDegrees + 8);
  });

  test("a tap shorter than a frame makes a full stroke", () => {
    const state = runSeconds(createCradle(), 0.07, { commands: ["right"] });
    expect(state.flippers[1].angle).toBe(FLIPPER.raisedAngle);
  });

  test("they drop on pause", () => {
    const state = createCradle();
    rules.pauseState(state);
    expect(state.flippers[0]).toMatchObject({ angle: 0.49, isPressed: false });
  });

  test("a fast ball never passes through a rising flipper", () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 64, max: 76 }),
        fc.integer({ min: 255, max: 290 }),
        (x, y) => {
          const state = createState([{ x, y, velocityY: 680 }]);
          expect(runSeconds(state, 0.1, HOLD_LEFT).balls[0].y).toBeLessThan(
            300
          );
        }
      )
    );
  });
});

describe("scoring", () => {
  test("a bumper scores 100 times the multiplier and kicks the ball", () => {
    const state = createState([{ x: 96, y: 104.5 }], { multiplier: 3 });
    runStep(runStep(state));
    expect(state.score).toBe(300);
    expect(state.balls[0].velocityY).toBeLessThan(-200);
  });

  test("a rollover lights its lane and scores once", () => {
    const state = runSeconds(createState([ON_MIDDLE_LANE]), 0.1);
    expect([state.litLanes, state.score]).toEqual([[false, true, false], 50]);
  });

  test.each([
    [1, 2],
    [5, 5],
  ])("the third lane takes the multiplier from %d to %d", (from, expected) => {
    const fields = { litLanes: [true, false, true], multiplier: from };
    expect(runStep(createState([ON_MIDDLE_LANE], fields))).toMatchObject({
      multiplier: expected,
      litLanes: [false, false, false],
    });
  });

  test("a flip moves the lit lanes towards its side", () => {
    const state = createState([IN_OPEN_SPACE], {
      litLanes: [false, true, false],
    });
    expect(runStep(state, HOLD_LEFT).litLanes).toEqual([true, false, false]);
  });

  test("a hit drops a target", () => {
    const state = runSeconds(createState([AT_TOP_TARGET]), 0.05);
    expect(state.droppedTargets).toEqual([true, false, false, false]);
  });

  test("the last target points the message line at the black hole", () => {
    const state = createState([AT_TOP_TARGET], {
      droppedTargets: [false, true, true, true],
    });
    expect(runSeconds(state, 0.05).status.messageName).toBe("aimBlackHole");
  });

  test("the black hole starts multiball once the bank is down", () => {
    const state = createState([IN_BLACK_HOLE], {
      droppedTargets: [true, true, true, true],
    });
    runSeconds(state, 1.5);
    expect(state.balls).toHaveLength(3);
    expect(state.droppedTargets).toEqual([false, false, false, false]);
  });

  test.each([
    [500, [IN_BLACK_HOLE]],
    [5000, [IN_BLACK_HOLE, IN_OPEN_SPACE]],
  ])("the black hole scores %d with the balls %j", (expected, balls) => {
    expect(runStep(createState(balls)).score).toBe(expected);
  });
});

describe("draining", () => {
  test("the ball save relaunches the ball once", () => {
    const state = createState([DRAINING], { ballSaveStepsLeft: 600 });
    runSeconds(state, 1);
    expect(state).toMatchObject({ ballNumber: 1, ballSaveStepsLeft: 0 });
    expect(state.balls[0].velocityY).toBeLessThan(0);
  });

  test("a lost ball resets the multiplier and serves the next ball", () => {
    const state = runSeconds(createState([DRAINING], { multiplier: 4 }), 1);
    expect(state).toMatchObject({ ballNumber: 2, multiplier: 1 });
    expect(rules.isBallOnPlunger(state)).toBe(true);
  });

  test("in multiball only the last ball counts", () => {
    const state = runStep(createState([DRAINING, IN_OPEN_SPACE]));
    expect([state.ballNumber, state.balls.length]).toEqual([1, 1]);
  });

  test("two balls that drain in one step cost one ball", () => {
    const state = createState([DRAINING, { ...DRAINING, x: 80 }]);
    expect(runStep(state).ballNumber).toBe(2);
  });

  test("the third ball ends the game", () => {
    const state = createState([DRAINING], { ballNumber: 3, score: 700 });
    expect(findOutcome(runStep(state))).toMatchObject({
      result: "done",
      score: 700,
    });
  });
});

test("a game continues identically from its JSON save", () => {
  const playSteps = (state, seed) => {
    const getInput = createRandomPlayer(seed);
    for (let step = 0; step < 600; step += 1) {
      rules.advanceState(state, getInput());
    }
    return JSON.stringify(state);
  };
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      const state = rules.createInitialState({ seed });
      const restoredState = JSON.parse(playSteps(state, seed));
      expect(playSteps(restoredState, seed)).toBe(playSteps(state, seed));
    }),
    { numRuns: 3 }
  );
});

test("with random flipping no ball escapes or rests for 5 s, and every part is hit", () => {
  const { longestRestSeconds, ...counts } = simulateGames(6);
  expect(counts).toEqual({ ballCount: 18, escapeCount: 0, unhitParts: [] });
  expect(longestRestSeconds).toBeLessThan(5);
});
