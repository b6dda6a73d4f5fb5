import { canHit, HOLE_INDEXES } from "../../../src/games/WhackAMole/game";

export const createTap = (holeIndex) => ({ holeIndex, x: 0, y: 0 });

/** Taps each mole that has been fully up for `reactionSteps`, and never the friend. */
export const listAccurateTaps = (state, reactionSteps) =>
  HOLE_INDEXES.filter((holeIndex) => {
    const hole = state.holes[holeIndex];
    return (
      canHit(hole) &&
      hole.kind !== "friend" &&
      hole.phase === "up" &&
      hole.phaseStep >= reactionSteps
    );
  }).map(createTap);
