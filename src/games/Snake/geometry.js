"worklet";

import { getCellCenter } from "../../engine/cellGeometry";

import { getMoveSteps, GRID } from "./game";

// Positions are in cells, and glide from the previous move to the latest one.
// A body offset is a fractional index into `state.body`.

export const BODY_RADIUS = 0.34;

const BULGE_SCALE = 1.38;
const TIP_RADIUS = 0.04;
const TAPER_LENGTH = 1.6;

const getHeadOffset = (state) =>
  Math.max(0, 1 - (state.stepsSinceMove + 1) / getMoveSteps(state.fruitCount));

const getTipOffset = (state) => {
  const isGrowing = state.previousTailCell === state.body.at(-1);
  return state.body.length - 1 + (isGrowing ? 0 : getHeadOffset(state));
};

const getBodyPosition = ({ body, previousTailCell }, offset) => {
  const index = Math.floor(offset);
  const from = getCellCenter(GRID, body[index] ?? previousTailCell);
  const to = getCellCenter(GRID, body[index + 1] ?? previousTailCell);
  return {
    x: from.x + (to.x - from.x) * (offset - index),
    y: from.y + (to.y - from.y) * (offset - index),
  };
};

export const getHeadPosition = (state) =>
  getBodyPosition(state, getHeadOffset(state));

const formatPoint = ({ x, y }, scale) =>
  `${(x * scale).toFixed(1)} ${(y * scale).toFixed(1)}`;

/** Returns the centre line from the head to the start of the tail, at `scale` points a cell. */
export const getBodyPath = (state, scale) => {
  const { body } = state;
  const endOffset = getTipOffset(state) - TAPER_LENGTH;
  let path = `M${formatPoint(getHeadPosition(state), scale)}`;
  for (let index = 1; index < endOffset; index += 1) {
    const isCorner = body[index] * 2 !== body[index - 1] + body[index + 1];
    if (isCorner) {
      path += `L${formatPoint(getCellCenter(GRID, body[index]), scale)}`;
    }
  }
  return `${path}L${formatPoint(getBodyPosition(state, endOffset), scale)}`;
};

const getBodyCircle = (state, offset, radiusScale) => {
  const taper = Math.max(0, 1 - (getTipOffset(state) - offset) / TAPER_LENGTH);
  const radius = BODY_RADIUS - (BODY_RADIUS - TIP_RADIUS) * taper ** 1.5;
  return { ...getBodyPosition(state, offset), radius: radius * radiusScale };
};

/** Formats the contour round two circles. All contours wind alike, so their overlaps stay filled. */
const formatCapsule = (from, to, scale) => {
  const angle = Math.atan2(to.y - from.y, to.x - from.x);
  const formatCap = ({ x, y, radius }, side) => {
    const offsetX = Math.sin(angle) * radius * side;
    const offsetY = -Math.cos(angle) * radius * side;
    const start = formatPoint({ x: x + offsetX, y: y + offsetY }, scale);
    const end = formatPoint({ x: x - offsetX, y: y - offsetY }, scale);
    return `${start}A${formatPoint({ x: radius, y: radius }, scale)} 0 0 1 ${end}`;
  };
  return `M${formatCap(from, -1)}L${formatCap(to, 1)}z`;
};

/** Returns the filled contours of the tapering tail and of each bulge behind the head. */
export const getContourPath = (state, scale) => {
  const tipOffset = getTipOffset(state);
  let path = "";
  for (let offset = tipOffset - TAPER_LENGTH; offset < tipOffset;) {
    const nextOffset = Math.min(tipOffset, Math.floor(offset * 2 + 1) / 2);
    path += formatCapsule(
      getBodyCircle(state, offset, 1),
      getBodyCircle(state, nextOffset, 1),
      scale
    );
    offset = nextOffset;
  }
  for (const cell of state.bulgeCells) {
    const index = state.body.indexOf(cell);
    if (index > 0) {
      const circle = getBodyCircle(state, index, BULGE_SCALE);
      path += formatCapsule(circle, circle, scale);
    }
  }
  return path;
};

/** Returns whether a fruit is within two cells of the head. */
export const isNearFruit = (state) => {
  const head = getHeadPosition(state);
  return [state.fruitCell, state.bonusCell].some((cell) => {
    const fruit = getCellCenter(GRID, cell);
    return cell !== -1 && Math.hypot(fruit.x - head.x, fruit.y - head.y) < 2;
  });
};
