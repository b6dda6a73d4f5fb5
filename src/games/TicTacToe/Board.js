import { memo } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { getCellCenter, getCellSize } from "./geometry";
import { getCellLabel } from "./labels";
import Mark from "./Mark";
import OutlinedStroke, { DRAW_DURATION_MS } from "./OutlinedStroke";
import Panel from "../../components/Panel";
import { COLORS } from "../../constants/colors";
import { OUTLINE_WIDTH } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

// How far the strike passes each end cell's centre, as a share of the line.
const STRIKE_OVERSHOOT = 0.17;
const MARK_RATIO = 0.86;

const getCellBounds = (cell, boardWidth) => {
  const size = getCellSize(boardWidth);
  const { left, top } = getCellCenter(cell, boardWidth);
  return {
    height: size,
    left: left - size / 2,
    top: top - size / 2,
    width: size,
  };
};

const Cell = memo(function Cell({
  cell,
  value,
  isWinning,
  canMove,
  boardWidth,
  onMove,
}) {
  const theme = useTheme();
  const size = getCellSize(boardWidth);
  const restingColor = theme.isDark ? theme.card : COLORS.surface;
  return (
    <Pressable
      role="button"
      aria-label={getCellLabel(cell, value, isWinning)}
      disabled={!canMove}
      onPress={() => onMove(cell)}
      style={({ pressed }) => [
        styles.cell,
        {
          backgroundColor: isWinning ? COLORS.green : restingColor,
          borderRadius: size * 0.18,
        },
        getCellBounds(cell, boardWidth),
        pressed && styles.pressed,
      ]}
    />
  );
});

const Strike = ({ cells, boardWidth }) => {
  const from = getCellCenter(cells[0], boardWidth);
  const to = getCellCenter(cells.at(-1), boardWidth);
  const [deltaX, deltaY] = [to.left - from.left, to.top - from.top];
  const formatPoint = (ratio) =>
    `${from.left + deltaX * ratio} ${from.top + deltaY * ratio}`;
  return (
    <View style={styles.strike}>
      <Svg width={boardWidth} height={boardWidth}>
        <OutlinedStroke
          d={`M${formatPoint(-STRIKE_OVERSHOOT)}L${formatPoint(1 + STRIKE_OVERSHOOT)}`}
          length={Math.hypot(deltaX, deltaY) * (1 + 2 * STRIKE_OVERSHOOT)}
          color={COLORS.white}
          width={boardWidth * 0.05}
          outlineWidth={OUTLINE_WIDTH}
          isAnimated
          delayMs={DRAW_DURATION_MS}
        />
      </Svg>
    </View>
  );
};

const Board = ({ board, lastCell, winningCells, canMove, width, onMove }) => {
  const theme = useTheme();
  const hasWinner = winningCells.length > 0;
  return (
    <View style={styles.board}>
      <Panel
        color={theme.isDark ? theme.getTint(COLORS.teal) : COLORS.teal}
        style={[styles.board, { borderRadius: width * 0.08 }]}
      />
      {board.map((value, cell) => (
        <Cell
          key={cell}
          cell={cell}
          value={value}
          isWinning={winningCells.includes(cell)}
          canMove={canMove}
          boardWidth={width}
          onMove={onMove}
        />
      ))}
      {hasWinner && <Strike cells={winningCells} boardWidth={width} />}
      {board.map(
        (value, cell) =>
          value !== 0 && (
            <View
              key={cell}
              style={[
                styles.mark,
                getCellBounds(cell, width),
                hasWinner && !winningCells.includes(cell) && styles.dimmed,
              ]}
            >
              <Mark
                playerNumber={value}
                size={getCellSize(width) * MARK_RATIO}
                isAnimated={cell === lastCell}
                isHappy={winningCells.includes(cell)}
              />
            </View>
          )
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  board: { flex: 1 },
  cell: {
    borderColor: COLORS.outline,
    borderWidth: OUTLINE_WIDTH,
    position: "absolute",
  },
  pressed: { transform: [{ scale: 0.94 }] },
  mark: {
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
    position: "absolute",
  },
  dimmed: { opacity: 0.55 },
  strike: { inset: 0, pointerEvents: "none", position: "absolute" },
});

export default Board;
