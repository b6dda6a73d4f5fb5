export const SHAPES = ["rock", "paper", "scissors"];

/** Returns the shape that beats `shape`. */
export const getCounterShape = (shape) =>
  SHAPES[(SHAPES.indexOf(shape) + 1) % SHAPES.length];

/** Returns the number of the player who wins with `picks`: 1, 2, or 0 for a draw. */
export const getWinnerNumber = ([firstPick, secondPick]) => {
  if (firstPick === secondPick) {
    return 0;
  }
  return firstPick === getCounterShape(secondPick) ? 1 : 2;
};
