import { formatMessage } from "../../i18n";

import { countEmptyCells, hasConflict } from "./constraints";
import { listValues } from "./masks";
import { TUTORIAL_STEP_COUNT } from "./useNumberPuzzle";

const describeHint = (gameId, hint, values) => {
  const { technique, units, valueMask, usesEliminations, targetCell } = hint;
  const [value = values[targetCell], second, third] = listValues(valueMask);
  const [unit] = units;
  const suffix = hint.placement && usesEliminations ? "AfterElimination" : "";
  return formatMessage(`games.${gameId}.hints.${technique}${suffix}`, {
    value,
    second,
    third,
    unit: unit && formatMessage(`puzzles.units.${unit.kind}`),
  });
};

/** Describes the conflict at `selectedCell`, or else the first one; null if there is none. */
const describeConflict = (gameId, puzzle, values, selectedCell) => {
  const cell = [selectedCell ?? 0, ...puzzle.cells].find((index) =>
    hasConflict(puzzle, values, index)
  );
  if (cell === undefined) {
    return null;
  }
  const value = values[cell];
  const unit = puzzle.cellUnits[cell].find(({ cells }) =>
    cells.some((index) => index !== cell && values[index] === value)
  );
  return unit
    ? formatMessage("puzzles.repeatedValue", {
        value,
        unit: formatMessage(`puzzles.units.${unit.kind}`),
      })
    : formatMessage(`games.${gameId}.touchingValues`, { value });
};

/** Returns the props of CoachMessage for `play`, a result of `useNumberPuzzle`. */
export const getCoachProps = ({ gameId, getIdleMessage }, puzzle, play) => {
  const { G, hint, selectedCell, tutorialStep } = play;
  if (play.isSolved) {
    const message = formatMessage(`games.${gameId}.solved`);
    return { message, expression: "cheering" };
  }
  if (hint) {
    const isPrompt =
      !play.isHintRequested &&
      hint.placement &&
      selectedCell !== hint.targetCell;
    const message = isPrompt
      ? formatMessage(`games.${gameId}.tutorial.${tutorialStep}`)
      : describeHint(gameId, hint, G.values);
    return { message, expression: "curious", isHighlighted: true };
  }
  const conflict = describeConflict(gameId, puzzle, G.values, selectedCell);
  if (conflict) {
    return { message: conflict, expression: "surprised" };
  }
  if (play.lockedValue !== null) {
    const key = play.isNotesMode ? "lockedNotePrompt" : "lockedValuePrompt";
    return {
      message: formatMessage(`puzzles.${key}`, { value: play.lockedValue }),
    };
  }
  if (play.isNotesMode) {
    return { message: formatMessage("puzzles.notesPrompt") };
  }
  if (tutorialStep === TUTORIAL_STEP_COUNT) {
    const message = formatMessage("puzzles.tutorialDone");
    return { message, expression: "cheering" };
  }
  if (selectedCell === null) {
    return { message: formatMessage(`games.${gameId}.prompt`) };
  }
  const emptyCount = countEmptyCells(G.values);
  return { message: getIdleMessage(puzzle, selectedCell, emptyCount) };
};
