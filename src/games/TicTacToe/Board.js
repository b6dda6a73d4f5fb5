import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import Deferred from "../../components/Deferred";
import GestureCell from "../../components/GestureCell";

import { CELL_PITCH, getCellSquare, VIEW_WIDTH } from "./geometry";
import { getCellLabel } from "./labels";
import PlacedMark from "./PlacedMark";
import Shelf from "./Shelf";
import Spectator from "./Spectator";
import TileDecorations from "./TileDecorations";
import Tray from "./Tray";

const Cell = memo(function Cell({
  cell,
  value,
  isWinning,
  isDisabled,
  scale,
  onMove,
}) {
  const label = useMemo(
    () => getCellLabel(cell, value, isWinning),
    [cell, value, isWinning]
  );
  const markCell = () => onMove(cell);
  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderGrant={markCell}
      style={getCellSquare(cell, CELL_PITCH, scale)}
    >
      <GestureCell
        label={label}
        aria-disabled={isDisabled}
        onActivate={markCell}
        style={styles.cell}
      />
    </View>
  );
});

const getMood = (cell, value, outcome) => {
  if (!outcome?.winnerNumber) {
    return "calm";
  }
  if (value !== outcome.winnerNumber) {
    return "losing";
  }
  return outcome.winningCells.includes(cell) ? "winning" : "calm";
};

const getSpectatorExpression = (outcome, canMove) => {
  if (outcome) {
    return outcome.winnerNumber === 0 ? "sleepy" : "surprised";
  }
  return canMove ? "happy" : "curious";
};

const Board = ({
  board,
  outcome,
  roundNumber,
  recentWinnerNumbers,
  canMove,
  width,
  onMove,
}) => {
  const scale = width / VIEW_WIDTH;
  const winningCells = outcome?.winningCells ?? [];

  // Only the tray and the marks render before the frame that answers a touch.
  const scenery = (
    <Deferred isMountDeferred>
      <TileDecorations board={board} winningCells={winningCells} />
      <Shelf
        roundNumber={roundNumber}
        isRoundOver={Boolean(outcome)}
        recentWinnerNumbers={recentWinnerNumbers}
        scale={scale}
      />
      <Spectator
        expression={getSpectatorExpression(outcome, canMove)}
        scale={scale}
      />
      {board.map((value, cell) => (
        <Cell
          key={cell}
          cell={cell}
          value={value}
          isWinning={winningCells.includes(cell)}
          isDisabled={!canMove}
          scale={scale}
          onMove={onMove}
        />
      ))}
    </Deferred>
  );

  return (
    <>
      <Tray />
      {scenery}
      <View style={styles.marks}>
        {board.map(
          (value, cell) =>
            value !== 0 && (
              <PlacedMark
                key={cell}
                cell={cell}
                playerNumber={value}
                mood={getMood(cell, value, outcome)}
                scale={scale}
              />
            )
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  cell: { flex: 1 },
  marks: { inset: 0, pointerEvents: "none", position: "absolute" },
});

export default Board;
