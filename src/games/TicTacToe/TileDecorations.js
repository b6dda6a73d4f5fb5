import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import {
  formatEllipse,
  formatEllipsePair,
} from "../../components/Drawing/layers";
import { COLORS } from "../../constants/colors";
import { useTheme } from "../../hooks/useTheme";

import DrawnStroke, { DRAW_DURATION_MS } from "./DrawnStroke";
import {
  formatCellShapes,
  formatTile,
  getCellPoint,
  VIEW_BOX,
} from "./geometry";

// How far the strike passes each end cell's centre, as a share of the line.
const STRIKE_OVERSHOOT = 0.22;

const formatPawPrint = (x, y) =>
  formatEllipse(x, y + 10, 13, 10) +
  formatEllipsePair(x, y - 12, 7, 5, 7) +
  formatEllipsePair(x, y - 2, 18, 4.5, 6);

const Strike = ({ cells }) => {
  const from = getCellPoint(cells[0]);
  const to = getCellPoint(cells.at(-1));
  const [deltaX, deltaY] = [to.x - from.x, to.y - from.y];
  const formatPoint = (ratio) =>
    `${from.x + deltaX * ratio} ${from.y + deltaY * ratio}`;
  return (
    <>
      <Path
        d={formatCellShapes(cells, formatTile)}
        fill={COLORS.green}
        stroke={COLORS.outline}
        strokeWidth={3}
      />
      <DrawnStroke
        d={`M${formatPoint(-STRIKE_OVERSHOOT)}L${formatPoint(1 + STRIKE_OVERSHOOT)}`}
        length={Math.hypot(deltaX, deltaY) * (1 + 2 * STRIKE_OVERSHOOT)}
        color={COLORS.white}
        width={16}
        delayMs={DRAW_DURATION_MS}
      />
    </>
  );
};

/** A paw print on each empty tile, and the strike through `winningCells`. */
const TileDecorations = ({ board, winningCells }) => {
  const theme = useTheme();
  const emptyCells = board.flatMap((value, cell) => (value ? [] : [cell]));
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={VIEW_BOX}
      style={StyleSheet.absoluteFill}
    >
      {emptyCells.length > 0 && (
        <Path
          d={formatCellShapes(emptyCells, formatPawPrint)}
          fill={theme.text}
          fillOpacity={0.11}
        />
      )}
      {winningCells.length > 0 && <Strike cells={winningCells} />}
    </Svg>
  );
};

export default TileDecorations;
