"worklet";

// The well is an array of row strings, top first. Each character is EMPTY_CELL
// or a piece type. A piece is `{ type, rotation, x, y }`, where x and y locate
// the top left corner of the square that it rotates in.

export const COLUMN_COUNT = 10;
export const ROW_COUNT = 18;
export const EMPTY_CELL = ".";
export const EMPTY_ROW = EMPTY_CELL.repeat(COLUMN_COUNT);

const SHAPES = {
  I: ["....", "####", "....", "...."],
  O: ["##", "##"],
  T: [".#.", "###", "..."],
  S: [".##", "##.", "..."],
  Z: ["##.", ".##", "..."],
  J: ["#..", "###", "..."],
  L: ["..#", "###", "..."],
};
export const PIECE_TYPES = Object.keys(SHAPES);

// The offsets that a rotation tries, in order: in position, sideways, down, up.
const KICKS = [
  { x: 0, y: 0 },
  { x: -1, y: 0 },
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: -1, y: 1 },
  { x: 1, y: 1 },
  { x: 0, y: -1 },
];
const LONG_PIECE_KICKS = KICKS.concat([
  { x: -2, y: 0 },
  { x: 2, y: 0 },
  { x: 0, y: -2 },
]);

export const getBoxSize = (type) => SHAPES[type].length;

/** Lists `{ x, y, type }` for each character of `rows` that is not empty. */
export const listFilledCells = (rows) =>
  rows.flatMap((row, y) =>
    row
      .split("")
      .map((type, x) => ({ x, y, type }))
      .filter(({ type }) => type !== EMPTY_CELL)
  );

const listRotations = (type) => {
  const rotations = [listFilledCells(SHAPES[type])];
  while (rotations.length < 4) {
    rotations.push(
      rotations
        .at(-1)
        .map(({ x, y }) => ({ x: getBoxSize(type) - 1 - y, y: x }))
    );
  }
  return rotations;
};

const ROTATIONS = Object.fromEntries(
  PIECE_TYPES.map((type) => [type, listRotations(type)])
);

export const listPieceCells = ({ type, rotation, x, y }) =>
  ROTATIONS[type][rotation].map((cell) => ({
    x: x + cell.x,
    y: y + cell.y,
    type,
  }));

/** Returns a centred piece whose highest cells are in the top row. */
export const createPiece = (type) => ({
  type,
  rotation: 0,
  x: Math.floor((COLUMN_COUNT - getBoxSize(type)) / 2),
  y: type === "I" ? -1 : 0,
});

/** The space above the well is free, so a piece can rotate in the top row. */
export const canFit = (rows, piece) =>
  ROTATIONS[piece.type][piece.rotation].every((cell) => {
    const x = piece.x + cell.x;
    const y = piece.y + cell.y;
    return (
      x >= 0 &&
      x < COLUMN_COUNT &&
      y < ROW_COUNT &&
      (y < 0 || rows[y][x] === EMPTY_CELL)
    );
  });

/** Returns `piece` moved by the offset, or null if it does not fit there. */
export const translatePiece = (rows, piece, offsetX, offsetY) => {
  const movedPiece = { ...piece, x: piece.x + offsetX, y: piece.y + offsetY };
  return canFit(rows, movedPiece) ? movedPiece : null;
};

/** Returns `piece` turned clockwise, or null if no kick makes it fit. */
export const rotatePiece = (rows, piece) => {
  const rotatedPiece = { ...piece, rotation: (piece.rotation + 1) % 4 };
  for (const kick of piece.type === "I" ? LONG_PIECE_KICKS : KICKS) {
    const kickedPiece = translatePiece(rows, rotatedPiece, kick.x, kick.y);
    if (kickedPiece) {
      return kickedPiece;
    }
  }
  return null;
};

export const getLandedPiece = (rows, piece) => {
  const landedPiece = { ...piece };
  while (canFit(rows, landedPiece)) {
    landedPiece.y += 1;
  }
  landedPiece.y = Math.max(piece.y, landedPiece.y - 1);
  return landedPiece;
};

/** Returns `rows` with the cells of `piece` that are inside the well. */
export const mergePiece = (rows, piece) => {
  const mergedRows = rows.slice();
  for (const { x, y, type } of listPieceCells(piece)) {
    if (y >= 0) {
      const row = mergedRows[y];
      mergedRows[y] = row.slice(0, x) + type + row.slice(x + 1);
    }
  }
  return mergedRows;
};

export const listFullRowIndexes = (rows) =>
  rows.flatMap((row, rowIndex) => (row.includes(EMPTY_CELL) ? [] : [rowIndex]));

export const removeRows = (rows, rowIndexes) =>
  rowIndexes
    .map(() => EMPTY_ROW)
    .concat(rows.filter((_, rowIndex) => !rowIndexes.includes(rowIndex)));
