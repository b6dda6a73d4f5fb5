"worklet";

import {
  createBaseState,
  emitEvent,
  emitFeedback,
  endGame,
  setScore,
} from "../../engine/events";
import { getRandomInteger } from "../../engine/random";
import { convertMsToSteps } from "../../engine/timestep";

export const PAD_COUNT = 4;
export const MAX_SEQUENCE_LENGTH = 99;

const SLOWEST_FLASH_MS = 520;
const FASTEST_FLASH_MS = 220;
const FLASH_DECREMENT_MS = 22;
const GAP_TO_FLASH_RATIO = 0.5;
const PLAYBACK_DELAY_STEPS = convertMsToSteps(700);
const TAP_FLASH_STEPS = convertMsToSteps(260);
const SUCCESS_STEPS = convertMsToSteps(900);
const CORRECTION_INTERVAL_STEPS = convertMsToSteps(520);
const RESULT_DELAY_MS = 2200;

/** Returns how many steps a pad stays lit in the playback of `sequenceLength` pads. */
export const getFlashSteps = (sequenceLength) =>
  convertMsToSteps(
    Math.max(
      FASTEST_FLASH_MS,
      SLOWEST_FLASH_MS - FLASH_DECREMENT_MS * (sequenceLength - 1)
    )
  );

const extendSequence = (state) => {
  state.sequence.push(getRandomInteger(state, 0, PAD_COUNT - 1));
};

/**
 * `phase` is "playback", "input", "success" or "mistake". `sequenceIndex` is the
 * next pad to flash or to tap, and -1 marks an absent pad.
 */
export const createInitialState = (options) => {
  const state = {
    ...createBaseState(options),
    phase: "playback",
    sequence: [],
    sequenceIndex: 0,
    delaySteps: PLAYBACK_DELAY_STEPS,
    litPad: -1,
    flashAgeSteps: 0,
    flashSteps: 0,
    wrongPad: -1,
  };
  extendSequence(state);
  return state;
};

/** Returns the part of `state` that React draws. */
export const getStatus = (state) => ({
  phase: state.phase,
  sequenceLength: state.sequence.length,
  sequenceIndex: state.sequenceIndex,
  wrongPad: state.wrongPad,
});

const emitStatus = (state) => {
  emitEvent(state, { type: "status", status: getStatus(state) });
};

const lightPad = (state, pad, flashSteps) => {
  state.litPad = pad;
  state.flashSteps = flashSteps;
  state.flashAgeSteps = 0;
};

const playPad = (state, pad, flashSteps) => {
  lightPad(state, pad, flashSteps);
  emitFeedback(state, `tone${pad + 1}`);
  state.sequenceIndex += 1;
};

const startPlayback = (state) => {
  state.phase = "playback";
  state.sequenceIndex = 0;
  state.delaySteps = PLAYBACK_DELAY_STEPS;
  state.litPad = -1;
  emitStatus(state);
};

const advancePlayback = (state) => {
  const { sequence, sequenceIndex } = state;
  if (sequenceIndex === sequence.length) {
    state.phase = "input";
    state.sequenceIndex = 0;
  } else {
    const flashSteps = getFlashSteps(sequence.length);
    // Input opens as the last flash ends, so that a prompt answer is not ignored.
    const isLastPad = sequenceIndex === sequence.length - 1;
    const gapSteps = isLastPad ? 0 : flashSteps * GAP_TO_FLASH_RATIO;
    state.delaySteps = flashSteps + Math.round(gapSteps);
    playPad(state, sequence[sequenceIndex], flashSteps);
    emitEvent(state, { type: "flash", pad: state.litPad });
  }
  emitStatus(state);
};

const finishGame = (state, result) => {
  endGame(state, {
    result,
    resultDelayMs: RESULT_DELAY_MS,
    summary: { key: "games.simon.summary", values: { count: state.score } },
  });
};

const completeRound = (state) => {
  state.phase = "success";
  state.delaySteps = SUCCESS_STEPS;
  setScore(state, state.sequence.length);
  if (state.sequence.length === MAX_SEQUENCE_LENGTH) {
    finishGame(state, "win");
  }
};

const tapPad = (state, pad) => {
  if (pad === state.sequence[state.sequenceIndex]) {
    playPad(state, pad, TAP_FLASH_STEPS);
    if (state.sequenceIndex === state.sequence.length) {
      completeRound(state);
    }
  } else {
    state.phase = "mistake";
    state.wrongPad = pad;
    state.litPad = -1;
    state.delaySteps = 0;
    finishGame(state, "lose");
  }
  emitStatus(state);
};

export const pauseState = (state) => {
  if (state.phase === "playback" || state.phase === "input") {
    startPlayback(state);
  }
};

/** Each of `input.commands` is a pad index. */
export const advanceState = (state, input) => {
  state.flashAgeSteps += 1;
  if (state.flashAgeSteps >= state.flashSteps) {
    state.litPad = -1;
  }
  input.commands.forEach((pad) => {
    if (state.phase === "input") {
      tapPad(state, pad);
    }
  });
  state.delaySteps = Math.max(0, state.delaySteps - 1);
  if (state.delaySteps > 0) {
    return;
  }
  if (state.phase === "playback") {
    advancePlayback(state);
  } else if (state.phase === "mistake") {
    state.delaySteps = CORRECTION_INTERVAL_STEPS;
    lightPad(state, state.sequence[state.sequenceIndex], TAP_FLASH_STEPS);
  } else if (state.phase === "success" && !state.isOver) {
    extendSequence(state);
    startPlayback(state);
  }
};
