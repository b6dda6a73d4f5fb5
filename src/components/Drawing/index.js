import { G } from "react-native-svg";

import { COLORS } from "../../constants/colors";
import MemoPath from "../MemoPath";

/** An SVG group of outlined `layers` (see layers.js), listed from back to front. */
const Drawing = ({ layers, strokeWidth = 3 }) => (
  <G
    stroke={COLORS.outline}
    strokeWidth={strokeWidth}
    strokeLinecap="round"
    strokeLinejoin="round"
  >
    {layers.map((layer, index) => (
      <MemoPath key={index} {...layer} />
    ))}
  </G>
);

export default Drawing;
