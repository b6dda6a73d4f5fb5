import { COVERED, FLAGGED, getFlagSurplus, OPEN } from "./minefield";
import { findHint } from "./solver";

// Advice is `{ key, values, expression }`: a message and the face that says it.

const LESSON_LEVEL = 1;
const LAST_LESSON_MOVE = 3;

/** Returns the hint that level 1 gives free during its first moves, or null. */
export const findLessonHint = (board, level) =>
  level === LESSON_LEVEL &&
  board.values !== null &&
  board.moveCount <= LAST_LESSON_MOVE
    ? findHint(board)
    : null;

/** Returns `hint` without the solved `cell`, or null once it no longer applies. */
export const advanceHint = (hint, previousBoard, board, cell) => {
  const targetCells = [...hint.safeCells, ...hint.mineCells];
  const isPending = (target) =>
    board.statuses[target] === previousBoard.statuses[target];
  const expectedStatus = hint.mineCells.length > 0 ? FLAGGED : OPEN;
  const isFollowed =
    targetCells.includes(cell) && board.statuses[cell] === expectedStatus;
  return isFollowed && targetCells.some(isPending)
    ? {
        ...hint,
        safeCells: hint.safeCells.filter(isPending),
        mineCells: hint.mineCells.filter(isPending),
      }
    : null;
};

/** Returns the mark of each cell that `hint` involves, keyed by cell. */
export const getHintMarks = ({ kind, clueCells, safeCells, mineCells }) =>
  Object.fromEntries([
    ...clueCells.map((cell) => [cell, "clue"]),
    ...safeCells.map((cell) => [cell, kind === "wrongFlag" ? kind : "safe"]),
    ...mineCells.map((cell) => [cell, "mine"]),
  ]);

export const getHintAdvice = (board, hint) => {
  const value = board.values[hint.clueCells[0]];
  return {
    key: `games.minesweeper.hints.${value === 0 ? "emptySafe" : hint.kind}`,
    values: { value, count: hint.safeCells.length + hint.mineCells.length },
    expression: "curious",
  };
};

/**
 * Explains why a dig at `cell` was refused, or returns null if that is obvious.
 * A covered cell is refused only while a hint marks it as a mine.
 */
export const getRefusalAdvice = (board, cell) => {
  const expression = "surprised";
  if (board.statuses[cell] === FLAGGED) {
    return { key: "games.minesweeper.refusals.flagged", expression };
  }
  if (board.statuses[cell] === COVERED) {
    return { key: "games.minesweeper.refusals.markedMine", expression };
  }
  const value = board.values[cell];
  const surplus = getFlagSurplus(board, cell);
  if (value === 0 || surplus === 0) {
    return null;
  }
  return {
    key:
      surplus > 0
        ? "games.minesweeper.refusals.tooManyFlags"
        : "games.minesweeper.refusals.tooFewFlags",
    values: { value, count: -surplus },
    expression,
  };
};

export const getPromptAdvice = (board, { level, tool, result }) => {
  if (result) {
    const expression = result === "win" ? "cheering" : "dizzy";
    return { key: `games.minesweeper.prompts.${result}`, expression };
  }
  if (tool === "flag") {
    return { key: "games.minesweeper.prompts.flag" };
  }
  if (board.values === null) {
    return { key: "games.minesweeper.prompts.start" };
  }
  return {
    key:
      level === LESSON_LEVEL
        ? "games.minesweeper.prompts.chord"
        : "games.minesweeper.prompts.dig",
  };
};
