import { INVALID_MOVE } from "boardgame.io/core";

import { selectSymmetryMapping, transformCells } from "../../engine/symmetry";

import LEVELS from "./levels.json";
import { getSharedLength, isValidPath, isWinningPath } from "./maze";

const RESULT_DELAY_MS = 1800;

/** Returns the maze of `level`, rotated or reflected as `seed` selects. */
export const createMaze = ({ level, seed }) => {
  const { difficulty, ...maze } = LEVELS[level - 1];
  const mapping = selectSymmetryMapping(maze, seed);
  return {
    ...maze,
    startCell: mapping[maze.startCell],
    exitCell: mapping[maze.exitCell],
    tiles: transformCells(maze.tiles, mapping),
    walls: maze.walls.map((wall) => wall.map((cell) => mapping[cell])),
  };
};

export const createGame = (options) => ({
  // The path is its own history.
  undoLimit: 0,
  setup: () => {
    const maze = createMaze(options);
    return { maze, path: [maze.startCell] };
  },
  moves: {
    setPath: ({ G }, path) => {
      if (!isValidPath(G.maze, path, getSharedLength(G.path, path))) {
        return INVALID_MOVE;
      }
      G.path = path;
    },
  },
  endIf: ({ G: { maze, path } }) =>
    isWinningPath(maze, path)
      ? {
          result: "win",
          summary: {
            key: "games.mathmaze.summary",
            values: { target: maze.target, stepCount: path.length - 1 },
          },
          resultDelayMs: RESULT_DELAY_MS,
        }
      : undefined,
});
