"worklet";

import { COLORS } from "../../constants/colors";
import {
  addScore,
  createBaseState,
  emitEvent,
  emitFeedback,
  endGame,
} from "../../engine/events";
import {
  DIRECTIONS,
  getCellIndex,
  getColumn,
  getOffsetCellIndex,
  getRow,
  listIndexes,
} from "../../engine/grid";
import {
  advanceParticles,
  createParticlePool,
  emitParticles,
} from "../../engine/particles";
import { getRandomItem } from "../../engine/random";
import { convertMsToSteps } from "../../engine/timestep";

export const GRID = { columnCount: 11, rowCount: 14 };
export const BONUS_STEPS = convertMsToSteps(6000);

const CELL_COUNT = GRID.columnCount * GRID.rowCount;
const FRUIT_POINTS = 10;
const BONUS_POINTS = 50;
const FRUITS_PER_BONUS = 5;
const MAX_QUEUED_TURNS = 2;
const SLOWEST_MOVE_STEPS = convertMsToSteps(240);
const FASTEST_MOVE_STEPS = convertMsToSteps(110);
const FRUITS_PER_SPEED_STEP = 2;
const OPPOSITES = { up: "down", down: "up", left: "right", right: "left" };

/** Returns how many steps the snake takes to cross one cell. */
export const getMoveSteps = (fruitCount) =>
  Math.max(
    FASTEST_MOVE_STEPS,
    SLOWEST_MOVE_STEPS - Math.floor(fruitCount / FRUITS_PER_SPEED_STEP)
  );

/** `body` lists cells from the head to the tail; -1 marks an absent fruit. */
export const createInitialState = (options) => ({
  ...createBaseState(options),
  body: [3, 2, 1].map((column) => getCellIndex(GRID, column, 4)),
  previousTailCell: getCellIndex(GRID, 0, 4),
  direction: "right",
  queuedTurns: [],
  stepsSinceMove: SLOWEST_MOVE_STEPS - 1,
  fruitCell: getCellIndex(GRID, 8, 4),
  fruitCount: 0,
  bonusCell: -1,
  bonusStepsLeft: 0,
  // Cells where the body bulges around a swallowed fruit.
  bulgeCells: [],
  hasCrashed: false,
  stepCount: 0,
  particlePool: createParticlePool(),
});

const queueTurn = (state, direction) => {
  const lastDirection = state.queuedTurns.at(-1) ?? state.direction;
  if (
    state.queuedTurns.length < MAX_QUEUED_TURNS &&
    direction !== lastDirection &&
    direction !== OPPOSITES[lastDirection]
  ) {
    state.queuedTurns.push(direction);
  }
};

const selectFreeCell = (state) =>
  getRandomItem(
    state,
    listIndexes(CELL_COUNT).filter(
      (cell) =>
        cell !== state.fruitCell &&
        cell !== state.bonusCell &&
        !state.body.includes(cell)
    )
  ) ?? -1;

const collectPoints = (state, points, color, feedbackName) => {
  const x = getColumn(GRID, state.body[0]) + 0.5;
  const y = getRow(GRID, state.body[0]) + 0.5;
  addScore(state, points);
  emitFeedback(state, feedbackName);
  emitEvent(state, { type: "points", points, x, y });
  emitParticles(state.particlePool, { x, y, color, count: 7, speed: 7 });
};

const eatFruit = (state) => {
  state.fruitCount += 1;
  state.bulgeCells.push(state.body[0]);
  collectPoints(state, FRUIT_POINTS, COLORS.coral, "collect");
  state.fruitCell = selectFreeCell(state);
  if (state.fruitCell === -1) {
    // The bonus holds the last free cell, if there is one.
    state.fruitCell = state.bonusCell;
    state.bonusCell = -1;
  } else if (state.fruitCount % FRUITS_PER_BONUS === 0) {
    state.bonusCell = selectFreeCell(state);
    state.bonusStepsLeft = BONUS_STEPS;
  }
};

const finishGame = (state, result) => {
  endGame(state, {
    result,
    summary: {
      key: "games.snake.summary",
      values: { count: state.fruitCount },
    },
  });
};

const moveSnake = (state) => {
  state.direction = state.queuedTurns.shift() ?? state.direction;
  const { body } = state;
  const head = getOffsetCellIndex(GRID, body[0], DIRECTIONS[state.direction]);
  // The tail leaves its cell in the same move, and fruit is never on the body.
  if (head === -1 || body.slice(0, -1).includes(head)) {
    state.hasCrashed = true;
    emitFeedback(state, "hit");
    finishGame(state, "lose");
    return;
  }
  state.stepsSinceMove = 0;
  state.previousTailCell = body.at(-1);
  body.unshift(head);
  if (head === state.fruitCell) {
    eatFruit(state);
  } else {
    const vacatedCell = body.pop();
    state.bulgeCells = state.bulgeCells.filter((cell) => cell !== vacatedCell);
  }
  if (head === state.bonusCell) {
    state.bonusCell = -1;
    collectPoints(state, BONUS_POINTS, COLORS.yellow, "bonus");
  }
  if (body.length === CELL_COUNT) {
    finishGame(state, "win");
  }
};

/** Each of `input.commands` is a direction name. */
export const advanceState = (state, input) => {
  state.stepCount += 1;
  state.stepsSinceMove += 1;
  advanceParticles(state.particlePool);
  if (state.isOver) {
    return;
  }
  input.commands.forEach((direction) => queueTurn(state, direction));
  if (state.bonusCell !== -1) {
    state.bonusStepsLeft -= 1;
    if (state.bonusStepsLeft === 0) {
      state.bonusCell = -1;
    }
  }
  if (state.stepsSinceMove >= getMoveSteps(state.fruitCount)) {
    moveSnake(state);
  }
};
