import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";

import { COLORS } from "../../constants/colors";

import PowerUpIcon, { POWER_UP_COLORS } from "./PowerUpIcon";
import { EFFECT_STEPS, POWER_UP_RADIUS } from "./powerUps";

const SWAY_RADIANS = 0.25;
const SWAY_PERIOD_UNITS = 7;

const FallingPowerUp = memo(function FallingPowerUp({ state, kind, scale }) {
  const size = 2.3 * POWER_UP_RADIUS * scale;
  const motionStyle = useAnimatedStyle(() => {
    const powerUp = state.get().powerUps.find((other) => other.kind === kind);
    if (!powerUp) {
      return { opacity: 0 };
    }
    const angle = SWAY_RADIANS * Math.sin(powerUp.y / SWAY_PERIOD_UNITS);
    return {
      opacity: 1,
      transform: [
        { translateX: powerUp.x * scale - size / 2 },
        { translateY: powerUp.y * scale - size / 2 },
        { rotate: `${angle.toFixed(3)}rad` },
      ],
    };
  });
  return (
    <Animated.View style={[styles.powerUp, motionStyle]}>
      <PowerUpIcon kind={kind} size={size} />
    </Animated.View>
  );
});

const EffectTimer = memo(function EffectTimer({ state, kind, scale }) {
  const fraction = useDerivedValue(
    () => state.get().effectSteps[kind] / EFFECT_STEPS[kind]
  );
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: fraction.get() > 0 ? 1 : 0,
  }));
  const barStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: fraction.get() }],
  }));
  return (
    <Animated.View style={[styles.timer, visibilityStyle]}>
      <PowerUpIcon kind={kind} size={8 * scale} />
      <View style={[styles.track, { width: 18 * scale, height: 3 * scale }]}>
        <Animated.View
          style={[
            styles.bar,
            { backgroundColor: POWER_UP_COLORS[kind] },
            barStyle,
          ]}
        />
      </View>
    </Animated.View>
  );
});

/** Draws the falling power-ups and the time left on each effect. */
const PowerUpLayer = ({ state, scale, fallingKinds, activeKinds }) => (
  <>
    <View style={[styles.timers, { padding: 2.5 * scale }]}>
      {activeKinds.map((kind) => (
        <EffectTimer key={kind} state={state} kind={kind} scale={scale} />
      ))}
    </View>
    {fallingKinds.map((kind) => (
      <FallingPowerUp key={kind} state={state} kind={kind} scale={scale} />
    ))}
  </>
);

const styles = StyleSheet.create({
  powerUp: { left: 0, position: "absolute", top: 0 },
  timers: { flexDirection: "row", gap: 12 },
  timer: { alignItems: "center", flexDirection: "row", gap: 3 },
  track: { backgroundColor: COLORS.outline, borderRadius: 10, padding: 2 },
  bar: { borderRadius: 8, flex: 1, transformOrigin: "left" },
});

export default PowerUpLayer;
