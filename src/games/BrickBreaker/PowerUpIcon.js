import Svg, { Circle, G, Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";

export const POWER_UP_COLORS = {
  wide: COLORS.green,
  multiball: COLORS.yellow,
  slow: COLORS.teal,
  life: COLORS.pink,
};

const DRAWINGS = {
  wide: <Path d="M-12 0l7-7v4h10v-4l7 7l-7 7v-4h-10v4z" />,
  multiball: (
    <>
      <Circle cy={-5.5} r={4.5} />
      <Circle cx={-6} cy={5} r={4.5} />
      <Circle cx={6} cy={5} r={4.5} />
    </>
  ),
  slow: (
    <>
      <Path d="M-12 8h17q5 0 5-6v-4q-3-3-5 0v5h-12zM6-4l-1-5M10-4l1-5" />
      <Circle cx={-3} cy={-1.5} r={7} fill={COLORS.orange} />
      <Path d="M-3-1.5q3 0 2 3t-5-1t4-5" fill="none" strokeWidth={1.5} />
    </>
  ),
  life: (
    <Path
      d="M0 10Q-11 3-11-3a5.7 5.7 0 0 1 11-2a5.7 5.7 0 0 1 11 2Q11 3 0 10z"
      fill={COLORS.coral}
    />
  ),
};

const PowerUpIcon = ({ kind, size }) => (
  <Svg width={size} height={size} viewBox="-20 -20 40 40">
    <G
      fill={COLORS.white}
      stroke={COLORS.outline}
      strokeWidth={2.2}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle r={20} stroke="none" />
      <Circle r={17} fill={POWER_UP_COLORS[kind]} strokeWidth={2.6} />
      {DRAWINGS[kind]}
    </G>
  </Svg>
);

export default PowerUpIcon;
