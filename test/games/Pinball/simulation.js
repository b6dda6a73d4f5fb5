import { createGenerator, getRandomNumber } from "../../../src/engine/random";
import { STEPS_PER_SECOND } from "../../../src/engine/timestep";
import * as rules from "../../../src/games/Pinball/game";
import {
  BOUNDARY,
  FLIPPER,
  SENSORS,
  SHAPES,
} from "../../../src/games/Pinball/table";

const TOGGLE_PROBABILITY = 0.03;
const REST_DISTANCE = 3;
const MAX_GAME_STEPS = 1800 * STEPS_PER_SECOND;
const SCORING_KINDS = ["bumper", "slingshot", "target"];

const PART_NAMES = [
  ...SHAPES.filter(({ kind }) => SCORING_KINDS.includes(kind)),
  ...SENSORS,
].map(({ kind, index }) => `${kind}${index}`);

/** Returns a function that gives each step's input, pressing and releasing at random. */
export const createRandomPlayer = (seed) => {
  const generator = createGenerator(seed);
  const isHeld = { left: false, right: false };
  return () => {
    const toggledSides = ["left", "right"].filter(
      () => getRandomNumber(generator) < TOGGLE_PROBABILITY
    );
    for (const side of toggledSides) {
      isHeld[side] = !isHeld[side];
    }
    return {
      isLeftPressed: isHeld.left,
      isRightPressed: isHeld.right,
      dragPull: 0,
      commands: toggledSides.filter((side) => isHeld[side]),
    };
  };
};

// Ray casting: a point inside a polygon has an odd number of edges to its right.
const isInsideBoundary = ({ x, y }) => {
  let isInside = false;
  let start = BOUNDARY.at(-1);
  for (const end of BOUNDARY) {
    if (start[1] > y !== end[1] > y) {
      const ratio = (y - start[1]) / (end[1] - start[1]);
      isInside = isInside !== x < start[0] + ratio * (end[0] - start[0]);
    }
    start = end;
  }
  return isInside;
};

const isCradled = (state, ball) =>
  state.flippers.some(
    ({ isPressed }, index) =>
      isPressed &&
      Math.hypot(ball.x - FLIPPER.pivotXs[index], ball.y - FLIPPER.pivotY) <
        FLIPPER.length
  );

/** Plays `gameCount` seeded games with random flipping and reports what the balls did. */
export const simulateGames = (gameCount) => {
  const unhitParts = new Set(PART_NAMES);
  const restPositions = new WeakMap();
  let escapeCount = 0;
  let longestRestSteps = 0;
  let ballCount = 0;

  const inspectBall = (state, ball) => {
    escapeCount += Number(!isInsideBoundary(ball));
    const rest = restPositions.get(ball);
    if (
      !rest ||
      Math.hypot(ball.x - rest.x, ball.y - rest.y) > REST_DISTANCE ||
      isCradled(state, ball) ||
      rules.isBallOnPlunger(state)
    ) {
      restPositions.set(ball, { x: ball.x, y: ball.y, step: state.stepCount });
    } else {
      longestRestSteps = Math.max(
        longestRestSteps,
        state.stepCount - rest.step
      );
    }
  };

  for (let seed = 1; seed <= gameCount; seed += 1) {
    const state = rules.createInitialState({ seed });
    const getInput = createRandomPlayer(-seed);
    while (!state.isOver && state.stepCount < MAX_GAME_STEPS) {
      rules.advanceState(state, getInput());
      state.balls.forEach((ball) => inspectBall(state, ball));
      ballCount += state.events.filter(
        ({ type }) => type === "ballLost"
      ).length;
      state.events = [];
    }
    Object.keys(state.hitSteps).forEach((name) => unhitParts.delete(name));
  }
  return {
    ballCount,
    escapeCount,
    longestRestSeconds: longestRestSteps / STEPS_PER_SECOND,
    unhitParts: [...unhitParts],
  };
};
