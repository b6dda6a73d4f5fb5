"worklet";

// Real-time rules report to React by appending to `state.events`.

/** Returns the fields that every real-time state starts with. */
export const createBaseState = (options) => ({
  randomState: options.seed,
  score: 0,
  isOver: false,
  events: [],
});

export const emitEvent = (state, event) => {
  state.events.push(event);
};

export const emitFeedback = (state, name) => {
  emitEvent(state, { type: "feedback", name });
};

export const setScore = (state, score) => {
  state.score = score;
  emitEvent(state, { type: "score", score });
};

export const addScore = (state, points) => {
  setScore(state, state.score + points);
};

export const completeLevel = (state) => {
  emitEvent(state, { type: "levelComplete" });
};

/** `outcome` is `{ result }` and the optional fields of a playfield's `onEnd`. */
export const endGame = (state, outcome) => {
  state.isOver = true;
  emitEvent(state, {
    type: "end",
    outcome: { score: state.score, ...outcome },
  });
};
