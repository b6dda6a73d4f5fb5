import { memo, useState } from "react";
import { StyleSheet } from "react-native";

import MotionView from "../../components/MotionView";
import PopOnChange from "../../components/PopOnChange";
import { getColumn, getRow } from "../../engine/grid";
import { formatCellPosition } from "../../engine/labels";

import { GRID } from "./game";
import TileFace from "./TileFace";

const SLIDE_TRANSITION = {
  transitionDuration: 110,
  transitionProperty: "transform",
  transitionTimingFunction: "ease-out",
};
const ABSORB_TRANSITION = {
  ...SLIDE_TRANSITION,
  transitionProperty: ["transform", "opacity"],
  transitionTimingFunction: ["ease-out", "step-end"],
};
const NEW_SCALE = 0.2;
const MERGE_SCALE = 1.25;

const PoppingFace = memo(function PoppingFace({ value, size }) {
  const [initialValue] = useState(value);
  return (
    <PopOnChange
      value={value}
      fromScale={value === initialValue ? NEW_SCALE : MERGE_SCALE}
      isMountAnimated
    >
      <TileFace value={value} size={size} />
    </PopOnChange>
  );
});

const Tile = ({ cell, value, drawnValue, isAbsorbed, cellSize, gap }) => {
  const row = getRow(GRID, cell);
  const pitch = cellSize + gap;
  const positionStyle = {
    opacity: isAbsorbed ? 0 : 1,
    transform: [
      { translateX: gap + getColumn(GRID, cell) * pitch },
      { translateY: gap + row * pitch },
    ],
    // Ears and hats overlap the row above.
    zIndex: isAbsorbed ? 0 : row + 1,
  };
  return (
    <MotionView
      accessible={!isAbsorbed}
      aria-hidden={isAbsorbed}
      role="img"
      aria-label={`${formatCellPosition(GRID, cell)}: ${value}`}
      style={[
        styles.tile,
        positionStyle,
        isAbsorbed ? ABSORB_TRANSITION : SLIDE_TRANSITION,
      ]}
    >
      <PoppingFace value={drawnValue} size={cellSize} />
    </MotionView>
  );
};

const styles = StyleSheet.create({ tile: { position: "absolute" } });

export default memo(Tile);
