/** Runs `stepCount` steps of `rules`; `input.commands` reach only the first. */
export const runSteps = (rules, state, stepCount, input = {}) => {
  for (let step = 0; step < stepCount; step += 1) {
    const commands = step === 0 ? (input.commands ?? []) : [];
    rules.advanceState(state, { ...input, commands });
  }
  return state;
};

/** Returns the outcome that `state` has reported, or undefined while it runs. */
export const findOutcome = (state) =>
  state.events.find((event) => event.type === "end")?.outcome;
