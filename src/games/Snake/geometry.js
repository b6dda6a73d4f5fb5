"worklet";

import { getMoveSteps, GRID } from "./game";
import { DIRECTIONS, getColumn, getRow } from "../../engine/grid";

// Positions are in cells, and glide from the previous move to the latest one.

export const getCellCenter = (cell) => ({
  x: getColumn(GRID, cell) + 0.5,
  y: getRow(GRID, cell) + 0.5,
});

const getMoveProgress = (state) =>
  Math.min(1, (state.stepsSinceMove + 1) / getMoveSteps(state.fruitCount));

const interpolateCells = (fromCell, toCell, progress) => {
  const from = getCellCenter(fromCell);
  const to = getCellCenter(toCell);
  return {
    x: from.x + (to.x - from.x) * progress,
    y: from.y + (to.y - from.y) * progress,
  };
};

export const getHeadPosition = (state) =>
  interpolateCells(state.body[1], state.body[0], getMoveProgress(state));

const getAngle = (vector) => Math.atan2(vector.y, vector.x);

/** Returns the head's heading in radians, easing round a corner. */
export const getHeadAngle = (state) => {
  const neck = getCellCenter(state.body[1]);
  const shoulder = getCellCenter(state.body[2]);
  const heading = DIRECTIONS[state.direction];
  const previousWeight = Math.max(0, 1 - 2 * getMoveProgress(state));
  return getAngle({
    x:
      heading.x * (1 - previousWeight) + (neck.x - shoulder.x) * previousWeight,
    y:
      heading.y * (1 - previousWeight) + (neck.y - shoulder.y) * previousWeight,
  });
};

const formatPoint = ({ x, y }, scale) =>
  `${(x * scale).toFixed(1)} ${(y * scale).toFixed(1)}`;

/** Returns the SVG path from the head to the tail, at `scale` points a cell. */
export const getBodyPath = (state, scale) => {
  const { body, previousTailCell } = state;
  let path = `M${formatPoint(getHeadPosition(state), scale)}`;
  for (let index = 1; index < body.length; index += 1) {
    const isCorner =
      index === body.length - 1 ||
      body[index] * 2 !== body[index - 1] + body[index + 1];
    if (isCorner) {
      path += `L${formatPoint(getCellCenter(body[index]), scale)}`;
    }
  }
  const tail = interpolateCells(
    previousTailCell,
    body.at(-1),
    getMoveProgress(state)
  );
  return `${path}L${formatPoint(tail, scale)}`;
};

/** Returns an SVG path with a dot at each bulge that the head has passed. */
export const getBulgePath = (state, scale) =>
  state.bulgeCells
    .filter((cell) => cell !== state.body[0])
    .reduce(
      (path, cell) => `${path}M${formatPoint(getCellCenter(cell), scale)}h0.1`,
      "M0 0"
    );

/** Returns whether a fruit is within two cells of the head. */
export const isNearFruit = (state) => {
  const head = getHeadPosition(state);
  return [state.fruitCell, state.bonusCell].some((cell) => {
    const fruit = getCellCenter(cell);
    return cell !== -1 && Math.hypot(fruit.x - head.x, fruit.y - head.y) < 2;
  });
};
