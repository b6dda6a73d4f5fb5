import { memo, useState } from "react";
import { Pressable, StyleSheet } from "react-native";

import { getCellOrigin } from "./geometry";
import { listValues } from "./masks";
import Notes from "./Notes";
import PopIn from "../../components/PopIn";
import { formatMessage } from "../../i18n";
import { getColumn, getRow } from "../grid";

const STATUS_POP_SCALE = 1.35;

const formatMask = (key, mask) =>
  mask !== 0 && formatMessage(key, { values: listValues(mask).join(" ") });

const getCellLabel = (props) => {
  const { metrics, cell, value, isGiven, status, hintRole } = props;
  return [
    formatMessage("common.cellPosition", {
      row: getRow(metrics.grid, cell) + 1,
      column: getColumn(metrics.grid, cell) + 1,
    }),
    value || formatMessage("puzzles.cell.empty"),
    isGiven && formatMessage("puzzles.cell.given"),
    status === "conflict" && formatMessage("puzzles.cell.conflict"),
    formatMask("puzzles.cell.notes", props.noteMask),
    formatMask("puzzles.cell.crossedOut", props.crossedMask),
    hintRole && formatMessage(`puzzles.cell.${hintRole}`),
    props.unitLabel,
  ]
    .filter(Boolean)
    .join(", ");
};

/** `status` is "normal", "conflict" or "complete". A piece pops when it or its status changes. */
const Cell = (props) => {
  const { Piece, metrics, cell, value, isGiven, status, maxValue } = props;
  const { noteMask, hintMask, crossedMask, isSelected, onSelect } = props;
  const { cellSize } = metrics;
  // A null `fromScale` keeps the animation hooks out of a cell that has not changed.
  const [shown, setShown] = useState({ value, status, fromScale: null });
  if (shown.value !== value || shown.status !== status) {
    const fromScale = shown.value === value ? STATUS_POP_SCALE : 0.4;
    setShown({ value, status, fromScale });
  }

  const renderPiece = () => {
    const piece = <Piece {...{ value, isGiven, status }} size={cellSize} />;
    return shown.fromScale === null ? (
      piece
    ) : (
      <PopIn key={`${value}-${status}`} fromScale={shown.fromScale}>
        {piece}
      </PopIn>
    );
  };

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={getCellLabel(props)}
      onPress={() => onSelect(cell)}
      style={[
        styles.cell,
        getCellOrigin(metrics, cell),
        { width: cellSize, height: cellSize },
      ]}
    >
      {value !== 0 && renderPiece()}
      {(noteMask | hintMask | crossedMask) !== 0 && (
        <Notes {...{ cellSize, maxValue, noteMask, hintMask, crossedMask }} />
      )}
    </Pressable>
  );
};

const styles = StyleSheet.create({ cell: { position: "absolute" } });

export default memo(Cell);
