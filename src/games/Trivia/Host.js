import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import CatFace from "../../components/CatFace";
import PopOnChange from "../../components/PopOnChange";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { OUTLINE_WIDTH } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

export const HOST_HEIGHT = 98;

const CAT_WIDTH = 82;
const TAIL_SIZE = 16;

const HostCat = memo(function HostCat({ expression, hasCrown, scale }) {
  return (
    <Svg
      width={CAT_WIDTH * scale}
      height={HOST_HEIGHT * scale}
      viewBox="-40 -40 82 98"
    >
      <G stroke={COLORS.outline} strokeWidth={3} strokeLinejoin="round">
        <Path d="M-27 62Q-29 24 0 20Q29 24 27 62z" fill={COLORS.cobalt} />
        <Path d="M-12 23L0 54L12 23z" fill={COLORS.white} strokeWidth={2.4} />
        <CatFace expression={expression} hasCrown={hasCrown} />
        <Path
          d="M0 33l-12-6v12zl12-6v12z"
          fill={COLORS.coral}
          strokeWidth={2.4}
        />
        <Path d="M25 36l4-1l6 21l-4 1z" fill={COLORS.outline} />
        <Circle cx={26} cy={31} r={7} fill={COLORS.gray} strokeWidth={2.6} />
        <Circle
          cx={31}
          cy={48}
          r={6.5}
          fill={COLORS.orange}
          strokeWidth={2.6}
        />
      </G>
    </Svg>
  );
});

/** The mascot as the quiz host, with a speech bubble. */
const Host = ({ title, detail, expression, hasCrown, scale }) => {
  const { card } = useTheme();
  return (
    <View style={[styles.row, { height: HOST_HEIGHT * scale }]}>
      <PopOnChange value={expression} style={styles.cat}>
        <HostCat expression={expression} hasCrown={hasCrown} scale={scale} />
      </PopOnChange>
      <View
        accessible
        testID="host-bubble"
        style={[
          styles.bubble,
          {
            backgroundColor: card,
            marginBottom: 9 * scale,
            paddingHorizontal: 8 * scale,
          },
        ]}
      >
        <View style={[styles.tail, { backgroundColor: card }]} />
        <Text variant="display" size={17 * scale}>
          {title}
        </Text>
        <Text size={14 * scale} style={{ lineHeight: 16 * scale }}>
          {detail}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6 },
  cat: { transformOrigin: "bottom" },
  bubble: {
    borderColor: COLORS.outline,
    borderRadius: 18,
    borderWidth: OUTLINE_WIDTH,
    flex: 1,
    justifyContent: "center",
  },
  tail: {
    borderBottomWidth: OUTLINE_WIDTH,
    borderColor: COLORS.outline,
    borderLeftWidth: OUTLINE_WIDTH,
    height: TAIL_SIZE,
    left: -TAIL_SIZE / 2 - 2,
    position: "absolute",
    top: "45%",
    transform: [{ rotate: "45deg" }],
    width: TAIL_SIZE,
  },
});

export default memo(Host);
