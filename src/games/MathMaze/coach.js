import LEVELS from "./levels.json";
import { getTotal, parseTile } from "./maze";

// Advice is `{ key, values, expression }`: a message and the face that says it.

const LESSON_LEVEL = 1;
const LESSON_KEYS = [
  "games.mathmaze.lessons.start",
  "games.mathmaze.lessons.firstStep",
  "games.mathmaze.lessons.undo",
];

const findIntroducedOperator = (level) =>
  ["-", "*", "/"].find(
    (operator) =>
      LEVELS.findIndex(({ tiles }) =>
        tiles.some((tile) => tile[0] === operator)
      ) ===
      level - 1
  );

const getPromptKey = (path, level) => {
  if (level === LESSON_LEVEL && path.length <= LESSON_KEYS.length) {
    return LESSON_KEYS[path.length - 1];
  }
  if (path.length > 1) {
    return "games.mathmaze.prompts.walk";
  }
  const operator = findIntroducedOperator(level);
  return operator
    ? `games.mathmaze.newOperators.${operator}`
    : "games.mathmaze.prompts.start";
};

/** Returns what the mascot says about `path`, the latest `block` and the shown `hint`. */
export const getAdvice = ({ maze, path }, { level, block, hint }) => {
  const { target } = maze;
  const total = getTotal(maze, path);
  const values = { total, target };
  const isAtExit = path.at(-1) === maze.exitCell;
  if (isAtExit && total === target) {
    return {
      key: "games.mathmaze.prompts.win",
      values,
      expression: "cheering",
    };
  }
  if (block && !isAtExit) {
    const { operand } = parseTile(maze.tiles[block.cell]);
    return {
      key: `games.mathmaze.blocks.${block.reason}`,
      values: { total, operand },
      expression: "surprised",
    };
  }
  if (hint) {
    return {
      key: `games.mathmaze.hints.${hint.kind}`,
      values: { total: hint.total, target },
      expression: "curious",
    };
  }
  if (isAtExit) {
    return {
      key:
        total > target
          ? "games.mathmaze.prompts.tooHigh"
          : "games.mathmaze.prompts.tooLow",
      values: { total, difference: Math.abs(total - target) },
      expression: "sad",
    };
  }
  return { key: getPromptKey(path, level), values, expression: "happy" };
};

/** Returns whether `hint` still applies: the player is part of the way through it. */
export const isHintPending = (hint, path) =>
  hint.kind === "wrongTurn"
    ? path[path.indexOf(hint.returnCell) + 1] === hint.cells[0]
    : hint.cells.slice(0, -1).includes(path.at(-1));

/** Returns the mark of each cell that `hint` or `block` involves, keyed by cell. */
export const getMarks = (path, { block, hint }) => {
  const marks = {};
  if (hint?.kind === "wrongTurn") {
    marks[hint.returnCell] = "next";
    marks[hint.cells[0]] = "wrong";
  } else if (hint) {
    for (const cell of hint.cells.filter((next) => !path.includes(next))) {
      marks[cell] = "next";
    }
  }
  if (block?.reason === "division") {
    marks[block.cell] = "wrong";
  }
  return marks;
};
