"worklet";

import { COLORS } from "../../constants/colors";
import { getCellCenter } from "../../engine/cellGeometry";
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
  getOffsetCellIndex,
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
/** How long the snake waits at an obstacle for a late turn. */
export const GRACE_STEPS = convertMsToSteps(200);

const CELL_COUNT = GRID.columnCount * GRID.rowCount;
const FRUIT_POINTS = 10;
const BONUS_POINTS = 50;
const FRUITS_PER_BONUS = 5;
const MAX_QUEUED_TURNS = 2;
const SLOWEST_MOVE_STEPS = convertMsToSteps(240);
const FASTEST_MOVE_STEPS = convertMsToSteps(110);
const FRUITS_PER_SPEED_STEP = 2;
const HEAD_EASING = 0.25;
const QUEUED_TURN_WEIGHT = 2;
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
  body: [3, 2, 1, 0].map((column) => getCellIndex(GRID, column, 4)),
  previousTailCell: getCellIndex(GRID, 0, 4),
  direction: "right",
  queuedTurns: [],
  headAngle: 0,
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

/** Eases `headAngle` towards the next queued turn, so that input shows before the next cell. */
const rotateHead = (state) => {
  const current = DIRECTIONS[state.direction];
  const next = DIRECTIONS[state.queuedTurns[0] ?? state.direction];
  const delta =
    Math.atan2(
      current.y + next.y * QUEUED_TURN_WEIGHT,
      current.x + next.x * QUEUED_TURN_WEIGHT
    ) - state.headAngle;
  const shortestDelta = Math.atan2(Math.sin(delta), Math.cos(delta));
  state.headAngle += shortestDelta * HEAD_EASING;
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
  const { x, y } = getCellCenter(GRID, state.body[0]);
  addScore(state, points);
  emitFeedback(state, feedbackName);
  emitEvent(state, {
    type: "points",
    points,
    x,
    y,
    fruitCount: state.fruitCount,
  });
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

/** Returns the cell that the head enters next, or -1 if the wall or the body blocks it. */
const getNextHeadCell = ({ body, direction, queuedTurns }) => {
  const offset = DIRECTIONS[queuedTurns[0] ?? direction];
  const cell = getOffsetCellIndex(GRID, body[0], offset);
  // The tail leaves its cell in the same move, and fruit is never on the body.
  return body.slice(0, -1).includes(cell) ? -1 : cell;
};

const crashSnake = (state) => {
  state.hasCrashed = true;
  emitFeedback(state, "hit");
  emitParticles(state.particlePool, {
    ...getCellCenter(GRID, state.body[0]),
    color: COLORS.yellow,
    count: 9,
    speed: 8,
  });
  finishGame(state, "lose");
};

const moveSnake = (state, head) => {
  const { body } = state;
  state.direction = state.queuedTurns.shift() ?? state.direction;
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
  const overdueSteps = state.stepsSinceMove - getMoveSteps(state.fruitCount);
  if (overdueSteps > 0 && input.commands.length > 0) {
    // Input during the grace period replaces a turn that is blocked.
    state.queuedTurns = [];
  }
  input.commands.forEach((direction) => queueTurn(state, direction));
  rotateHead(state);
  if (state.bonusCell !== -1) {
    state.bonusStepsLeft -= 1;
    if (state.bonusStepsLeft === 0) {
      state.bonusCell = -1;
    }
  }
  if (overdueSteps < 0) {
    return;
  }
  const head = getNextHeadCell(state);
  if (head !== -1) {
    moveSnake(state, head);
  } else if (overdueSteps >= GRACE_STEPS) {
    crashSnake(state);
  }
};
