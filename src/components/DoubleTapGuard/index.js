import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { usePausableTimeout } from "../../hooks/usePausableTimeout";

const GUARD_DURATION_MS = 250;

/**
 * Blocks touches briefly after `value` changes, so that the second tap of a
 * double tap misses a control that has just replaced another.
 */
const DoubleTapGuard = ({ value, style, children }) => {
  const [settledValue, setSettledValue] = useState(value);
  const isGuarding = value !== settledValue;
  usePausableTimeout(
    () => setSettledValue(value),
    isGuarding ? GUARD_DURATION_MS : null,
    { restartKey: value }
  );
  return (
    <View collapsable={false} style={[style, isGuarding && styles.blocked]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({ blocked: { pointerEvents: "none" } });

export default DoubleTapGuard;
