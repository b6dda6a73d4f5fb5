import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import Deferred from "../../components/Deferred";
import PopOnChange from "../../components/PopOnChange";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { OUTLINE_WIDTH, RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

import FloatingCat from "./FloatingCat";
import { MIN_SCENE_SIZE } from "./geometry";
import { getBalloonsLabel } from "./messages";
import Scenery from "./Scenery";

const BALLOON_ICON_PATH =
  "M12 17c-4-1-6.5-4.5-6.5-8a6.5 6.5 0 0 1 13 0c0 3.5-2.5 7-6.5 8q-2 3 1 5.5";

const Scene = ({
  balloonCount,
  wordNumber,
  expression,
  width,
  height,
  fontScale,
  isPaused,
}) => {
  const theme = useTheme();
  const scale = Math.min(
    width / MIN_SCENE_SIZE.width,
    height / MIN_SCENE_SIZE.height
  );
  const skyColor = theme.isDark ? theme.getTint(COLORS.blue) : COLORS.blue;
  return (
    <View
      accessible
      role="img"
      aria-label={getBalloonsLabel(balloonCount)}
      style={[styles.scene, { backgroundColor: skyColor, height }]}
    >
      <Deferred isMountDeferred>
        <Scenery width={width} height={height} scale={scale} />
      </Deferred>
      <FloatingCat
        balloonCount={balloonCount}
        wordNumber={wordNumber}
        expression={expression}
        scale={scale}
        isPaused={isPaused}
      />
      <PopOnChange value={balloonCount} fromScale={1.3} style={styles.counter}>
        <Svg width={22 * fontScale} height={22 * fontScale} viewBox="0 0 24 24">
          <Path
            d={BALLOON_ICON_PATH}
            fill={COLORS.coral}
            stroke={COLORS.outline}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
        <Text
          variant="display"
          size={20 * fontScale}
          color={COLORS.textPrimary}
        >
          {balloonCount}
        </Text>
      </PopOnChange>
    </View>
  );
};

const styles = StyleSheet.create({
  scene: {
    borderTopLeftRadius: RADII.panel - OUTLINE_WIDTH,
    borderTopRightRadius: RADII.panel - OUTLINE_WIDTH,
    overflow: "hidden",
  },
  counter: {
    alignItems: "center",
    backgroundColor: COLORS.white,
    borderColor: COLORS.outline,
    borderRadius: RADII.button,
    borderWidth: 2.5,
    flexDirection: "row",
    left: 8,
    paddingLeft: 3,
    paddingRight: 9,
    paddingVertical: 2,
    position: "absolute",
    top: 8,
  },
});

export default memo(Scene);
