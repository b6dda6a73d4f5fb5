import { memo } from "react";
import { StyleSheet } from "react-native";

import { COLORS } from "../../constants/colors";
import Icon from "../Icon";
import Key from "../Key";
import Text from "../Text";

const MIN_ROW_ASPECT_RATIO = 1.6;

/** A Key with `icon` over `caption`, or beside it when the key is wide. */
const ToolKey = ({ icon, caption, label, width, height, ...keyProps }) => {
  const isRow = width / height >= MIN_ROW_ASPECT_RATIO;
  const side = Math.min(width, height);
  return (
    <Key
      label={label ?? caption}
      style={[{ width, height }, isRow && styles.row]}
      {...keyProps}
    >
      <Icon name={icon} size={side * 0.42} />
      <Text
        variant="heading"
        size={side * (isRow ? 0.34 : 0.24)}
        color={COLORS.textPrimary}
      >
        {caption}
      </Text>
    </Key>
  );
};

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: 6 } });

export default memo(ToolKey);
