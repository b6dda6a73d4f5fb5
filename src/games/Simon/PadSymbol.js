import Svg, { Ellipse, G, Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";

const RAYS_PATH =
  "M-33-35l-7-7M33-35l7-7M-34 35l-6 6M34 35l6 6M-42 12l-5 1M42 12l5 1M-17-42l-2-5M17-42l2-5M0 42v5";

const FACES = {
  unlit: <Path d="M-15-1q5 5 10 0M5-1q5 5 10 0M-4 10q4 4 8 0" />,
  lit: (
    <>
      <Path d={RAYS_PATH} />
      <Path d="M-9-5v2M9-5v2" strokeWidth={6.5} />
      <Ellipse cy={10} rx={6} ry={7.5} fill={COLORS.coral} strokeWidth={3} />
    </>
  ),
  wrong: <Path d="M-14-7l9 9m0-9l-9 9M5-7l9 9m0-9l-9 9M-7 14q7-8 14 0" />,
};

/** `appearance` is "unlit", "lit" or "wrong". */
const PadSymbol = ({ path, size, appearance, fill }) => (
  <Svg width={size} height={size} viewBox="-50 -50 100 100">
    <G
      fill="none"
      stroke={COLORS.outline}
      strokeWidth={3.4}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={path} fill={fill} strokeWidth={4} />
      {FACES[appearance]}
    </G>
  </Svg>
);

export default PadSymbol;
