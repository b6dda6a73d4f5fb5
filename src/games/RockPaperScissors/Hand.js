import { memo } from "react";
import Svg, { G, Path } from "react-native-svg";

import { COLORS, mixColors } from "../../constants/colors";

import {
  CUFF_PATH,
  HAND_LAYERS,
  SLEEVE_PATH,
  SLEEVE_STRIPES_PATH,
} from "./handPaths";

const GRID_WIDTH = 126;
/** Height divided by width, down to the cuff and down to the end of the sleeve. */
export const HAND_HEIGHT_RATIO = 150 / GRID_WIDTH;
const ARM_HEIGHT_RATIO = 320 / GRID_WIDTH;

const LAYER_PAINTS = {
  glove: { fill: COLORS.white },
  shade: { fill: mixColors(COLORS.purple, COLORS.white, 0.6), stroke: "none" },
  crease: { fill: "none", strokeWidth: 2.8 },
  knuckle: { fill: "none", stroke: COLORS.gray, strokeWidth: 2.8 },
};

/** A gloved hand that shows `shape`, with its cuff and sleeve in `color`. */
const Hand = ({ shape, color, width, hasSleeve = false }) => {
  const heightRatio = hasSleeve ? ARM_HEIGHT_RATIO : HAND_HEIGHT_RATIO;
  return (
    <Svg
      width={width}
      height={width * heightRatio}
      viewBox={`-3 0 ${GRID_WIDTH} ${GRID_WIDTH * heightRatio}`}
    >
      <G
        stroke={COLORS.outline}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {hasSleeve && (
          <>
            <Path d={SLEEVE_PATH} fill={color} />
            <Path
              d={SLEEVE_STRIPES_PATH}
              fill={COLORS.white}
              fillOpacity={0.55}
              stroke="none"
            />
          </>
        )}
        {HAND_LAYERS[shape].map(({ kind, d }, index) => (
          <Path key={index} d={d} {...LAYER_PAINTS[kind]} />
        ))}
        <Path d={CUFF_PATH} fill={color} />
      </G>
    </Svg>
  );
};

export default memo(Hand);
