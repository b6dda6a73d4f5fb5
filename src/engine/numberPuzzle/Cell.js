import { memo, useState } from "react";

import GestureCell from "../../components/GestureCell";
import PopOnChange from "../../components/PopOnChange";
import { formatMessage } from "../../i18n";
import { getCellFrame } from "../cellGeometry";
import { formatCellPosition } from "../labels";

import { listValues } from "./masks";
import Notes from "./Notes";

const PULSE_SCALE = 1.4;

const claimTouch = () => true;

const formatMask = (key, mask) =>
  mask !== 0 && formatMessage(key, { values: listValues(mask).join(" ") });

const getCellLabel = (props) => {
  const { metrics, cell, value, isGiven, status, hintRole } = props;
  return [
    formatCellPosition(metrics.grid, cell),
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

/**
 * `status` is "normal", "conflict" or "complete". A piece pulses when it or its status
 * changes. The cell responds at touch-down, and is cheaper to mount than a Pressable.
 */
const Cell = (props) => {
  const { Piece, metrics, cell, value, isGiven, status, maxValue } = props;
  const { noteMask, hintMask, crossedMask, isSelected, onSelect } = props;
  const { grid, cellSize } = metrics;
  const pieceState = `${value}-${status}`;
  // Null after the first change: a cell that has not changed mounts no animated view.
  const [initialState, setInitialState] = useState(pieceState);
  if (initialState !== null && initialState !== pieceState) {
    setInitialState(null);
  }

  const renderPiece = () => {
    const piece = <Piece {...{ value, isGiven, status }} size={cellSize} />;
    return initialState ? (
      piece
    ) : (
      <PopOnChange value={pieceState} fromScale={PULSE_SCALE} isMountAnimated>
        {piece}
      </PopOnChange>
    );
  };
  const selectCell = () => onSelect(cell);

  return (
    <GestureCell
      role="radio"
      aria-checked={isSelected}
      label={getCellLabel(props)}
      onActivate={selectCell}
      onStartShouldSetResponder={claimTouch}
      onResponderGrant={selectCell}
      style={getCellFrame(grid, cell, cellSize)}
    >
      {value !== 0 && renderPiece()}
      {(noteMask | hintMask | crossedMask) !== 0 && (
        <Notes {...{ cellSize, maxValue, noteMask, hintMask, crossedMask }} />
      )}
    </GestureCell>
  );
};

export default memo(Cell);
