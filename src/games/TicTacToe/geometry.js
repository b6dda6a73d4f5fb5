import { GRID } from "./rules";
import { getColumn, getRow } from "../../engine/grid";

const GAP_RATIO = 0.036;

export const getCellSize = (boardWidth) =>
  (boardWidth * (1 - 4 * GAP_RATIO)) / 3;

export const getCellCenter = (cell, boardWidth) => {
  const pitch = getCellSize(boardWidth) + boardWidth * GAP_RATIO;
  return {
    left: boardWidth / 2 + (getColumn(GRID, cell) - 1) * pitch,
    top: boardWidth / 2 + (getRow(GRID, cell) - 1) * pitch,
  };
};
