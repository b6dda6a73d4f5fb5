import { memo } from "react";

import GestureCell from "../../components/GestureCell";
import { getCellFrame } from "../../engine/cellGeometry";
import { getColumn, getRow } from "../../engine/grid";
import { formatMessage } from "../../i18n";

import { OPEN } from "./minefield";

const TOGGLE_FLAG_LABEL = formatMessage("games.minesweeper.toggleFlag");

const CellButton = memo(function CellButton({
  cell,
  columnCount,
  cellSize,
  kind,
  value,
  mark,
  onTap,
  onHold,
}) {
  const grid = { columnCount };
  const label = formatMessage(`games.minesweeper.cells.${kind}`, {
    row: getRow(grid, cell) + 1,
    column: getColumn(grid, cell) + 1,
    value,
  });
  return (
    <GestureCell
      label={
        mark
          ? formatMessage(`games.minesweeper.marks.${mark}`, { label })
          : label
      }
      onActivate={() => onTap(cell)}
      longPress={
        value === null && {
          label: TOGGLE_FLAG_LABEL,
          onActivate: () => onHold(cell),
        }
      }
      style={getCellFrame(grid, cell, cellSize)}
    />
  );
});

/** The cells as a screen reader finds them. They draw nothing. */
const CellButtons = ({ board, kinds, marks, ...cellProps }) =>
  kinds.map((kind, cell) => (
    <CellButton
      key={cell}
      cell={cell}
      columnCount={board.columnCount}
      kind={kind}
      value={board.statuses[cell] === OPEN ? board.values[cell] : null}
      mark={marks[cell]}
      {...cellProps}
    />
  ));

export default CellButtons;
