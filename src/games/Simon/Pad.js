import { memo, useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from "react-native-reanimated";

import GestureCell from "../../components/GestureCell";
import { COLORS, mixColors } from "../../constants/colors";
import { OUTLINE_WIDTH } from "../../constants/theme";
import { useTouchGesture } from "../../engine/useTouchGesture";
import { formatMessage } from "../../i18n";

import { PADS } from "./pads";
import PadSymbol from "./PadSymbol";

const FADE_STEPS = 6;
const PRESS_STEPS = 18;
const PRESS_DEPTH = 0.07;

const Pad = ({ state, index, size, isEnabled, isWrong, onTap }) => {
  const { name, color, outerCorner, symbolPath } = PADS[index];
  const pressDepth = useReducedMotion() ? 0 : PRESS_DEPTH;
  const handleTouchDown = useCallback(() => {
    "worklet";
    onTap(index);
  }, [onTap, index]);
  const gesture = useTouchGesture({ onTouchDown: handleTouchDown });

  const lightOpacity = useDerivedValue(() => {
    const { litPad, flashSteps, flashAgeSteps } = state.get();
    return litPad === index
      ? Math.min(1, (flashSteps - flashAgeSteps) / FADE_STEPS)
      : 0;
  });
  const scale = useDerivedValue(() => {
    const { litPad, flashAgeSteps } = state.get();
    return litPad === index
      ? 1 - pressDepth * Math.max(0, 1 - flashAgeSteps / PRESS_STEPS)
      : 1;
  });
  const lightStyle = useAnimatedStyle(() => ({ opacity: lightOpacity.get() }));
  const pressStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  const shapeStyle = { borderRadius: size * 0.12, [outerCorner]: size * 0.46 };
  const bevelHeight = Math.round(size * 0.05);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.target}>
        <GestureCell
          aria-disabled={!isEnabled}
          label={formatMessage(`games.simon.pads.${name}`)}
          onActivate={handleTouchDown}
          style={styles.target}
        >
          <Animated.View style={[styles.layers, pressStyle]}>
            <View
              style={[
                styles.face,
                shapeStyle,
                {
                  backgroundColor: isWrong ? COLORS.gray : color,
                  boxShadow: `inset 0 ${-bevelHeight}px 0 #241F3A24, inset 0 ${bevelHeight / 2}px 0 #FFFFFF8C`,
                },
              ]}
            >
              <PadSymbol
                path={symbolPath}
                size={size * 0.8}
                appearance={isWrong ? "wrong" : "unlit"}
                fill={isWrong ? COLORS.gray : color}
              />
            </View>
            <Animated.View
              testID={`light-${name}`}
              style={[
                styles.face,
                shapeStyle,
                {
                  backgroundColor: mixColors(color, COLORS.white, 0.45),
                  boxShadow: `0 0 0 ${bevelHeight * 0.9}px ${COLORS.white}, 0 0 ${bevelHeight * 3}px ${bevelHeight}px ${color}`,
                },
                lightStyle,
              ]}
            >
              <PadSymbol
                path={symbolPath}
                size={size * 0.94}
                appearance="lit"
                fill={color}
              />
            </Animated.View>
          </Animated.View>
        </GestureCell>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  target: { flex: 1 },
  layers: { flex: 1, pointerEvents: "none" },
  face: {
    alignItems: "center",
    borderColor: COLORS.outline,
    borderWidth: OUTLINE_WIDTH,
    inset: 0,
    justifyContent: "center",
    position: "absolute",
  },
});

export default memo(Pad);
