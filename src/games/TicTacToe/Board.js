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
const STRIKE_OVERSHOOT = 0.15;

const Cell = memo(function Cell({
  cell,
  value,
  isLast,
  isWinning,
  isDimmed,
  canMove,
  boardWidth,
  onMove,
}) {
  const theme = useTheme();
  const size = getCellSize(boardWidth);
  const { left, top } = getCellCenter(cell, boardWidth);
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
          height: size,
          left: left - size / 2,
          top: top - size / 2,
          width: size,
        },
        pressed && styles.pressed,
      ]}
    >
      {value !== 0 && (
        <View style={isDimmed && styles.dimmed}>
          <Mark
            playerNumber={value}
            size={size * 0.86}
            isAnimated={isLast}
            isHappy={isWinning}
          />
        </View>
      )}
    </Pressable>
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
          width={boardWidth * 0.022}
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
          isLast={cell === lastCell}
          isWinning={winningCells.includes(cell)}
          isDimmed={hasWinner && !winningCells.includes(cell)}
          canMove={canMove}
          boardWidth={width}
          onMove={onMove}
        />
      ))}
      {hasWinner && <Strike cells={winningCells} boardWidth={width} />}
    </View>
  );
};

const styles = StyleSheet.create({
  board: { flex: 1 },
  cell: {
    alignItems: "center",
    borderColor: COLORS.outline,
    borderWidth: OUTLINE_WIDTH,
    justifyContent: "center",
    position: "absolute",
  },
  pressed: { transform: [{ scale: 0.94 }] },
  dimmed: { opacity: 0.45 },
  strike: { inset: 0, pointerEvents: "none", position: "absolute" },
});

export default Board;
