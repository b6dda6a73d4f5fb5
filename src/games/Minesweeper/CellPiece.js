import { memo } from "react";
import { StyleSheet } from "react-native";

import PopIn from "../../components/PopIn";
import { getCellFrame } from "../../engine/cellGeometry";

import Piece from "./Piece";

// In cell widths; the explosion spills over its neighbours.
const PIECE_SIZE = 0.86;
const EXPLOSION_SIZE = 1.5;

/** The piece that stands on each kind of cell that has one. */
export const PIECE_NAMES = {
  flagged: "flag",
  wrongFlag: "wrongFlag",
  mine: "mine",
  sleepingMine: "sleepingMine",
  explodedMine: "explodedMine",
};

const CellPiece = ({ kind, cell, columnCount, cellSize, delayMs }) => {
  const isExploded = kind === "explodedMine";
  const size = cellSize * (isExploded ? EXPLOSION_SIZE : PIECE_SIZE);
  return (
    <PopIn
      fromScale={delayMs > 0 ? 0 : 0.5}
      delayMs={delayMs}
      style={[
        getCellFrame({ columnCount }, cell, cellSize, (cellSize - size) / 2),
        isExploded && styles.raised,
      ]}
    >
      <Piece name={PIECE_NAMES[kind]} size={size} />
    </PopIn>
  );
};

const styles = StyleSheet.create({ raised: { zIndex: 1 } });

export default memo(CellPiece);
