import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { INITIAL_CONTROLS } from "./game";
import Key from "../../components/Key";
import { useTouchGesture } from "../../engine/useTouchGesture";

const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];

/**
 * Sends `command` on touch-down and repeats it while held, if it is a control.
 * A gesture takes the touch, so that two keys work at once.
 */
const CommandKey = ({ command, controller, style, ...keyProps }) => {
  const { sendCommand, setControl } = controller;
  const gesture = useTouchGesture(
    useMemo(() => {
      const isRepeating = command in INITIAL_CONTROLS;
      return {
        onTouchDown: () => {
          "worklet";
          sendCommand(command);
          if (isRepeating) {
            setControl(command, true);
          }
        },
        onTouchUp: () => {
          "worklet";
          if (isRepeating) {
            setControl(command, false);
          }
        },
      };
    }, [command, sendCommand, setControl])
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={style}>
        <Key
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => sendCommand(command)}
          style={styles.key}
          {...keyProps}
        />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({ key: { flex: 1 } });

export default CommandKey;
