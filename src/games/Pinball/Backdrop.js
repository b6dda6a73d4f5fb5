import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";
import { useTheme } from "../../hooks/useTheme";

import { formatPath, PEN } from "./drawings";
import LampFace from "./LampFace";
import { LAMPS } from "./lamps";
import Scenery from "./Scenery";
import {
  BOUNDARY,
  GATES,
  INLANES,
  OUTLANES,
  RAIL_RADIUS,
  RAILS,
  SLINGSHOT_RADIUS,
  SLINGSHOTS,
  TABLE_HEIGHT,
  TABLE_WIDTH,
  TARGETS,
} from "./table";

const DARK_CABINET_COLOR = "#7F6BC4";

const formatPaths = (polylines) => polylines.map(formatPath).join("");

const formatMarks = (points, mark) =>
  points.map((point) => `M${point}${mark}`).join("");

const BOUNDARY_PATH = `${formatPath(BOUNDARY)}z`;
const CABINET_PATH = `M-9-9H${TABLE_WIDTH + 9}V${TABLE_HEIGHT + 20}H-9z${BOUNDARY_PATH}`;
const RAIL_PATH = formatPaths(RAILS);
const GATE_PATH = formatPaths(GATES);
const TARGET_SLOT_PATH = formatPaths(TARGETS);
const SLINGSHOT_PATH = SLINGSHOTS.map(
  (points) => `${formatPath(points)}z`
).join("");
const POST_PATH = formatMarks(
  [...SLINGSHOTS.flat(), ...RAILS.map((points) => points[0])],
  "h.01"
);
const INLANE_PATH = formatMarks(INLANES, "m-3-5l3 3l3-3m-6 6l3 3l3-3");
const OUTLANE_PATH = formatMarks(OUTLANES, "m-2.5-2.5l5 5m0-5l-5 5");
const CABINET_STAR_PATH = formatMarks(
  [
    [16, 9],
    [184, 9],
    [34, 4],
    [8, 29],
    [166, 4],
    [192, 29],
    [171, 122],
    [54, 335],
    [130, 335],
  ],
  "q.6 4.4 5 5q-4.4.6-5 5q-.6-4.4-5-5q4.4-.6 5-5"
);

const OutlinedLine = ({ d, color, width }) => (
  <>
    <Path d={d} strokeWidth={width + 1.5} />
    <Path d={d} stroke={color} strokeWidth={width - 0.7} />
  </>
);

/** Everything on the table that never moves. */
const Backdrop = () => {
  const { isDark } = useTheme();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${TABLE_WIDTH} ${TABLE_HEIGHT}`}
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <G {...PEN}>
        <Scenery />
        {LAMPS.map((lamp, index) => (
          <LampFace key={index} lamp={lamp} position={lamp.position} />
        ))}
        <Path d={INLANE_PATH} stroke={COLORS.teal} />
        <Path d={OUTLANE_PATH} stroke={COLORS.coral} />
        <Path d={BOUNDARY_PATH} strokeWidth={6} strokeOpacity={0.45} />
        <Path d={TARGET_SLOT_PATH} strokeWidth={5} />
        <OutlinedLine d={GATE_PATH} color={COLORS.yellow} width={1.9} />
        <Path
          d={CABINET_PATH}
          fill={isDark ? DARK_CABINET_COLOR : COLORS.purple}
          fillRule="evenodd"
          strokeWidth={1}
        />
        <Path d={CABINET_STAR_PATH} fill={COLORS.white} stroke="none" />
        <OutlinedLine
          d={RAIL_PATH}
          color={COLORS.blue}
          width={2 * RAIL_RADIUS}
        />
        <Path d={SLINGSHOT_PATH} fill={COLORS.coral} />
        <OutlinedLine
          d={SLINGSHOT_PATH}
          color={COLORS.surface}
          width={2 * SLINGSHOT_RADIUS - 1}
        />
        <OutlinedLine d={POST_PATH} color={COLORS.pink} width={5} />
      </G>
    </Svg>
  );
};

export default memo(Backdrop);
