"worklet";

// Turns one finger's path into commands. A sample is `{ x, y, timeMs, pieceId }`,
// in points. A swipe acts only on the piece that was in play at its first sample.

// More than the sideways drift of a thumb that swipes down.
const MIN_COLUMN_DISTANCE = 26;
const MAX_TAP_DISTANCE = 12;
const MIN_HOLD_DISTANCE = 60;
const MIN_FLICK_DISTANCE = 44;
const MIN_FLICK_POINTS_PER_MS = 0.5;

export const createSwipe = (sample) => ({
  start: sample,
  // The point from which the distance to the next row or column is measured.
  anchor: { x: sample.x, y: sample.y },
  // The sample since which the finger has moved down at flick speed.
  flickStart: sample,
  isTap: true,
});

/** Mutates `swipe` and returns the commands that `sample` causes. */
export const moveSwipe = (swipe, sample, cellSize) => {
  const { start, anchor, flickStart } = swipe;
  if (sample.pieceId !== start.pieceId) {
    return [];
  }
  if (Math.hypot(sample.x - start.x, sample.y - start.y) > MAX_TAP_DISTANCE) {
    swipe.isTap = false;
  }
  const flickMs = sample.timeMs - flickStart.timeMs;
  if (sample.y - flickStart.y < flickMs * MIN_FLICK_POINTS_PER_MS) {
    swipe.flickStart = sample;
  }

  // A step along one axis discards the drift along the other.
  const deltaX = sample.x - anchor.x;
  const deltaY = sample.y - anchor.y;
  if (Math.abs(deltaX) > Math.abs(deltaY)) {
    const columnDistance = Math.max(cellSize, MIN_COLUMN_DISTANCE);
    const offset = Math.trunc(deltaX / columnDistance);
    if (offset !== 0) {
      swipe.anchor = { x: anchor.x + offset * columnDistance, y: sample.y };
      swipe.flickStart = sample;
    }
    return Array(Math.abs(offset)).fill(offset < 0 ? "left" : "right");
  }
  if (deltaY <= -MIN_HOLD_DISTANCE) {
    swipe.anchor = { x: sample.x, y: sample.y };
    return ["hold"];
  }
  const rowCount = Math.max(0, Math.floor(deltaY / cellSize));
  if (rowCount > 0) {
    swipe.anchor = { x: sample.x, y: anchor.y + rowCount * cellSize };
  }
  return Array(rowCount).fill("down");
};

/** Returns the commands that lifting the finger at `sample` causes. */
export const endSwipe = (swipe, sample, cellSize) => {
  if (sample.pieceId !== swipe.start.pieceId) {
    return [];
  }
  const commands = moveSwipe(swipe, sample, cellSize);
  if (swipe.isTap) {
    return ["rotate"];
  }
  const isFlick = sample.y - swipe.flickStart.y >= MIN_FLICK_DISTANCE;
  return isFlick ? ["drop"] : commands;
};
