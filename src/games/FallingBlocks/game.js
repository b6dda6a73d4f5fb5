"worklet";

import {
  addScore,
  createBaseState,
  emitEvent,
  emitFeedback,
  endGame,
} from "../../engine/events";
import { shuffleItems } from "../../engine/random";
import { convertMsToSteps } from "../../engine/timestep";

import {
  advanceEffects,
  CLEAR_STEPS,
  createEffectFields,
  startClearEffect,
  startDropEffect,
  startMoveEffect,
  startSpawnEffect,
} from "./effects";
import {
  getFallSteps,
  getSpeed,
  GOAL_LINE_COUNT,
  HARD_DROP_POINTS,
  scoreLines,
  SOFT_DROP_POINTS,
} from "./scoring";
import {
  canFit,
  createPiece,
  EMPTY_ROW,
  getLandedPiece,
  listFullRowIndexes,
  listPieceCells,
  mergePiece,
  PIECE_TYPES,
  removeRows,
  rotatePiece,
  ROW_COUNT,
  translatePiece,
} from "./well";

const PREVIEW_COUNT = 3;
/** A command repeats while the control of the same name is true. */
export const INITIAL_CONTROLS = { left: false, right: false, down: false };

const LOCK_STEPS = convertMsToSteps(500);
const MAX_LOCK_RESETS = 15;
const WARNING_ROW_INDEX = 5;
const SPAWN_DELAY_STEPS = convertMsToSteps(100);
const REPEAT_DELAY_STEPS = convertMsToSteps(200);
const REPEAT_INTERVAL_STEPS = convertMsToSteps(50);
const REPEATING_COMMANDS = Object.keys(INITIAL_CONTROLS);

/** Returns what the side column shows. */
export const getPreview = (state) => ({
  nextTypes: state.queue.slice(0, PREVIEW_COUNT),
  heldType: state.heldType,
  canHold: state.canHold,
  hasCleared: state.comboCount > 0,
  isNearTop: state.rows[WARNING_ROW_INDEX] !== EMPTY_ROW,
});

const dealType = (state) => {
  if (state.queue.length <= PREVIEW_COUNT) {
    state.queue.push(...shuffleItems(state, PIECE_TYPES));
  }
  return state.queue.shift();
};

const setPiece = (state, type) => {
  const piece = createPiece(type);
  // A blocked piece enters one row higher, so that the top row can fill.
  state.piece = canFit(state.rows, piece)
    ? piece
    : { ...piece, y: piece.y - 1 };
  state.lowestY = state.piece.y;
  state.fallStep = 0;
  state.lockStep = 0;
  state.lockResetCount = 0;
};

/** `piece` is null between pieces. `pieceId` changes when a piece is locked or held. */
export const createInitialState = (options) => {
  const state = {
    ...createBaseState(options),
    ...createEffectFields(),
    level: options.level,
    rows: Array(ROW_COUNT).fill(EMPTY_ROW),
    queue: [],
    heldType: null,
    canHold: true,
    pieceId: 0,
    spawnStepsLeft: 0,
    heldSteps: { left: 0, right: 0, down: 0 },
    lineCount: 0,
    comboCount: 0,
    stepCount: 0,
  };
  setPiece(state, dealType(state));
  return state;
};

const finishGame = (state) => {
  state.piece = null;
  endGame(state, {
    result: state.lineCount >= GOAL_LINE_COUNT ? "win" : "lose",
    summary: {
      key: "games.fallingblocks.summary",
      values: { count: state.lineCount },
    },
  });
};

const spawnPiece = (state, type, canHold) => {
  setPiece(state, type);
  state.canHold = canHold;
  startSpawnEffect(state);
  emitEvent(state, { type: "preview", preview: getPreview(state) });
  if (!canFit(state.rows, state.piece)) {
    finishGame(state);
  }
};

