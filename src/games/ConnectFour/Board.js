import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import Deferred from "../../components/Deferred";
import Icon from "../../components/Icon";
import PopIn from "../../components/PopIn";
import { COLORS } from "../../constants/colors";

import Columns from "./Columns";
import { DiscPaths } from "./Disc";
import FallingDisc, { getFallDurationMs } from "./FallingDisc";
import { FrameBack, FrameFace } from "./Frame";
import { CELL_SIZE, getCellPoint, VIEW_BOX, VIEW_WIDTH } from "./geometry";

const PLAYER_NUMBERS = [1, 2];
const WINNING_MARKER_INTERVAL_MS = 90;

/** A ring round the disc at `cell`; a winning disc also gets a star. */
const Marker = ({ cell, isWinning, delayMs, scale }) => {
  const { x, y } = getCellPoint(cell);
  const size = (CELL_SIZE - 1) * scale;
  return (
    <PopIn
      fromScale={0}
      delayMs={delayMs}
      style={[
        styles.marker,
        {
          borderRadius: size / 2,
          borderWidth: (isWinning ? 5 : 3) * scale,
          height: size,
          left: x * scale - size / 2,
          top: y * scale - size / 2,
          width: size,
        },
      ]}
    >
      {isWinning && <Icon name="star" size={size * 0.66} />}
    </PopIn>
  );
};

/** `cellList` is the cells joined by commas, so that an unchanged player's discs do not render. */
const RestingDiscs = memo(function RestingDiscs({ playerNumber, cellList }) {
  return (
    cellList !== "" && (
      <DiscPaths
        playerNumber={playerNumber}
        points={cellList.split(",").map(Number).map(getCellPoint)}
      />
    )
  );
});

const Board = ({
  board,
  lastCell,
  outcome,
  turnNumber,
  canMove,
  width,
  onMove,
}) => {
  const scale = width / VIEW_WIDTH;
  const winningCells = outcome?.winningCells ?? [];
  const hasLastMove = lastCell !== null;
  const landingDelayMs = hasLastMove ? getFallDurationMs(lastCell) : 0;
  const hasWinner = winningCells.length > 0;
  const markedCells = hasWinner || !hasLastMove ? winningCells : [lastCell];

  const listRestingCells = (playerNumber) =>
    board.flatMap((value, cell) =>
      value === playerNumber && cell !== lastCell ? [cell] : []
    );

  // A marker appears only once its disc has landed, so it can render later.
  const markers = markedCells.map((cell, index) => (
    <Marker
      key={`${lastCell}-${cell}`}
      cell={cell}
      isWinning={hasWinner}
      delayMs={landingDelayMs + index * WINNING_MARKER_INTERVAL_MS}
      scale={scale}
    />
  ));

  return (
    <View style={styles.board}>
      <View style={styles.layer}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          <FrameBack />
          {PLAYER_NUMBERS.map((playerNumber) => (
            <RestingDiscs
              key={playerNumber}
              playerNumber={playerNumber}
              cellList={listRestingCells(playerNumber).join()}
            />
          ))}
        </Svg>
        {hasLastMove && (
          <FallingDisc
            key={lastCell}
            cell={lastCell}
            playerNumber={board[lastCell]}
            scale={scale}
          />
        )}
      </View>
      <View style={styles.layer}>
        <FrameFace />
        <Deferred>{markers}</Deferred>
      </View>
      <Columns
        board={board}
        turnNumber={turnNumber}
        canMove={canMove}
        scale={scale}
        onMove={onMove}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  board: { flex: 1 },
  layer: { inset: 0, pointerEvents: "none", position: "absolute" },
  marker: {
    alignItems: "center",
    borderColor: COLORS.white,
    justifyContent: "center",
    position: "absolute",
  },
});

export default Board;
