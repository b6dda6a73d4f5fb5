import { memo } from "react";
import Svg, { G } from "react-native-svg";

import MemoPath from "../../components/MemoPath";
import { COLORS } from "../../constants/colors";

import {
  BRICK_HEIGHT,
  BRICK_WIDTH,
  COURT,
  getBrickCenter,
  getBrickColor,
  getInitialHitPoints,
  UNBREAKABLE,
} from "./bricks";

const CORNER = 1.6;
const INSET = 0.4;
const SIDE_X = BRICK_WIDTH - 2 * (CORNER + INSET);
const SIDE_Y = BRICK_HEIGHT - 2 * (CORNER + INSET);
const ARC = `a${CORNER} ${CORNER} 0 0 1`;

// Each part is relative to the centre of its brick.
const BODY_PATH =
  `m${-SIDE_X / 2} ${-SIDE_Y / 2 - CORNER}h${SIDE_X}${ARC} ${CORNER} ${CORNER}` +
  `v${SIDE_Y}${ARC} ${-CORNER} ${CORNER}h${-SIDE_X}${ARC} ${-CORNER} ${-CORNER}` +
  `v${-SIDE_Y}${ARC} ${CORNER} ${-CORNER}z`;
const HIGHLIGHT_PATH = "m-2.5-1.9h2.2";
const SHADE_PATH = "m-3 2.5h6";
const CRACK_PATH = "m1.6-3.3l-1.3 2l1.5 1.2l-1.6 1.6m.1-2.8l-1.7.5";
const BRACE_PATH = "m-2.4-1.8l4.8 3.6m0-3.6l-4.8 3.6";
// One stud for each hit that is left.
const STUD_PATHS = {
  2: "m-1.4 .2h.01m2.8 0h.01",
  3: "m-2.2 .2h.01m2.2 0h.01m2.2 0h.01",
};

/** Merges the bricks into one path for each fill colour and each detail. */
const buildPaths = (stageIndex, bricks) => {
  const bodies = {};
  const details = { highlight: "", shade: "", crack: "", brace: "", stud: "" };
  bricks.forEach((hitPoints, cell) => {
    if (hitPoints === 0) {
      return;
    }
    const { x, y } = getBrickCenter(cell);
    const center = `M${x} ${y.toFixed(1)}`;
    const color = getBrickColor(stageIndex, cell) ?? COLORS.textSecondary;
    bodies[color] = (bodies[color] ?? "") + center + BODY_PATH;
    if (hitPoints === UNBREAKABLE) {
      details.brace += center + BRACE_PATH;
      return;
    }
    details.highlight += center + HIGHLIGHT_PATH;
    details.shade += center + SHADE_PATH;
    if (hitPoints > 1) {
      details.stud += center + STUD_PATHS[hitPoints];
    } else if (getInitialHitPoints(stageIndex, cell) > 1) {
      details.crack += center + CRACK_PATH;
    }
  });
  return { bodies, details };
};

const DETAIL_STYLES = {
  highlight: { stroke: COLORS.white, strokeOpacity: 0.85, strokeWidth: 0.8 },
  shade: { strokeOpacity: 0.13, strokeWidth: 1.1 },
  crack: { strokeWidth: 0.55 },
  brace: { stroke: COLORS.gray, strokeWidth: 1.1 },
  stud: { strokeWidth: 1.7 },
};

const BrickLayer = ({ stageIndex, bricks }) => {
  const { bodies, details } = buildPaths(stageIndex, bricks);
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${COURT.width} ${COURT.height}`}
    >
      <G
        fill="none"
        stroke={COLORS.outline}
        strokeWidth={0.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {Object.entries(bodies).map(([color, path]) => (
          <MemoPath key={color} d={path} fill={color} />
        ))}
        {Object.entries(details).map(
          ([name, path]) =>
            path !== "" && (
              <MemoPath key={name} d={path} {...DETAIL_STYLES[name]} />
            )
        )}
      </G>
    </Svg>
  );
};

// Every status carries a new `bricks` array, changed or not.
const arePropsEqual = (previous, next) =>
  previous.stageIndex === next.stageIndex &&
  previous.bricks.every((hitPoints, cell) => hitPoints === next.bricks[cell]);

export default memo(BrickLayer, arePropsEqual);
