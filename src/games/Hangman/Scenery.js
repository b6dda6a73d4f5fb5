import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { COLORS, mixColors } from "../../constants/colors";
import { useTheme } from "../../hooks/useTheme";

// Scene units: x is 0 at the centre, and y is 0 at the bottom and negative above.
const FAR_HILLS =
  "M-300 0V-60q60-34 120-6q50-34 110-8q40 18 80 0q60-34 120 2q70-36 170 6V0z";
const MEADOW = "M-300 4V-36q90-18 170-4q70 12 140 2q80-12 150-2t140-4V4z";
const CLOUD =
  "M-19 9a8.5 8.5 0 0 1 0-17a13 13 0 0 1 24-5a10 10 0 0 1 15 7a7.5 7.5 0 0 1-1 15z";
const CLOUD_TRANSFORMS = [
  "translate(-84 -178) scale(.85)",
  "translate(88 -128) scale(.7)",
  "translate(-172 -130)",
  "translate(178 -190)",
];
const SUN_RAYS =
  "M0-19v-5M0 19v5M-19 0h-5M19 0h5M13.5-13.5l3.5-3.5M-13.5 13.5l-3.5 3.5M13.5 13.5l3.5 3.5M-13.5-13.5l-3.5-3.5";
const MOON = "M3-15a15 15 0 1 0 12 20a13 13 0 0 1-12-20z";
const STARS = [
  [-70, -215],
  [-98, -140],
  [-56, -112],
  [62, -160],
  [104, -172],
  [58, -98],
  [-140, -200],
  [140, -120],
  [52, -244],
]
  .map(
    ([x, y]) => `M${x} ${y - 4}q.6 3.4 4 4q-3.4.6-4 4q-.6-3.4-4-4q3.4-.6 4-4z`
  )
  .join("");
const TREE_CROWN =
  "M-13-18a10 10 0 0 1-3-19a12 12 0 0 1 14-14a12 12 0 0 1 17 12a11 11 0 0 1-2 21z";
const TREE_TRANSFORMS = [
  "translate(-84 -30)",
  "translate(162 -32) scale(1.15)",
  "translate(-165 -34) scale(.8)",
];
const FLOWERS = [
  [-58, -14],
  [-104, -11],
  [60, -12],
  [100, -17],
  [-140, -18],
  [132, -10],
];
const FLOWER_PETALS = FLOWERS.map(
  ([x, y]) =>
    `M${x - 2.4} ${y - 2.4}a2.5 2.5 0 1 1 4.8 0a2.5 2.5 0 1 1 0 4.8a2.5 2.5 0 1 1-4.8 0a2.5 2.5 0 1 1 0-4.8z`
).join("");
const FLOWER_CENTERS = FLOWERS.map(([x, y]) => `M${x} ${y}h.01`).join("");
const CUSHION = "M-40-33q40-9 80 0q-4 11 2 22q-42 9-84 0q6-11 2-22z";

const NIGHT_COLOR = "#1C4478";
const NIGHT_RATIO = 0.45;

const Scenery = ({ width, height, scale }) => {
  const { isDark } = useTheme();
  const getShade = (color) =>
    isDark ? mixColors(color, NIGHT_COLOR, NIGHT_RATIO) : color;
  const viewBox = [-width / 2, -height, width, height]
    .map((length) => length / scale)
    .join(" ");
  return (
    <Svg
      width={width}
      height={height}
      viewBox={viewBox}
      style={StyleSheet.absoluteFill}
    >
      <Circle
        cy={-120}
        r={135}
        fill={COLORS.white}
        opacity={isDark ? 0.04 : 0.16}
      />
      <Circle
        cy={-120}
        r={90}
        fill={COLORS.white}
        opacity={isDark ? 0.06 : 0.26}
      />
      {isDark && <Path d={STARS} fill={COLORS.surface} />}
      <Path d={FAR_HILLS} fill={getShade(COLORS.teal)} />
      <G
        stroke={COLORS.outline}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {isDark ? (
          <Path d={MOON} fill={COLORS.yellow} transform="translate(82 -205)" />
        ) : (
          <G transform="translate(82 -205) scale(.85)">
            <Path d={SUN_RAYS} />
            <Circle r={14} fill={COLORS.yellow} />
            <Path d="M-5-3v1M5-3v1M-4 4q4 4 8 0" fill="none" />
          </G>
        )}
        {CLOUD_TRANSFORMS.map((transform) => (
          <Path
            key={transform}
            d={CLOUD}
            fill={getShade(COLORS.white)}
            transform={transform}
          />
        ))}
        <Path d={MEADOW} fill={getShade(COLORS.green)} />
        {TREE_TRANSFORMS.map((transform) => (
          <G key={transform} transform={transform}>
            <Path d="M-4 0l1-20h6l1 20z" fill={getShade(COLORS.brown)} />
            <Path d={TREE_CROWN} fill={getShade(COLORS.emerald)} />
            <Path
              d="M-8-30h.01M5-40h.01M8-26h.01"
              stroke={COLORS.coral}
              strokeWidth={5.5}
            />
          </G>
        ))}
        <G transform="translate(82 -33)">
          <Path d="M-14 0v-20h28V0z" fill={getShade(COLORS.surface)} />
          <Path d="M-19-20L0-36l19 16z" fill={getShade(COLORS.coral)} />
          <Path d="M-9 0v-9a4 4 0 0 1 8 0v9z" fill={getShade(COLORS.cobalt)} />
          <Path
            d="M3.5-14h6.5v6.5h-6.5z"
            fill={COLORS.yellow}
            strokeWidth={1.5}
          />
        </G>
        <Path
          d={FLOWER_PETALS}
          fill={getShade(COLORS.white)}
          strokeWidth={1.2}
        />
        <Path d={FLOWER_CENTERS} stroke={COLORS.orange} strokeWidth={3.5} />
        <Path d={CUSHION} fill={COLORS.pink} />
        <Path
          d="M-33-28q33-7 66 0q-2 6 1 12q-34 7-68 0q3-6 1-12z"
          fill="none"
          stroke={COLORS.white}
          strokeWidth={1.4}
          strokeDasharray="3 3.5"
        />
      </G>
    </Svg>
  );
};

export default memo(Scenery);
