import { Circle, G, Path } from "react-native-svg";

import { formatEllipsePair } from "../../components/Drawing/layers";
import { COLORS } from "../../constants/colors";

import { FLIPPER } from "./table";

// Each drawing is in game units, centred on the origin, and inherits PEN.

export const PEN = {
  fill: "none",
  stroke: COLORS.outline,
  strokeWidth: 1.5,
  strokeLinecap: "round",
  strokeLinejoin: "round",
};

export const STAR_PATH =
  "M0-6.5L2-2.5L6.4-1.8L3.2 1.3L4 5.7L0 3.6L-4 5.7L-3.2 1.3L-6.4-1.8L-2-2.5z";
export const ARROW_PATH = "M0-9L7 0H3V8H-3V0H-7z";
export const CHEVRON_PATH = "M-4 2L0-2L4 2v4L0 2L-4 6z";
export const HEART_PATH = "M0 6C-11-1-5-9 0-3.5C5-9 11-1 0 6z";

export const formatPath = (points) => `M${points.join("L")}`;

const PLANET_STYLES = [
  {
    color: COLORS.coral,
    markings: "M-7-5q7 2 14 0M-6 6.5q6-1 12 0",
    markingWidth: 1.6,
  },
  {
    color: COLORS.teal,
    markings: "M-3-6h.1M5.5-4.5h.1M-5 5.5h.1",
    markingWidth: 3,
  },
  {
    color: COLORS.orange,
    markings: "M-6-5.5q2-2 4 0t4 0t4 0",
    markingWidth: 1.6,
  },
];

export const Planet = ({ index }) => {
  const { color, markings, markingWidth } = PLANET_STYLES[index];
  return (
    <>
      <Circle r={12.5} fill={COLORS.surface} />
      <Circle
        r={11}
        stroke={color}
        strokeWidth={1.6}
        strokeDasharray={[0.1, 4.22]}
      />
      <Circle r={9.2} fill={color} />
      <Path
        d={markings}
        stroke={COLORS.white}
        strokeOpacity={0.55}
        strokeWidth={markingWidth}
      />
      <Path d="M-3.5-.5v.8M3.5-.5v.8" strokeWidth={2.3} />
      <Path d="M-2 3q2 2.4 4 0" strokeWidth={1.2} />
    </>
  );
};

export const Alien = () => (
  <G strokeWidth={1.1}>
    <Path
      d="M-2.5-4l-1.5-3M2.5-4l1.5-3"
      stroke={COLORS.green}
      strokeWidth={1.5}
    />
    <Path
      d="M-5.5 4.5v-4a5.5 5.5 0 0 1 11 0v4l-2.75-1.2L0 4.7l-2.75-1.4z"
      fill={COLORS.green}
    />
    <Circle cy={-0.8} r={2.6} fill={COLORS.white} strokeWidth={0.8} />
    <Path d="M-.5-.6h.1" strokeWidth={2.2} />
  </G>
);

const SWIRL_PATH =
  "M0 0q5-1 5-5t-6-5.5M0 0q1 5 5 5t5.5-6M0 0q-5 1-5 5t6 5.5M0 0q-1-5-5-5t-5.5 6";

export const BlackHole = () => (
  <>
    <Circle r={12.5} fill={COLORS.pink} />
    <Circle r={10.6} fill={COLORS.outline} stroke="none" />
    <Path d={SWIRL_PATH} stroke={COLORS.pink} strokeWidth={1.6} />
    <Circle r={4} fill={COLORS.outline} stroke="none" />
  </>
);

export const Star = () => <Path d={STAR_PATH} fill={COLORS.yellow} />;

export const Spinner = () => (
  <Path
    d="M0 0V-7.5L4-4zH7.5L4 4zV7.5L-4 4zH-7.5L-4-4z"
    fill={COLORS.blue}
    strokeWidth={1}
  />
);

export const Ball = () => (
  <>
    <Circle r={5.3} fill="#B9C2E2" strokeWidth={1.2} />
    <Circle cx={-0.7} cy={-0.8} r={3.7} fill="#EEF2FF" stroke="none" />
    <Circle cx={-1.7} cy={-1.9} r={1.5} fill={COLORS.white} stroke="none" />
  </>
);

const { length, pivotRadius, tipRadius } = FLIPPER;
const FLIPPER_PATH = `M0 ${-pivotRadius}L${length} ${-tipRadius}a1 1 0 0 1 0 ${2 * tipRadius}L0 ${pivotRadius}a1 1 0 0 1 0 ${-2 * pivotRadius}z`;

/** Points to the right from its pivot. */
export const Flipper = () => (
  <>
    <Path d={FLIPPER_PATH} fill={COLORS.yellow} />
    <Path d="M6 0H26" stroke={COLORS.coral} strokeWidth={1.8} />
    <Circle r={1.8} fill={COLORS.white} strokeWidth={1} />
  </>
);

const PAW_PATH =
  "M0-.5q2.5 0 4.3 3.7q.7 3-2.3 2.8q-2-.8-4 0q-3 .2-2.3-2.8Q-2.5-.5 0-.5" +
  formatEllipsePair(0, -1.2, 5.4, 1.5, 1.9) +
  formatEllipsePair(0, -4.4, 2, 1.6, 2.1);

export const PawButton = () => (
  <>
    <Circle r={11} fill={COLORS.yellow} />
    <Path d={PAW_PATH} fill={COLORS.outline} stroke="none" />
  </>
);

/** The plunger; the top of its nose is 16 units above the origin. */
export const Rocket = () => (
  <G strokeWidth={1.1}>
    <Path d="M-2.5 5q-1.5 5 2.5 10q4-5 2.5-10z" fill={COLORS.yellow} />
    <Path d="M-3-3l-3 5v5l4-2h4l4 2V2L3-3z" fill={COLORS.coral} />
    <Path d="M0-16q6.5 6 3.5 21h-7Q-6.5-10 0-16z" fill={COLORS.white} />
    <Path d="M0-16q2.6 2.4 3.6 6h-7.2q1-3.6 3.6-6z" fill={COLORS.coral} />
    <Circle cy={-4.5} r={2} fill={COLORS.blue} />
  </G>
);
