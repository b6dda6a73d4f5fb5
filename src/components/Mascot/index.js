import { memo } from "react";
import Svg, { Ellipse, G, Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";
import CatFace from "../CatFace";

/** The orange cat in its pocket, in a square of `size`. */
const Mascot = ({ expression, hasCrown, size = 120 }) => (
  <Svg width={size} height={size} viewBox="-6 -6 84 84">
    <G transform="translate(36 25) scale(0.78)">
      <CatFace expression={expression} hasCrown={hasCrown} />
    </G>
    <G stroke={COLORS.outline} strokeWidth={2.6} strokeLinejoin="round">
      <Path
        d="M7 45h58v15q0 6-6 9l-23 7l-23-7q-6-3-6-9z"
        fill={COLORS.cobalt}
      />
      <Path
        d="M13 53h46v6q0 3-4 5l-19 6l-19-6q-4-2-4-5z"
        fill="none"
        stroke={COLORS.white}
        strokeWidth={1.5}
        strokeDasharray="3 3"
      />
      <Ellipse cx={18} cy={46} rx={6} ry={4.5} fill={COLORS.orange} />
      <Ellipse cx={54} cy={46} rx={6} ry={4.5} fill={COLORS.orange} />
    </G>
  </Svg>
);

export default memo(Mascot);
