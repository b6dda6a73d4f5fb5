"worklet";

import {
  addScore,
  completeLevel,
  emitEvent,
  emitFeedback,
} from "../../engine/events";
import { convertMsToSteps } from "../../engine/timestep";

export const GOAL_LINE_COUNT = 15;
export const SOFT_DROP_POINTS = 1;
export const HARD_DROP_POINTS = 2;

const LINE_POINTS = [0, 100, 300, 500, 800];
const COMBO_POINTS = 50;
const LINES_PER_SPEED = 5;
const SLOWEST_FALL_MS = 900;
const FALL_RATIO_PER_SPEED = 0.87;

export const getSpeed = ({ level, lineCount }) =>
  level + Math.floor(lineCount / LINES_PER_SPEED);

/** Returns how many steps a piece takes to fall one row. */
export const getFallSteps = (speed) =>
  Math.max(
    1,
    convertMsToSteps(SLOWEST_FALL_MS * FALL_RATIO_PER_SPEED ** (speed - 1))
  );

/** Scores the rows at `rowIndexes`, which one piece has filled; none ends the combo. */
export const scoreLines = (state, rowIndexes) => {
  const clearedCount = rowIndexes.length;
  if (clearedCount === 0) {
    state.comboCount = 0;
    return;
  }
  const points =
    (LINE_POINTS[clearedCount] + COMBO_POINTS * state.comboCount) *
    getSpeed(state);
  const isGoalReached =
    state.lineCount < GOAL_LINE_COUNT &&
    state.lineCount + clearedCount >= GOAL_LINE_COUNT;
  state.comboCount += 1;
  state.lineCount += clearedCount;
  addScore(state, points);
  emitFeedback(state, isGoalReached || clearedCount === 4 ? "bonus" : "clear");
  emitEvent(state, {
    type: "clear",
    points,
    clearedCount,
    rowIndex: rowIndexes[0],
    comboCount: state.comboCount,
    lineCount: state.lineCount,
  });
  if (isGoalReached) {
    completeLevel(state);
  }
};
