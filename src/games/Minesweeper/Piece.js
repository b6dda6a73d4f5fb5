import { memo } from "react";
import Svg, { Circle, G, Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";

const SPIKES_PATH =
  "M0-16V16M-16 0H16M-11.3-11.3L11.3 11.3M11.3-11.3L-11.3 11.3";
const BURST_PATH =
  "M0-19l5 7l9-3l-1 9l6 6l-7 5l2 10l-9-3l-5 7l-5-7l-9 3l2-10l-7-5l6-6l-1-9l9 3z";
const CROSS_PATH = "M1 1L15 15M15 1L1 15";

const renderFaceLines = (path) => (
  <Path d={path} fill="none" stroke={COLORS.white} strokeWidth={1.7} />
);

const renderMine = (face) => (
  <G>
    <Path d={SPIKES_PATH} strokeWidth={6} />
    <Path d={SPIKES_PATH} strokeWidth={2.2} stroke={COLORS.gray} />
    <Circle r={12.5} fill={COLORS.textSecondary} />
    {face}
  </G>
);

const AWAKE_FACE = (
  <G>
    <Path
      d="M-8.3-1.5a3.8 3.8 0 1 0 7.6 0a3.8 3.8 0 1 0-7.6 0M.7-1.5a3.8 3.8 0 1 0 7.6 0a3.8 3.8 0 1 0-7.6 0"
      fill={COLORS.white}
      stroke="none"
    />
    <Path d="M-4-1h.1M4-1h.1" strokeWidth={3.6} />
    {renderFaceLines("M-2.5 5.5q2.5 2.2 5 0")}
  </G>
);

const FLAG = (
  <G>
    <Path d="M-13 14q1-6 7-6t7 6z" fill={COLORS.brown} />
    <Path d="M-6-15q6-1 10 2t11 4q-5 6-11 6t-10 3z" fill={COLORS.coral} />
    <Path d="M-6-15V8" strokeWidth={3} />
  </G>
);

const DRAWINGS = {
  flag: FLAG,
  wrongFlag: (
    <G>
      {FLAG}
      <Path d={CROSS_PATH} strokeWidth={7} />
      <Path d={CROSS_PATH} strokeWidth={2.6} stroke={COLORS.white} />
    </G>
  ),
  mine: renderMine(AWAKE_FACE),
  sleepingMine: renderMine(
    renderFaceLines("M-8-2q3 3.5 6 0M2-2q3 3.5 6 0M-2.5 5q2.5 2.4 5 0")
  ),
  explodedMine: (
    <G>
      <Path d={BURST_PATH} fill={COLORS.yellow} />
      <G transform="scale(0.72)">
        {renderMine(
          renderFaceLines(
            "M-7-5l4.5 4.5M-2.5-5L-7-.5M7-5L2.5-.5M2.5-5L7-.5M-4 6q2-3 4 0t4 0"
          )
        )}
      </G>
    </G>
  ),
  shovel: (
    <G transform="rotate(40)">
      <Path d="M-2.5-12h5V3h-5z" fill={COLORS.brown} />
      <Path d="M-6-18H6v3q0 4-6 4t-6-4z" fill={COLORS.coral} />
      <Path d="M-8 2H8v7q0 6-8 10q-8-4-8-10z" fill={COLORS.gray} />
      <Path d="M-4 6v4" stroke={COLORS.white} strokeWidth={1.8} />
    </G>
  ),
};

const Piece = ({ name, size }) => (
  <Svg width={size} height={size} viewBox="-21 -21 42 42">
    <G
      stroke={COLORS.outline}
      strokeWidth={2.3}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {DRAWINGS[name]}
    </G>
  </Svg>
);

export default memo(Piece);
