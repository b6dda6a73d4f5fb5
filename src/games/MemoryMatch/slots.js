import { listIndexes } from "../../engine/grid";

// The limits of a slot's width divided by its height.
const MIN_ASPECT_RATIO = 0.7;
const MAX_ASPECT_RATIO = 0.96;
const PADDING_RATIO = 0.045;

/** Returns the width divided by the height of a board of the widest slots. */
export const getBoardAspectRatio = (rowLengths) =>
  (Math.max(...rowLengths) * MAX_ASPECT_RATIO) / rowLengths.length;

/**
 * Centres rows of `rowLengths` cards in a board of `boardWidth` by `boardHeight`.
 * Returns each card's one-based `row` and `column`, and its `box`: the touch
 * target, which has `padding` around the card.
 */
export const listSlots = (rowLengths, boardWidth, boardHeight) => {
  const maxWidth = boardWidth / Math.max(...rowLengths);
  const maxHeight = boardHeight / rowLengths.length;
  const width = Math.floor(Math.min(maxWidth, maxHeight * MAX_ASPECT_RATIO));
  const height = Math.floor(Math.min(maxHeight, width / MIN_ASPECT_RATIO));
  const padding = Math.round(width * PADDING_RATIO);
  const marginTop = (boardHeight - height * rowLengths.length) / 2;
  return rowLengths.flatMap((cardCount, rowIndex) =>
    listIndexes(cardCount).map((columnIndex) => ({
      row: rowIndex + 1,
      column: columnIndex + 1,
      box: {
        left: (boardWidth - width * cardCount) / 2 + width * columnIndex,
        top: marginTop + height * rowIndex,
        width,
        height,
        padding,
      },
    }))
  );
};
