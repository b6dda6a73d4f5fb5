import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
} from "react-native-reanimated";

import Deferred from "../../components/Deferred";
import { COLORS } from "../../constants/colors";
import { useScreenSize } from "../../hooks/useScreenSize";
import { listIndexes } from "../grid";
import { PARTICLE_COUNT } from "../particles";

const PARTICLE_SIZE = 11;
const TABLET_MAGNIFICATION = 1.8;

const Particle = ({ state, index, scale, magnification }) => {
  // Reanimated skips the update when every value is identical, as in an idle particle.
  const style = useAnimatedStyle(() => {
    const { x, y, life, color } = state.get().particlePool.particles[index];
    if (life === 0) {
      return { opacity: 0 };
    }
    return {
      opacity: 1,
      backgroundColor: color,
      transform: [
        { translateX: x * scale },
        { translateY: y * scale },
        { scale: (0.3 + life) * magnification },
        { rotate: `${Math.round(life * 170)}deg` },
      ],
    };
  });
  return <Animated.View style={[styles.particle, style]} />;
};

/** Draws `state.particlePool` over its parent, at `scale` points a game unit. */
const ParticleLayer = ({ state, scale }) => {
  const magnification = useScreenSize().isTablet ? TABLET_MAGNIFICATION : 1;
  return useReducedMotion() ? null : (
    <View style={styles.layer}>
      <Deferred isMountDeferred>
        {listIndexes(PARTICLE_COUNT).map((index) => (
          <Particle
            key={index}
            state={state}
            index={index}
            scale={scale}
            magnification={magnification}
          />
        ))}
      </Deferred>
    </View>
  );
};

const styles = StyleSheet.create({
  layer: { inset: 0, pointerEvents: "none", position: "absolute" },
  particle: {
    borderColor: COLORS.outline,
    borderRadius: 3,
    borderWidth: 1.5,
    height: PARTICLE_SIZE,
    left: -PARTICLE_SIZE / 2,
    position: "absolute",
    top: -PARTICLE_SIZE / 2,
    width: PARTICLE_SIZE,
  },
});

export default memo(ParticleLayer);
