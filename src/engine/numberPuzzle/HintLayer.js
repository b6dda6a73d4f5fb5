import { memo } from "react";
import { G, Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";
import { useTheme } from "../../hooks/useTheme";
import { getCellCenter } from "../cellGeometry";
import { listIndexes } from "../grid";

import BoardLayer from "./BoardLayer";
import { getOutlinePath, getStarPath } from "./geometry";

// More dashed cells than this would hide the pattern of an elimination.
const MAX_DASHED_CELL_COUNT = 4;
// Keeps the scrim inside the rounded frame of the board.
const SCRIM_RADIUS = 16;

/** Outlines the units of `hint` and marks its cells; `hasScrim` also fades the other cells. */
const HintLayer = ({ metrics, hint, hasStar, hasScrim }) => {
  const theme = useTheme();
  const { grid, cellSize } = metrics;
  const { units, patternCells, blockingCells, elimination } = hint;
  const radius = cellSize * 0.22;
  const lineWidth = Math.max(2, cellSize * 0.045);
  const highlightInset = lineWidth / 2 + 1;
  const getCellsPath = (cells, inset) =>
    cells
      .map((cell) => getOutlinePath(metrics, [cell], inset, radius))
      .join("");

  // A single cell's reasoning involves all its peers, so its units stay unmarked.
  const isAboutUnits = hint.technique !== "nakedSingle";
  const unitCells = isAboutUnits ? units.flatMap((unit) => unit.cells) : [];
  const crossedCells = elimination?.cells ?? [];
  const dashedCells =
    elimination && blockingCells.length > MAX_DASHED_CELL_COUNT
      ? []
      : blockingCells;
  const involvedCells = [
    ...new Set([
      ...unitCells,
      ...patternCells,
      ...blockingCells,
      ...crossedCells,
    ]),
  ];
  const scrimPath =
    getOutlinePath(
      metrics,
      listIndexes(grid.columnCount * grid.rowCount),
      0,
      SCRIM_RADIUS
    ) + getOutlinePath(metrics, involvedCells, 0, 0);

  const renderHighlight = (path) => (
    <G fill="none" strokeLinejoin="round">
      <Path d={path} stroke={COLORS.outline} strokeWidth={lineWidth + 3} />
      <Path d={path} stroke={COLORS.yellow} strokeWidth={lineWidth} />
    </G>
  );

  return (
    <BoardLayer metrics={metrics}>
      {hasScrim && (
        <Path
          d={scrimPath}
          fillRule="evenodd"
          fill={theme.isDark ? COLORS.backgroundDark : COLORS.white}
          fillOpacity={0.55}
        />
      )}
      {unitCells.length > 0 &&
        renderHighlight(
          getOutlinePath(metrics, unitCells, highlightInset, radius)
        )}
      {dashedCells.length > 0 && (
        <Path
          d={getCellsPath(dashedCells, lineWidth)}
          fill="none"
          stroke={theme.text}
          strokeWidth={lineWidth * 0.8}
          strokeDasharray={[lineWidth * 2, lineWidth * 1.6]}
        />
      )}
      {!hasStar && renderHighlight(getCellsPath(patternCells, highlightInset))}
      {hasStar && (
        <Path
          d={getStarPath(
            getCellCenter(grid, hint.targetCell, cellSize),
            5,
            cellSize * 0.3,
            cellSize * 0.16
          )}
          fill={COLORS.yellow}
          stroke={COLORS.outline}
          strokeWidth={lineWidth}
          strokeLinejoin="round"
        />
      )}
    </BoardLayer>
  );
};

export default memo(HintLayer);
