import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { getActivationProps } from "../../components/GestureCell/activation";

/**
 * The board of a paddle game. `gesture` is attached outside `shakeStyle`, so a
 * shake does not move its coordinates. A screen reader can call `onActivate`.
 */
const CourtView = ({ gesture, label, shakeStyle, onActivate, children }) => (
  <GestureDetector gesture={gesture}>
    <View
      accessible
      role="img"
      aria-label={label}
      {...(onActivate && getActivationProps(onActivate))}
      style={styles.touchArea}
    >
      <Animated.View style={[styles.content, shakeStyle]}>
        {children}
      </Animated.View>
    </View>
  </GestureDetector>
);

const styles = StyleSheet.create({
  touchArea: { flex: 1 },
  content: { flex: 1, pointerEvents: "none" },
});

export default CourtView;
