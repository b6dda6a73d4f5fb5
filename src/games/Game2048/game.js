import { INVALID_MOVE } from "boardgame.io/core";

import { DIRECTIONS, listIndexes } from "../../engine/grid";

export const GRID = { columnCount: 4, rowCount: 4 };
export const UNDO_LIMIT = 3;
export const GOAL_VALUE = 2048;

const CELLS = listIndexes(16);
const TWO_PROBABILITY = 0.9;

const POSITIONS = listIndexes(4);
const ROWS = POSITIONS.map((row) =>
  POSITIONS.map((column) => row * 4 + column)
);
const COLUMNS = POSITIONS.map((column) => ROWS.map((row) => row[column]));
const reverseLines = (lines) => lines.map((line) => [...line].reverse());

// Each line lists its cells starting from the edge that the tiles slide to.
const LINES = {
  left: ROWS,
  right: reverseLines(ROWS),
  up: COLUMNS,
  down: reverseLines(COLUMNS),
};

/** Returns the tiles of 16 row-major `values`, where 0 is an empty cell. */
export const createTiles = (values) =>
  values
    .map((value, cell) => ({ id: cell, cell, value }))
    .filter((tile) => tile.value > 0);

/**
 * Slides `tiles` in `direction`. In a merge the leading tile doubles and the
 * other is returned in `absorbedTiles`, at the same cell.
 */
export const slideTiles = (tiles, direction) => {
  const result = { tiles: [], absorbedTiles: [], points: 0, hasMoved: false };
  for (const line of LINES[direction]) {
    const lineTiles = line.flatMap((cell) =>
      tiles.filter((tile) => tile.cell === cell)
    );
    for (let position = 0; lineTiles.length > 0; position += 1) {
      const cell = line[position];
      const tile = lineTiles.shift();
      const isMerge = lineTiles[0]?.value === tile.value;
      const value = isMerge ? tile.value * 2 : tile.value;
      if (isMerge) {
        result.absorbedTiles.push({ ...lineTiles.shift(), cell });
        result.points += value;
      }
      result.tiles.push({ id: tile.id, cell, value });
      result.hasMoved ||= isMerge || tile.cell !== cell;
    }
  }
  return result;
};

export const canSlide = (tiles, direction) =>
  slideTiles(tiles, direction).hasMoved;

export const getHighestValue = (tiles) =>
  Math.max(...tiles.map((tile) => tile.value));

const spawnTile = (tiles, id, random) => {
  const emptyCells = CELLS.filter(
    (cell) => !tiles.some((tile) => tile.cell === cell)
  );
  const cell = emptyCells[random.Die(emptyCells.length) - 1];
  const value = random.Number() < TWO_PROBABILITY ? 2 : 4;
  return [...tiles, { id, cell, value }];
};

const isStuck = (tiles) =>
  tiles.length === CELLS.length &&
  !Object.keys(DIRECTIONS).some((direction) => canSlide(tiles, direction));

export const createGame = () => ({
  undoLimit: UNDO_LIMIT,
  setup: ({ random }) => ({
    tiles: spawnTile(spawnTile([], 0, random), 1, random),
    absorbedTiles: [],
    nextTileId: 2,
    score: 0,
    isFinished: false,
  }),
  moves: {
    slide: ({ G, random }, direction) => {
      const slid = slideTiles(G.tiles, direction);
      if (!slid.hasMoved) {
        return INVALID_MOVE;
      }
      return {
        tiles: spawnTile(slid.tiles, G.nextTileId, random),
        absorbedTiles: slid.absorbedTiles,
        nextTileId: G.nextTileId + 1,
        score: G.score + slid.points,
        isFinished: false,
      };
    },
    finish: ({ G }) => {
      G.isFinished = true;
    },
  },
  endIf: ({ G }) => {
    if (!G.isFinished && !isStuck(G.tiles)) {
      return undefined;
    }
    const value = getHighestValue(G.tiles);
    const resultBelowGoal = G.isFinished ? "done" : "lose";
    return {
      result: value >= GOAL_VALUE ? "win" : resultBelowGoal,
      score: G.score,
      summary: { key: "games.2048.summary", values: { value } },
      ...(G.isFinished && { resultDelayMs: 300 }),
    };
  },
});
