import { memo, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { COLORS, mixColors } from "../../constants/colors";

import { FACET_AREA_SIZE, FACET_PATHS } from "./facets";

const GRADIENT_END_COLORS = {
  [COLORS.coral]: COLORS.pink,
  [COLORS.orange]: COLORS.pink,
  [COLORS.yellow]: COLORS.pink,
  [COLORS.green]: COLORS.teal,
  [COLORS.teal]: COLORS.blue,
  [COLORS.blue]: COLORS.purple,
  [COLORS.purple]: COLORS.pink,
  [COLORS.pink]: "#F0A8FF",
};

const getGradientColors = (color, isDark) =>
  isDark
    ? [COLORS.backgroundDark, "#2E2850"]
    : [
        mixColors(color, COLORS.white, 0.44),
        mixColors(GRADIENT_END_COLORS[color], COLORS.white, 0.48),
      ];

const Background = ({ color, isDark }) => {
  const gradientId = useId();
  const [topColor, bottomColor] = getGradientColors(color, isDark);
  const opacityStep = isDark ? 0.012 : 0.075;
  return (
    <View style={[styles.background, { backgroundColor: topColor }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${FACET_AREA_SIZE} ${FACET_AREA_SIZE}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={topColor} />
            <Stop offset="1" stopColor={bottomColor} />
          </LinearGradient>
        </Defs>
        <Rect
          width={FACET_AREA_SIZE}
          height={FACET_AREA_SIZE}
          fill={`url(#${gradientId})`}
        />
        {FACET_PATHS.map((path, shade) => (
          <Path
            key={shade}
            d={path}
            fill={COLORS.white}
            fillOpacity={shade * opacityStep}
          />
        ))}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  background: { inset: 0, position: "absolute", pointerEvents: "none" },
});

export default memo(Background);
