import { memo } from "react";
import Svg, { Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";
import { formatMessage } from "../../i18n";
import TouchDownKey from "../TouchDownKey";

const ARROW_PATHS = {
  up: "M0-10L10 1H4.5V9h-9V1H-10z",
  down: "M0 10L10-1H4.5V-9h-9V-1H-10z",
  left: "M-10 0L1 10V4.5H9v-9H1V-10z",
  right: "M10 0L-1 10V4.5H-9v-9H-1V-10z",
};

/** An arrow key that calls `onSelect(direction)` on touch-down, or when a screen reader activates it. */
const DirectionKey = ({ direction, onSelect, iconSize = 30, style }) => (
  <TouchDownKey
    label={formatMessage(`directions.${direction}`)}
    onActivate={() => onSelect(direction)}
    color={COLORS.blue}
    style={style}
  >
    <Svg width={iconSize} height={iconSize} viewBox="-12 -12 24 24">
      <Path
        d={ARROW_PATHS[direction]}
        fill={COLORS.white}
        stroke={COLORS.outline}
        strokeWidth={2.2}
        strokeLinejoin="round"
      />
    </Svg>
  </TouchDownKey>
);

export default memo(DirectionKey);
