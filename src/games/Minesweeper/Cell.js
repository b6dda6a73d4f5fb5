import { memo } from "react";
import { StyleSheet, View } from "react-native";

import {
  COVER_INSET,
  COVER_RADIUS,
  getCoverBorderWidth,
  getPalette,
} from "./appearance";
import Piece from "./Piece";
import GestureCell from "../../components/GestureCell";
import PopIn from "../../components/PopIn";
import Text from "../../components/Text";
import { COLORS, mixColors } from "../../constants/colors";
import { getCellFrame } from "../../engine/cellGeometry";
import { getColumn, getRow } from "../../engine/grid";
import { useTheme } from "../../hooks/useTheme";
import { formatMessage } from "../../i18n";

const TOGGLE_FLAG_LABEL = formatMessage("games.minesweeper.toggleFlag");

const FLAGGED_COLOR = mixColors(COLORS.teal, COLORS.white, 0.6);
// In cell widths; the explosion spills over its neighbours.
const PIECE_SIZE = 0.86;
const EXPLOSION_SIZE = 1.5;

// The shine is barely visible on smaller cells, and doubles the views to mount.
const MIN_SHINE_CELL_SIZE = 36;

const KINDS = {
  covered: { hasCover: true },
  flagged: { hasCover: true, pieceName: "flag", color: FLAGGED_COLOR },
  wrongFlag: { hasCover: true, pieceName: "wrongFlag", color: COLORS.pink },
  mine: { hasCover: true, pieceName: "mine", color: COLORS.orange },
  sleepingMine: { hasCover: true, pieceName: "sleepingMine" },
  explodedMine: {
    hasCover: true,
    pieceName: "explodedMine",
    color: COLORS.coral,
  },
  empty: {},
  number: { hasNumber: true },
  overflagged: { hasNumber: true },
};

const getCoverStyle = (cellSize, backgroundColor) => {
  const borderWidth = getCoverBorderWidth(cellSize);
  return {
    backgroundColor,
    borderBottomWidth: borderWidth * 2,
    borderRadius: cellSize * COVER_RADIUS,
    borderWidth,
  };
};

const Cell = ({
  cell,
  columnCount,
  cellSize,
  kind,
  value,
  mark,
  pieceDelayMs,
  onTap,
  onHold,
}) => {
  const palette = getPalette(useTheme());
  const grid = { columnCount };
  const column = getColumn(grid, cell);
  const row = getRow(grid, cell);
  const { hasCover, hasNumber, pieceName, color } = KINDS[kind];
  const isOverflagged = kind === "overflagged";
  const isExploded = kind === "explodedMine";
  const coverColor = color ?? palette.coverColors[(column + row) % 2];
  const label = formatMessage(`games.minesweeper.cells.${kind}`, {
    row: row + 1,
    column: column + 1,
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
      longPressLabel={hasCover ? TOGGLE_FLAG_LABEL : undefined}
      onLongPress={() => onHold(cell)}
      style={[
        styles.cell,
        getCellFrame(grid, cell, cellSize, cellSize * COVER_INSET),
        hasCover && getCoverStyle(cellSize, coverColor),
        isExploded && styles.raised,
      ]}
    >
      {kind === "covered" && cellSize >= MIN_SHINE_CELL_SIZE && (
        <View style={styles.shine} />
      )}
      {isOverflagged && <View style={styles.errorDiamond} />}
      {hasNumber && (
        <Text
          variant="display"
          size={cellSize * (isOverflagged ? 0.52 : 0.68)}
          color={
            isOverflagged ? COLORS.textPrimary : palette.numberColors[value - 1]
          }
        >
          {value}
        </Text>
      )}
      {pieceName && (
        <PopIn
          key={pieceName}
          fromScale={pieceDelayMs > 0 ? 0 : 0.5}
          delayMs={pieceDelayMs}
          style={styles.piece}
        >
          <Piece
            name={pieceName}
            size={cellSize * (isExploded ? EXPLOSION_SIZE : PIECE_SIZE)}
          />
        </PopIn>
      )}
    </GestureCell>
  );
};

const styles = StyleSheet.create({
  cell: {
    alignItems: "center",
    borderColor: COLORS.outline,
    justifyContent: "center",
  },
  raised: { zIndex: 1 },
  shine: {
    backgroundColor: "#FFFFFFB3",
    borderRadius: 8,
    height: "9%",
    left: "14%",
    pointerEvents: "none",
    position: "absolute",
    top: "13%",
    width: "30%",
  },
  errorDiamond: {
    backgroundColor: COLORS.coral,
    borderColor: COLORS.outline,
    borderRadius: 3,
    borderWidth: 1.5,
    inset: "12%",
    position: "absolute",
    transform: [{ rotate: "45deg" }],
  },
  piece: { pointerEvents: "none", position: "absolute" },
});

export default memo(Cell);
