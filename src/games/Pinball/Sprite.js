import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";
import Svg, { G } from "react-native-svg";

import { PEN } from "./drawings";

/** Draws `children` in a square of `size` points that reaches `radius` game units from the origin. */
export const Drawing = ({ radius, size, children }) => (
  <Svg
    width={size}
    height={size}
    viewBox={`${-radius} ${-radius} ${2 * radius} ${2 * radius}`}
  >
    <G {...PEN}>{children}</G>
  </Svg>
);

/**
 * A moving part centred on `position`. `animation.getValue(state, id)` returns a
 * primitive, so `animation.getStyle(value, scale)` runs only when that changes.
 */
const Sprite = ({
  state,
  scale,
  position,
  radius,
  animation,
  id,
  children,
}) => {
  const { getValue, getStyle } = animation;
  const value = useDerivedValue(() => getValue(state.get(), id));
  const style = useAnimatedStyle(() => getStyle(value.get(), scale));
  const left = (position[0] - radius) * scale;
  const top = (position[1] - radius) * scale;
  return (
    <Animated.View style={[styles.sprite, { left, top }, style]}>
      <Drawing radius={radius} size={2 * radius * scale}>
        {children}
      </Drawing>
    </Animated.View>
  );
};

const styles = StyleSheet.create({ sprite: { position: "absolute" } });

export default Sprite;
