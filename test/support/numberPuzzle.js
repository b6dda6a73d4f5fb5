import { createGameClient } from "../../src/engine/gameClient";
import { createPuzzleGame } from "../../src/engine/numberPuzzle/game";
import { findHint } from "../../src/engine/numberPuzzle/hints";

export const createPuzzleClient = (puzzle) =>
  createGameClient(createPuzzleGame(puzzle), 1);

/** Solves `puzzle` by following hints, and returns each `{ G, hint }` on the way. */
export const followHints = (puzzle) => {
  const { setup, moves } = createPuzzleGame(puzzle);
  const G = setup();
  const positions = [];
  while (G.values.includes(0)) {
    const hint = findHint(puzzle, G);
    positions.push({ G: JSON.parse(JSON.stringify(G)), hint });
    if (hint.placement) {
      moves.placeValue({ G }, hint.placement.cell, hint.placement.value);
    } else {
      moves.eliminateCandidates({ G }, hint.elimination);
    }
  }
  return positions;
};

/** True if `hint` places the solution's value, or removes only other values. */
export const isHintSound = ({ solution }, { placement, elimination }) =>
  placement
    ? solution[placement.cell] === placement.value
    : elimination.cells.every(
        (cell) => (elimination.mask & (1 << (solution[cell] - 1))) === 0
      );
