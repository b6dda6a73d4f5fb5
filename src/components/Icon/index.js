import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";

import { ICONS } from "./paths";

const Icon = ({ name, size = 22, color = COLORS.outline }) => {
  const { d, fill } = ICONS[name];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={styles.icon}>
      <Path
        d={d}
        fill={fill ?? "none"}
        stroke={fill ? COLORS.outline : color}
        strokeWidth={fill ? 2.1 : 2.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
};

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });

export default memo(Icon);
