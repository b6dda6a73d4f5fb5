import { memo, useMemo } from "react";
import Svg, { G } from "react-native-svg";

import MemoPath from "../../components/MemoPath";
import { COLORS, mixColors } from "../../constants/colors";
import { getCheckerPath } from "../../engine/cellGeometry";
import { useTheme } from "../../hooks/useTheme";

import { getCoverBorderWidth, getPalette } from "./appearance";
import { CELL_UNITS, getLawnPaths } from "./lawnPaths";

const FLAGGED_COLOR = mixColors(COLORS.teal, COLORS.white, 0.6);
const DIGIT_WIDTH = 2.7;

/** Returns the paint of each layer of lawnPaths.js, from back to front. */
const getLayerPaints = (palette) => ({
  cover0: { fill: palette.coverColors[0] },
  cover1: { fill: palette.coverColors[1] },
  flagged: { fill: FLAGGED_COLOR },
  sleepingMine: { fill: COLORS.green },
  wrongFlag: { fill: COLORS.pink },
  mine: { fill: COLORS.orange },
  explodedMine: { fill: COLORS.coral },
  bevel: { strokeOpacity: 0.22, strokeWidth: 2.4 },
  shine: { stroke: COLORS.white, strokeOpacity: 0.7, strokeWidth: 1.5 },
  tuft: { stroke: "#1F7F68", strokeWidth: 0.9 },
  glow: { fill: palette.glowColor, stroke: COLORS.orange },
  diamond: { fill: COLORS.coral },
  overflagged: { strokeWidth: 2.1 },
  finished: { stroke: palette.finishedColor, strokeWidth: 1.5 },
  ...Object.fromEntries(
    palette.numberColors.map((stroke, index) => [
      `number${index + 1}`,
      { stroke, strokeWidth: DIGIT_WIDTH },
    ])
  ),
});

/** Draws the ground, covers and numbers of `board` without a view for each cell. */
const Lawn = ({ board, kinds, cellSize }) => {
  const palette = getPalette(useTheme());
  const { columnCount, rowCount } = board;
  const paints = useMemo(() => getLayerPaints(palette), [palette]);
  const paths = getLawnPaths(board, kinds);
  return (
    <Svg
      width={columnCount * cellSize}
      height={rowCount * cellSize}
      viewBox={`0 0 ${columnCount * CELL_UNITS} ${rowCount * CELL_UNITS}`}
    >
      <MemoPath
        d={getCheckerPath(board)}
        fill={palette.groundColors[1]}
        transform={`scale(${CELL_UNITS})`}
      />
      <G
        fill="none"
        stroke={COLORS.outline}
        strokeWidth={(getCoverBorderWidth(cellSize) / cellSize) * CELL_UNITS}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {Object.entries(paints).map(
          ([name, paint]) =>
            paths[name] && <MemoPath key={name} d={paths[name]} {...paint} />
        )}
      </G>
    </Svg>
  );
};

export default memo(Lawn);
