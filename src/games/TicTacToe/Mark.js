import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import OutlinedStroke, { DRAW_DURATION_MS } from "./OutlinedStroke";
import PopIn from "../../components/PopIn";
import { COLORS, PLAYER_COLORS } from "../../constants/colors";

const VIEW_BOX = "0 0 100 100";

// Indexed by player number - 1: a smiling cross, and a ring that is a cat's head.
const SHAPES = [
  {
    stroke: { d: "M24 24L76 76M76 24L24 76", length: 74, width: 22 },
    shine: "M21 23l3-3M72 23l3-3",
    eyes: "M43 46v2M57 46v2",
    happyEyes: "M40 48q3-5 6 0M54 48q3-5 6 0",
    mouth: "M45 55q5 5 10 0",
  },
  {
    stroke: {
      d: "M50 25a29 29 0 0 0 0 58a29 29 0 0 0 0-58",
      length: 183,
      width: 14,
    },
    ears: "M17 36L16 10L39 19Q24 24 17 36ZM83 36L84 10L61 19Q76 24 83 36Z",
    shine: "M24 42q3-7 9-11",
    eyes: "M42 49v2M58 49v2",
    happyEyes: "M39 51q3-5 6 0M55 51q3-5 6 0",
    mouth: "M43 59q3.5 4.5 7 0q3.5 4.5 7 0",
  },
];

/** An X or an O. With `isAnimated` it draws itself, and then its face pops in. */
const Mark = ({ playerNumber, size, isAnimated = false, isHappy = false }) => {
  const { stroke, ears, shine, eyes, happyEyes, mouth } =
    SHAPES[playerNumber - 1];
  const color = PLAYER_COLORS[playerNumber - 1];
  const face = (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <G
        fill="none"
        stroke={COLORS.outline}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {ears && (
          <>
            <Path d={ears} fill={COLORS.pink} />
            <Path
              d="M50 34a20 20 0 0 0 0 40a20 20 0 0 0 0-40"
              fill={COLORS.surface}
            />
          </>
        )}
        <Path d={shine} stroke={COLORS.white} />
        <Path d={isHappy ? happyEyes : eyes} strokeWidth={isHappy ? 3 : 5.5} />
        <Path d={mouth} strokeWidth={2.8} />
      </G>
    </Svg>
  );
  return (
    <View style={{ height: size, width: size }}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <OutlinedStroke
          {...stroke}
          color={color}
          outlineWidth={3.5}
          isAnimated={isAnimated}
        />
      </Svg>
      {isAnimated ? (
        <PopIn fromScale={0} delayMs={DRAW_DURATION_MS / 2} style={styles.face}>
          {face}
        </PopIn>
      ) : (
        <View style={styles.face}>{face}</View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ face: { inset: 0, position: "absolute" } });

export default memo(Mark);