const lockPiece = (state, piece, feedbackName) => {
  const rows = mergePiece(state.rows, piece);
  const fullRowIndexes = listFullRowIndexes(rows);
  state.rows = removeRows(rows, fullRowIndexes);
  state.piece = null;
  state.pieceId += 1;
  state.spawnStepsLeft = SPAWN_DELAY_STEPS;
  emitFeedback(state, feedbackName);
  scoreLines(state, fullRowIndexes);
  if (fullRowIndexes.length > 0) {
    state.spawnStepsLeft = CLEAR_STEPS;
    startClearEffect(state, fullRowIndexes);
  }
  if (listPieceCells(piece).some(({ y }) => y < 0)) {
    finishGame(state);
  }
};

/** Reaching a new lowest row restores the lock delay and all its resets. */
const movePiece = (state, piece) => {
  startMoveEffect(state, state.piece, piece);
  state.piece = piece;
  if (piece.y > state.lowestY) {
    state.lowestY = piece.y;
    state.lockStep = 0;
    state.lockResetCount = 0;
  }
};

const steerPiece = (state, piece, feedbackName) => {
  if (!piece) {
    return;
  }
  movePiece(state, piece);
  emitFeedback(state, feedbackName);
  if (state.lockStep > 0 && state.lockResetCount < MAX_LOCK_RESETS) {
    state.lockStep = 0;
    state.lockResetCount += 1;
  }
};

const softDropPiece = (state) => {
  const loweredPiece = translatePiece(state.rows, state.piece, 0, 1);
  if (loweredPiece) {
    movePiece(state, loweredPiece);
    state.fallStep = 0;
    addScore(state, SOFT_DROP_POINTS);
  }
};

const hardDropPiece = (state) => {
  const landedPiece = getLandedPiece(state.rows, state.piece);
  const distance = landedPiece.y - state.piece.y;
  addScore(state, distance * HARD_DROP_POINTS);
  startDropEffect(state, landedPiece, distance);
  lockPiece(state, landedPiece, "drop");
};

const holdPiece = (state) => {
  if (!state.canHold) {
    emitFeedback(state, "invalid");
    return;
  }
  const nextType = state.heldType ?? dealType(state);
  state.heldType = state.piece.type;
  state.pieceId += 1;
  emitFeedback(state, "flip");
  spawnPiece(state, nextType, false);
};

const applyCommand = (state, command) => {
  const { rows, piece } = state;
  if (!piece) {
    return;
  }
  if (command === "left" || command === "right") {
    const offsetX = command === "left" ? -1 : 1;
    steerPiece(state, translatePiece(rows, piece, offsetX, 0), "key");
  } else if (command === "rotate") {
    steerPiece(state, rotatePiece(rows, piece), "rotate");
  } else if (command === "down") {
    softDropPiece(state);
  } else if (command === "drop") {
    hardDropPiece(state);
  } else if (command === "hold") {
    holdPiece(state);
  }
};

const repeatHeldCommand = (state, command, isHeld) => {
  state.heldSteps[command] = isHeld ? state.heldSteps[command] + 1 : 0;
  const repeatStep = state.heldSteps[command] - REPEAT_DELAY_STEPS;
  if (repeatStep >= 0 && repeatStep % REPEAT_INTERVAL_STEPS === 0) {
    applyCommand(state, command);
  }
};

const applyGravity = (state) => {
  const loweredPiece = translatePiece(state.rows, state.piece, 0, 1);
  if (loweredPiece) {
    state.fallStep += 1;
    if (state.fallStep >= getFallSteps(getSpeed(state))) {
      state.fallStep = 0;
      movePiece(state, loweredPiece);
    }
    return;
  }
  state.lockStep += 1;
  if (state.lockStep >= LOCK_STEPS) {
    lockPiece(state, state.piece, "move");
  }
};

/** Each of `input.commands` is left, right, down, rotate, drop or hold. */
export const advanceState = (state, input) => {
  state.stepCount += 1;
  advanceEffects(state);
  input.commands.forEach((command) => applyCommand(state, command));
  REPEATING_COMMANDS.forEach((command) =>
    repeatHeldCommand(state, command, input[command])
  );
  if (state.piece) {
    applyGravity(state);
  } else if (!state.isOver) {
    state.spawnStepsLeft -= 1;
    if (state.spawnStepsLeft <= 0) {
      spawnPiece(state, dealType(state), true);
    }
  }
};
