import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import CatFace from "../../components/CatFace";
import { COLORS } from "../../constants/colors";

import { SPRITE_SIZE, SPRITE_VIEW_BOX, STRING_ANCHOR } from "./geometry";

const TAIL = "M-10 152q-16 5-18-6q-1-5-5-6";
const POSES = {
  floating: {
    legs: "M-7 154l-2 10M5 154l3 9",
    arms: `M-11 137l-9 5M8 137Q24 130 ${STRING_ANCHOR.x} ${STRING_ANCHOR.y}`,
  },
  seated: { legs: "M-7 155l-9 4M5 155l9 4", arms: "M-11 137l-6 9M9 137l6 9" },
};
const BODY = "M-12 132q-6 14-2 22q13 8 26 0q4-8-2-22z";
const POCKET = "M-7 143h12v6l-6 4l-6-4z";

// A wide dark stroke under a narrow orange one gives an outlined limb.
const renderLimbs = (path) => (
  <G fill="none">
    <Path d={path} strokeWidth={10} />
    <Path d={path} strokeWidth={6} stroke={COLORS.orange} />
  </G>
);

const Cat = ({ expression, isSeated, scale }) => {
  const { legs, arms } = isSeated ? POSES.seated : POSES.floating;
  return (
    <Svg
      width={SPRITE_SIZE.width * scale}
      height={SPRITE_SIZE.height * scale}
      viewBox={SPRITE_VIEW_BOX}
      style={StyleSheet.absoluteFill}
    >
      <G
        stroke={COLORS.outline}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {renderLimbs(TAIL)}
        {renderLimbs(legs + arms)}
        <Path d={BODY} fill={COLORS.cobalt} />
        <Path
          d={POCKET}
          fill="none"
          stroke={COLORS.white}
          strokeWidth={1.1}
          strokeDasharray="1.6 2"
        />
      </G>
      <G transform="translate(-3 119) rotate(-5) scale(.68)">
        <CatFace expression={expression} />
      </G>
    </Svg>
  );
};

export default memo(Cat);
