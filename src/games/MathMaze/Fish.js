import { memo } from "react";
import Svg, { G, Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";

/** The prize at Exit. It is two thirds as high as it is wide. */
const Fish = ({ width }) => (
  <Svg width={width} height={(width * 2) / 3} viewBox="0 0 42 28">
    <G
      stroke={COLORS.outline}
      strokeWidth={2.6}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d="M28 14l11-8q-3 8 0 16z" fill={COLORS.cobalt} />
      <Path d="M2 14q6-11 16-11t14 11q-4 11-14 11T2 14z" fill={COLORS.blue} />
      <Path d="M17 8.5q4 5.5 0 11" fill="none" strokeWidth={2} />
      <Path d="M11 12h.1" strokeWidth={4} />
    </G>
  </Svg>
);

export default memo(Fish);
