"worklet";

import { emitEvent } from "../../engine/events";

import { isMultiball, isMultiballLit, MAX_MULTIPLIER } from "./scoring";

const selectMessageName = (state) => {
  if (state.isOver) {
    return "gameOver";
  }
  if (state.noticeStepsLeft > 0) {
    return state.noticeName;
  }
  if (!state.hasEnteredTable) {
    return "launch";
  }
  if (state.score === 0) {
    return "flip";
  }
  if (isMultiball(state)) {
    return "aimJackpot";
  }
  if (isMultiballLit(state)) {
    return "aimBlackHole";
  }
  const isOneLaneLeft = state.litLanes.filter((isLit) => !isLit).length === 1;
  return isOneLaneLeft && state.multiplier < MAX_MULTIPLIER
    ? "aimLanes"
    : "aimTargets";
};

/** Sends what the display shows to React whenever it changes. */
export const updateStatus = (state) => {
  const messageName = selectMessageName(state);
  const { status, ballNumber, multiplier } = state;
  if (
    messageName !== status.messageName ||
    ballNumber !== status.ballNumber ||
    multiplier !== status.multiplier
  ) {
    state.status = { messageName, ballNumber, multiplier };
    emitEvent(state, { type: "status", status: state.status });
  }
};
