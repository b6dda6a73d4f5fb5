import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";
import { useTheme } from "../../hooks/useTheme";

const RAY_COUNT = 12;
const RAY_LENGTH = 80;

const formatEdgePoint = (edgeIndex) => {
  const angle = (Math.PI * edgeIndex) / RAY_COUNT;
  return `${RAY_LENGTH * Math.cos(angle)} ${RAY_LENGTH * Math.sin(angle)}`;
};

const RAYS_PATH = Array.from(
  { length: RAY_COUNT },
  (_, index) =>
    `M0 0L${formatEdgePoint(2 * index)}L${formatEdgePoint(2 * index + 1)}Z`
).join("");

/** Pale rays from the centre of its parent, which must clip them to its corners. */
const Sunburst = () => (
  // On a phone, a percentage size would leave out the padding of the parent.
  <View style={StyleSheet.absoluteFill}>
    <Svg
      width="100%"
      height="100%"
      viewBox="-50 -50 100 100"
      preserveAspectRatio="xMidYMid slice"
    >
      <Path
        d={RAYS_PATH}
        fill={COLORS.white}
        fillOpacity={useTheme().isDark ? 0.05 : 0.4}
      />
    </Svg>
  </View>
);

export default memo(Sunburst);
