import { readCellLabels, tapBoardCell } from "../support/boardCells";

const OFFSETS = [
  { hedge: "hedge on the right", column: 1, row: 0 },
  { hedge: "hedge below", column: 0, row: 1 },
  { hedge: "hedge on the left", column: -1, row: 0 },
  { hedge: "hedge above", column: 0, row: -1 },
];

/** Steps onto a free tile beside the mascot, or goes back to Start when there is none. */
export const playMove = async (app) => {
  const labels = await readCellLabels(app);
  const findCell = (text) => labels.findIndex((label) => label.includes(text));
  const currentLabel = labels[findCell("you are here")];
  if (!currentLabel) {
    return;
  }
  const [row, column] = currentLabel.match(/\d+/g).map(Number);
  const nextCell = OFFSETS.filter(({ hedge }) => !currentLabel.includes(hedge))
    .map((offset) =>
      findCell(`Row ${row + offset.row}, column ${column + offset.column}:`)
    )
    .find(
      (cell) => cell !== -1 && !/on your path|Exit|divided/.test(labels[cell])
    );
  await tapBoardCell(app, nextCell ?? findCell("Start"));
};
