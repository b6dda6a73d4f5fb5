import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import { createStroke } from "../../components/Drawing/layers";
import { ICONS } from "../../components/Icon/paths";
import Text from "../../components/Text";
import TouchDownKey from "../../components/TouchDownKey";
import { COLORS } from "../../constants/colors";
import { formatMessage } from "../../i18n";

import { INITIAL_CONTROLS } from "./game";

const MIN_CAPTIONED_SIZE = 60;
const KEYS = {
  left: { color: COLORS.blue, icon: ICONS.left.d },
  right: { color: COLORS.blue, icon: ICONS.right.d },
  down: { color: COLORS.blue, icon: ICONS.down.d },
  hold: { color: COLORS.purple, icon: "M4 5h16v11l-8 4l-8-4zM4 10h16" },
  rotate: { color: COLORS.teal, icon: ICONS.restart.d },
  drop: { color: COLORS.yellow, icon: "M7 3.5l5 5l5-5M7 10l5 5l5-5M5 20.5h14" },
};

/** A key centred on (`x`, `y`). The pad's gesture takes touches; only a screen reader calls `onActivate`. */
const CommandKey = ({ command, onActivate, isDisabled, size, x, y }) => {
  const isArrow = command in INITIAL_CONTROLS;
  const { color, icon } = KEYS[command];
  const hasCaption = !isArrow && size >= MIN_CAPTIONED_SIZE;
  const iconSize = size * (hasCaption ? 0.4 : 0.56);
  const label = formatMessage(
    isArrow ? `directions.${command}` : `games.fallingblocks.${command}`
  );
  const frame = {
    left: x - size / 2,
    top: y - size / 2,
    width: size,
    height: size,
    borderRadius: size * 0.36,
  };
  return (
    <TouchDownKey
      label={label}
      color={color}
      isDisabled={isDisabled}
      hasGesture
      onActivate={() => onActivate(command)}
      style={[styles.key, frame]}
    >
      <Svg width={iconSize} height={iconSize} viewBox="0 0 24 24">
        <Path
          {...createStroke(icon, 3)}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      {hasCaption && (
        <Text variant="heading" size={size * 0.2} color={COLORS.textPrimary}>
          {label}
        </Text>
      )}
    </TouchDownKey>
  );
};

const styles = StyleSheet.create({
  key: { boxShadow: "inset 0 4px 0 #FFFFFF8C", position: "absolute" },
});

export default memo(CommandKey);
