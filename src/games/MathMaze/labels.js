import { listOpenNeighbors, parseTile } from "./maze";
import { DIRECTIONS, getOffsetCellIndex } from "../../engine/grid";
import { formatMessage } from "../../i18n";

export const formatMazeMessage = (key, values) =>
  formatMessage(`games.mathmaze.${key}`, values);

export const formatOperator = (operator) =>
  formatMazeMessage(`operators.${operator}`);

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
    operator: formatMazeMessage(`operatorNames.${operator}`),
    operand,
  });
};

const listHedgeDirections = (maze, cell) =>
  Object.keys(DIRECTIONS).filter((direction) => {
    const neighbor = getOffsetCellIndex(maze, cell, DIRECTIONS[direction]);
    return neighbor !== -1 && !listOpenNeighbors(maze, cell).includes(neighbor);
  });

/** Returns what a screen reader says about `cell`; `status` and `mark` are optional. */
export const formatCellDetails = (maze, cell, status, mark) => {
  const keys = [
    ...listHedgeDirections(maze, cell).map((name) => `hedges.${name}`),
    status,
    mark && `marks.${mark}`,
  ];
  return [
    formatContent(maze, cell),
    ...keys.filter(Boolean).map((key) => formatMazeMessage(`cells.${key}`)),
  ].join(formatMazeMessage("cells.separator"));
};
