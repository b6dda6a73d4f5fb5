import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { MIN_TARGET_SIZE, RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import Icon from "../Icon";
import Panel from "../Panel";
import SpringPressable from "../SpringPressable";
import Text from "../Text";

/** Each of `segments` is `{ value, label, caption?, icon? }`. */
const SegmentedControl = ({ label, segments, value, onChange, style }) => {
  const theme = useTheme();
  return (
    <Panel role="radiogroup" aria-label={label} style={[styles.control, style]}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const selectedColor = theme.isDark ? COLORS.textPrimary : COLORS.white;
        const color = isSelected ? selectedColor : theme.text;
        return (
          <SpringPressable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: theme.text },
            ]}
          >
            {segment.icon && (
              <Icon name={segment.icon} size={19} color={color} />
            )}
            <View style={styles.texts}>
              <Text variant="display" size={17} color={color} isCentered>
                {segment.label}
              </Text>
              {segment.caption && (
                <Text size={12} color={color} isCentered>
                  {segment.caption}
                </Text>
              )}
            </View>
          </SpringPressable>
        );
      })}
    </Panel>
  );
};

const styles = StyleSheet.create({
  control: { borderRadius: RADII.button + 2, flexDirection: "row", padding: 2 },
  segment: {
    alignItems: "center",
    borderRadius: RADII.button - 3,
    flex: 1,
    flexDirection: "row",
    gap: 6,
    justifyContent: "center",
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 4,
  },
  texts: { flexShrink: 1 },
});

export default SegmentedControl;
