import { createGenerator } from "../../../src/engine/random";
import {
  advanceComputer,
  createComputer,
  startReaction,
} from "../../../src/games/Pong/computer";

/** Profiles in the format of `OPPONENTS`. They are estimates, not measurements of people. */
export const PLAYER_PROFILES = {
  novice: { reactionMs: 400, maxSpeed: 110, errorSeconds: 0.22, aimOffset: 0 },
  average: { reactionMs: 300, maxSpeed: 180, errorSeconds: 0.13, aimOffset: 4 },
  expert: { reactionMs: 220, maxSpeed: 300, errorSeconds: 0.05, aimOffset: 8 },
};

/** Returns `getInput(state)`, which plays the bottom paddle for one step with `profile`. */
export const createSimulatedPlayer = (profile, seed) => {
  const generator = createGenerator(~seed);
  const player = createComputer();
  let wasApproaching = false;
  return ({ ball, paddles }) => {
    const isApproaching = ball?.velocityY > 0;
    if (isApproaching && !wasApproaching) {
      startReaction(player, profile, generator);
    }
    wasApproaching = isApproaching;
    return {
      bottomTargetX: advanceComputer(player, profile, paddles[0], ball),
    };
  };
};
