import {
  COLUMN_COUNT,
  EMPTY_CELL,
  EMPTY_ROW,
  getLandedPiece,
  listFullRowIndexes,
  mergePiece,
  removeRows,
  rotatePiece,
  ROW_COUNT,
  translatePiece,
} from "../../../src/games/FallingBlocks/well";

/** Returns the rows of a well that has `bottomRows` at its bottom. */
export const createRows = (bottomRows) => [
  ...Array(ROW_COUNT - bottomRows.length).fill(EMPTY_ROW),
  ...bottomRows,
];

/** Lower is better: the sum of column heights, covered gaps and height differences. */
const getCost = (rows) => {
  let cost = 0;
  let previousHeight = null;
  for (let x = 0; x < COLUMN_COUNT; x += 1) {
    const top = rows.findIndex((row) => row[x] !== EMPTY_CELL);
    const column = top === -1 ? [] : rows.slice(top);
    const gapCount = column.filter((row) => row[x] === EMPTY_CELL).length;
    const step = Math.abs(column.length - (previousHeight ?? column.length));
    cost += column.length + 4 * gapCount + 0.4 * step;
    previousHeight = column.length;
  }
  return cost;
};

/** Returns the commands that drop the piece where it leaves the lowest cost. */
export const selectCommands = ({ rows, piece }) => {
  let best = { cost: Infinity, commands: [] };
  const turns = [];
  let turnedPiece = piece;
  while (turnedPiece && turns.length < 4) {
    for (const [command, offsetX] of Object.entries({ left: -1, right: 1 })) {
      const commands = [...turns];
      let movedPiece = turnedPiece;
      while (movedPiece) {
        const merged = mergePiece(rows, getLandedPiece(rows, movedPiece));
        const cost = getCost(removeRows(merged, listFullRowIndexes(merged)));
        if (cost < best.cost) {
          best = { cost, commands: [...commands, "drop"] };
        }
        commands.push(command);
        movedPiece = translatePiece(rows, movedPiece, offsetX, 0);
      }
    }
    turns.push("rotate");
    turnedPiece = rotatePiece(rows, turnedPiece);
  }
  return best.commands;
};
