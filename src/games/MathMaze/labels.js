import { DIRECTIONS, getOffsetCellIndex } from "../../engine/grid";
import { formatMessage } from "../../i18n";

import { hasWall, parseTile } from "./maze";

export const formatMazeMessage = (key, values) =>
  formatMessage(`games.mathmaze.${key}`, values);

// Texts without placeholders are read once, since every tile needs several.
const OPERATORS = formatMazeMessage("operators");
const OPERATOR_NAMES = formatMazeMessage("operatorNames");
const CELL_TEXTS = formatMazeMessage("cells");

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
    return formatMazeMessage(key, { startTotal, target });
  }
  const { operator, operand } = parseTile(maze.tiles[cell]);
  return formatMazeMessage("cells.tile", {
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
