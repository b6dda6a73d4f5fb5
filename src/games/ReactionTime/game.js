"worklet";

import {
  createBaseState,
  emitEvent,
  emitFeedback,
  endGame,
  setScore,
} from "../../engine/events";
import { getRandomInRange } from "../../engine/random";
import { convertMsToSteps } from "../../engine/timestep";

export const ROUND_COUNT = 5;
export const MAX_FALSE_STARTS = 3;
/** The time recorded for a player who does not tap. */
export const TIMEOUT_MS = 3000;

const MIN_WAIT_MS = 1500;
const MAX_WAIT_MS = 5000;
const FALSE_START_LIMIT_MS = 100;
const READY_STEPS = convertMsToSteps(900);
const FEEDBACK_STEPS = convertMsToSteps(1600);
// How long the slower player of a duel has to record a time.
const SECOND_TAP_STEPS = convertMsToSteps(400);
const RESULT_DELAY_MS = 1900;

/**
 * `phase` is "ready", "waiting", "signal", "result" or "falseStart". Each of
 * `rounds`, like `tapTimes` and `falseStartCounts`, has one number a player.
 */
export const createInitialState = (options) => {
  const falseStartCounts = options.mode === "local2p" ? [0, 0] : [0];
  return {
    ...createBaseState(options),
    // The touch that starts the game falls in "ready", so it is no false start.
    phase: "ready",
    stepsLeft: READY_STEPS,
    hasShownSignal: false,
    rounds: [],
    tapTimes: falseStartCounts.map(() => null),
    falseStartCounts,
    // The `{ playerIndex, cause }` of the latest false start.
    falseStart: null,
  };
};

/** Returns the part of `state` that React draws. */
export const getStatus = (state) => ({
  phase: state.phase,
  rounds: state.rounds.slice(),
  falseStartCounts: state.falseStartCounts.slice(),
  falseStart: state.falseStart,
});

export const isRoundWinner = (times, playerIndex) =>
  times.length === 2 && times[playerIndex] < times[1 - playerIndex];

const isDuel = (state) => state.tapTimes.length === 2;

const setPhase = (state, phase, stepCount) => {
  state.phase = phase;
  state.stepsLeft = stepCount;
  emitEvent(state, { type: "status", status: getStatus(state) });
};

const startRound = (state) => {
  state.hasShownSignal = false;
  state.tapTimes.fill(null);
  const waitMs = getRandomInRange(state, MIN_WAIT_MS, MAX_WAIT_MS);
  setPhase(state, "waiting", convertMsToSteps(waitMs));
};

// No status event is sent, so that no React commit delays the signal's frame.
const showSignal = (state) => {
  state.phase = "signal";
  state.stepsLeft = convertMsToSteps(TIMEOUT_MS);
  state.hasShownSignal = true;
  emitFeedback(state, "start");
  emitEvent(state, { type: "signal" });
};

const getWinCounts = (state) =>
  [0, 1].map(
    (playerIndex) =>
      state.rounds.filter((times) => isRoundWinner(times, playerIndex)).length
  );

const endDuel = (state, winnerNumber, summary) => {
  endGame(state, {
    result: winnerNumber === 0 ? "draw" : "win",
    winnerNumber,
    playerScores: getWinCounts(state),
    summary,
    resultDelayMs: RESULT_DELAY_MS,
  });
};

const endAfterLastRound = (state) => {
  const summary = {
    key: "games.reactiontime.summaries.fastest",
    values: { milliseconds: Math.min(...state.rounds.flat()) },
  };
  if (!isDuel(state)) {
    endGame(state, { result: "done", summary, resultDelayMs: RESULT_DELAY_MS });
    return;
  }
  const winCounts = getWinCounts(state);
  const winnerIndex = [0, 1].findIndex(
    (index) => winCounts[index] > winCounts[1 - index]
  );
  endDuel(state, winnerIndex + 1, summary);
};

const finishRound = (state) => {
  state.rounds.push(state.tapTimes.map((time) => time ?? TIMEOUT_MS));
  const hasTap = state.tapTimes.some((time) => time !== null);
  emitFeedback(state, hasTap ? "correct" : "miss");
  setPhase(state, "result", FEEDBACK_STEPS);
  if (!isDuel(state)) {
    const totalMs = state.rounds.reduce((sum, [time]) => sum + time, 0);
    setScore(state, Math.round(totalMs / state.rounds.length));
  }
  if (state.rounds.length === ROUND_COUNT) {
    endAfterLastRound(state);
  }
};

const recordFalseStart = (state, playerIndex, cause) => {
  state.falseStartCounts[playerIndex] += 1;
  state.falseStart = { playerIndex, cause };
  emitFeedback(state, "incorrect");
  setPhase(state, "falseStart", FEEDBACK_STEPS);
  if (state.falseStartCounts[playerIndex] < MAX_FALSE_STARTS) {
    return;
  }
  const summary = { key: "games.reactiontime.summaries.falseStarts" };
  if (isDuel(state)) {
    endDuel(state, playerIndex === 0 ? 2 : 1, summary);
  } else {
    endGame(state, { result: "lose", summary, resultDelayMs: RESULT_DELAY_MS });
  }
};

const applyTap = (state, { playerIndex, reactionMs }) => {
  const isRoundOpen = state.phase === "waiting" || state.phase === "signal";
  if (!isRoundOpen || state.tapTimes[playerIndex] !== null) {
    return;
  }
  if (reactionMs === null || reactionMs <= FALSE_START_LIMIT_MS) {
    recordFalseStart(state, playerIndex, "tap");
    return;
  }
  state.tapTimes[playerIndex] = Math.min(TIMEOUT_MS, Math.round(reactionMs));
  if (state.tapTimes.includes(null)) {
    state.stepsLeft = Math.min(state.stepsLeft, SECOND_TAP_STEPS);
    emitFeedback(state, "tap");
  } else {
    finishRound(state);
  }
};

/**
 * Each of `input.commands` is a tap, `{ playerIndex, reactionMs }`. The playfield
 * measures `reactionMs` from the signal, and it is null when no signal is showing.
 */
export const advanceState = (state, input) => {
  input.commands.forEach((tap) => applyTap(state, tap));
  if (state.isOver) {
    return;
  }
  state.stepsLeft -= 1;
  if (state.stepsLeft > 0) {
    return;
  }
  if (state.phase === "waiting") {
    showSignal(state);
  } else if (state.phase === "signal") {
    finishRound(state);
  } else {
    startRound(state);
  }
};

/** In a duel either player may have paused, so neither gets the false start. */
export const pauseState = (state) => {
  if (state.phase === "signal" && !isDuel(state)) {
    recordFalseStart(state, 0, "pause");
  } else if (state.phase === "signal" || state.phase === "waiting") {
    startRound(state);
  }
};
