import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Svg, { Path } from "react-native-svg";

import { INITIAL_CONTROLS } from "./game";
import { createStroke } from "../../components/Drawing/layers";
import { ICONS } from "../../components/Icon/paths";
import Key from "../../components/Key";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { useTouchGesture } from "../../engine/useTouchGesture";
import { formatMessage } from "../../i18n";

const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];
const MIN_CAPTIONED_SIZE = 60;
const KEYS = {
  left: { color: COLORS.blue, icon: ICONS.left.d },
  right: { color: COLORS.blue, icon: ICONS.right.d },
  down: { color: COLORS.blue, icon: ICONS.down.d },
  hold: { color: COLORS.purple, icon: "M4 5h16v11l-8 4l-8-4zM4 10h16" },
  rotate: { color: COLORS.teal, icon: ICONS.restart.d },
  drop: { color: COLORS.yellow, icon: "M7 3.5l5 5l5-5M7 10l5 5l5-5M5 20.5h14" },
};

/**
 * A key centred on (`x`, `y`). It sends `command` on touch-down and repeats
 * it while held, if it is a control. A gesture takes the touch, so that two keys
 * work at once.
 */
const CommandKey = ({ command, controller, isDisabled, size, x, y }) => {
  const { sendCommand, setControl } = controller;
  const isRepeating = command in INITIAL_CONTROLS;
  const gesture = useTouchGesture(
    useMemo(() => {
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
    }, [command, isRepeating, sendCommand, setControl])
  );
  const { color, icon } = KEYS[command];
  const hasCaption = !isRepeating && size >= MIN_CAPTIONED_SIZE;
  const iconSize = size * (hasCaption ? 0.4 : 0.56);
  const label = formatMessage(
    isRepeating ? `directions.${command}` : `games.fallingblocks.${command}`
  );
  const frame = {
    left: x - size / 2,
    top: y - size / 2,
    width: size,
    height: size,
  };
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.target, frame]}>
        <Key
          label={label}
          color={color}
          isDisabled={isDisabled}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => sendCommand(command)}
          style={[styles.key, { borderRadius: size * 0.36 }]}
        >
          <Svg width={iconSize} height={iconSize} viewBox="0 0 24 24">
            <Path
              {...createStroke(icon, 3)}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
          {hasCaption && (
            <Text
              variant="heading"
              size={size * 0.2}
              color={COLORS.textPrimary}
            >
              {label}
            </Text>
          )}
        </Key>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  target: { position: "absolute" },
  key: { boxShadow: "inset 0 4px 0 #FFFFFF8C", flex: 1 },
});

export default memo(CommandKey);
