import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import Icon from "../../components/Icon";
import Text from "../../components/Text";
import TouchDownKey from "../../components/TouchDownKey";
import { COLORS } from "../../constants/colors";

import { formatGameMessage } from "./messages";

const KEY_ROWS = [
  ["1", "2", "3", "backspace"],
  ["4", "5", "6", "minus"],
  ["7", "8", "9", "0"],
];
const COMMAND_COLORS = { backspace: COLORS.coral, minus: COLORS.blue };

const KeyFace = memo(function KeyFace({ name, size }) {
  if (name === "backspace") {
    return <Icon name="backspace" size={size} />;
  }
  if (name === "minus") {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d="M6 12h12"
          stroke={COLORS.outline}
          strokeWidth={3.6}
          strokeLinecap="round"
        />
      </Svg>
    );
  }
  return (
    <Text variant="display" size={size} color={COLORS.textPrimary}>
      {name}
    </Text>
  );
});

/** Calls `onKeyPress` with a digit, "minus" or "backspace". */
const Keypad = ({ scale, isDisabled, onKeyPress }) => (
  <View style={[styles.keypad, { gap: 5 * scale }]}>
    {KEY_ROWS.map((names) => (
      <View key={names[0]} style={[styles.row, { gap: 6 * scale }]}>
        {names.map((name) => (
          <TouchDownKey
            key={name}
            label={
              name in COMMAND_COLORS ? formatGameMessage(`keys.${name}`) : name
            }
            color={COMMAND_COLORS[name]}
            isDisabled={isDisabled}
            onActivate={() => onKeyPress(name)}
            style={styles.key}
          >
            <KeyFace name={name} size={24 * scale} />
          </TouchDownKey>
        ))}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  keypad: { flex: 1 },
  row: { flex: 1, flexDirection: "row" },
  key: { flex: 1 },
});

export default memo(Keypad);
