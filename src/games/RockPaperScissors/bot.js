import { getCounterShape, SHAPES } from "./rules";

// `contextLength` is the longest sequence of picks that the bot matches against
// the history. With 0 it knows only the player's most frequent shape.
const STRATEGIES = {
  easy: { contextLength: 0, predictionProbability: 0 },
  medium: { contextLength: 0, predictionProbability: 0.6 },
  hard: { contextLength: 3, predictionProbability: 0.85 },
};

/** Lists each pick that followed an earlier occurrence of the last `contextLength` picks. */
const listSuccessors = (history, contextLength) => {
  const context = history.slice(history.length - contextLength);
  return history.filter(
    (_, index) =>
      index >= contextLength &&
      context.every(
        (shape, offset) => history[index - contextLength + offset] === shape
      )
  );
};

/** Lists the most likely next picks, from the longest context that has a match. */
const predictShapes = (history, contextLength) => {
  const successors = listSuccessors(history, contextLength);
  if (successors.length === 0 && contextLength > 0) {
    return predictShapes(history, contextLength - 1);
  }
  const counts = SHAPES.map(
    (shape) => successors.filter((successor) => successor === shape).length
  );
  return SHAPES.filter((_, index) => counts[index] === Math.max(...counts));
};

/** Selects the computer's shape from `history`, the player's picks in earlier rounds. */
export const selectShape = ({ history, difficulty, getRandomNumber }) => {
  const { contextLength, predictionProbability } = STRATEGIES[difficulty];
  const candidates =
    getRandomNumber() < predictionProbability
      ? predictShapes(history, contextLength).map(getCounterShape)
      : SHAPES;
  return candidates[Math.floor(getRandomNumber() * candidates.length)];
};
