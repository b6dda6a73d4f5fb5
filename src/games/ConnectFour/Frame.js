import { memo } from "react";
import Svg, { G, Path, Rect } from "react-native-svg";

import { COLORS, mixColors } from "../../constants/colors";
import { useTheme } from "../../hooks/useTheme";

import {
  formatCircles,
  FRAME,
  getCellPoint,
  HOLE_RADIUS,
  VIEW_BOX,
} from "./geometry";
import { createBoard } from "./rules";

const { x, y, width, height, rx } = FRAME;
const HOLE_POINTS = createBoard().map((_, cell) => getCellPoint(cell));
const formatCorner = (deltaX, deltaY) =>
  `a${rx} ${rx} 0 0 1 ${deltaX} ${deltaY}`;

const FACE_PATH = [
  `M${x + rx} ${y}h${width - 2 * rx}${formatCorner(rx, rx)}`,
  `v${height - 2 * rx}${formatCorner(-rx, rx)}`,
  `h${2 * rx - width}${formatCorner(-rx, -rx)}`,
  `v${2 * rx - height}${formatCorner(rx, -rx)}z`,
  formatCircles(HOLE_POINTS, HOLE_RADIUS),
].join("");

const HOLE_SHADOWS_PATH = HOLE_POINTS.map(
  (point) => `M${point.x - 17} ${point.y}a17 16 0 0 1 34 0`
).join("");

const FEET_PATH = [x + 18, x + width - 66]
  .map((left) => `M${left} ${y + height}h48l8 18h-64z`)
  .join("");

const FOOT_COLOR = mixColors(COLORS.cobalt, COLORS.outline, 0.25);
const DARK_FACE_COLOR = mixColors(COLORS.cobalt, COLORS.backgroundDark, 0.25);

/** The part of the frame behind the discs, as an SVG group. */
export const FrameBack = memo(function FrameBack() {
  const theme = useTheme();
  return (
    <G>
      <Path
        d={FEET_PATH}
        fill={FOOT_COLOR}
        stroke={COLORS.outline}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Rect
        {...FRAME}
        fill={theme.isDark ? COLORS.backgroundDark : theme.getTint(COLORS.blue)}
        stroke={theme.isDark ? theme.divider : COLORS.white}
        strokeWidth={8}
      />
      <Path
        d={HOLE_SHADOWS_PATH}
        fill="none"
        stroke={COLORS.outline}
        strokeWidth={5}
        opacity={0.12}
      />
    </G>
  );
});

/** The face of the frame, whose holes show the discs behind it. */
export const FrameFace = memo(function FrameFace() {
  const theme = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Path
        d={FACE_PATH}
        fill={theme.isDark ? DARK_FACE_COLOR : COLORS.cobalt}
        fillRule="evenodd"
        stroke={COLORS.outline}
        strokeWidth={2.8}
      />
    </Svg>
  );
});
