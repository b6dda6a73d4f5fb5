import { DIRECTIONS, getOffsetCellIndex } from "../../engine/grid";
import { createScopedFormatter } from "../../i18n";

import { hasWall, parseTile } from "./maze";

export const formatGameMessage = createScopedFormatter("games.mathmaze");

// Texts without placeholders are read once, since every tile needs several.
const OPERATORS = formatGameMessage("operators");
const OPERATOR_NAMES = formatGameMessage("operatorNames");
const CELL_TEXTS = formatGameMessage("cells");

export const formatOperator = (operator) => OPERATORS[operator];

export const formatTile = (tile) => {
  const { operator, operand } = parseTile(tile);
  return formatOperator(operator) + operand;
};

export const formatTotal = (total) =>
  total < 0 ? formatOperator("-") + -total : String(total);

const formatContent = (maze, cell) => {
  if (maze.tiles[cell] === "") {
    const { startTotal, target } = maze;
    const key = cell === maze.startCell ? "cells.start" : "cells.exit";
    return formatGameMessage(key, { startTotal, target });
  }
  const { operator, operand } = parseTile(maze.tiles[cell]);
  return formatGameMessage("cells.tile", {
    operator: OPERATOR_NAMES[operator],
    operand,
  });
};

const listHedgeDirections = (maze, cell) =>
  Object.keys(DIRECTIONS).filter((direction) => {
    const neighbor = getOffsetCellIndex(maze, cell, DIRECTIONS[direction]);
    return hasWall(maze, cell, neighbor);
  });

/** Returns what a screen reader says about `cell`; `status` and `mark` are optional. */
export const formatCellDetails = (maze, cell, status, mark) =>
  [
    formatContent(maze, cell),
    ...listHedgeDirections(maze, cell).map((name) => CELL_TEXTS.hedges[name]),
    CELL_TEXTS[status],
    CELL_TEXTS.marks[mark],
  ]
    .filter(Boolean)
    .join(CELL_TEXTS.separator);
