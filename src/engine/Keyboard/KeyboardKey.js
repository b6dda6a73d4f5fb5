import { memo } from "react";
import { StyleSheet } from "react-native";

import GestureCell from "../../components/GestureCell";
import Icon from "../../components/Icon";
import { getKeyStyle } from "../../components/Key/style";
import LetterStateBadge, {
  LETTER_STATE_COLORS,
} from "../../components/LetterStateBadge";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";

const ACTION_ICONS = { delete: "backspace", enter: "right" };

const KeyboardKey = ({
  name,
  frame,
  state,
  color = LETTER_STATE_COLORS[state],
  getLabel,
  onPress,
}) => (
  <GestureCell
    label={getLabel(name, state)}
    onActivate={() => onPress(name)}
    style={getKeyStyle({ color, style: [styles.key, frame] })}
  >
    {name in ACTION_ICONS ? (
      <Icon name={ACTION_ICONS[name]} size={frame.height * 0.5} />
    ) : (
      <Text
        variant="heading"
        size={frame.height * (state ? 0.37 : 0.42)}
        color={COLORS.textPrimary}
      >
        {name}
      </Text>
    )}
    {state && (
      <LetterStateBadge
        state={state}
        size={frame.height * 0.28}
        style={styles.badge}
      />
    )}
  </GestureCell>
);

const styles = StyleSheet.create({
  key: { borderRadius: 9, position: "absolute" },
  badge: { flexShrink: 0 },
});

export default memo(KeyboardKey);
