import { ScrollView, StyleSheet, View } from "react-native";

import SpringPressable from "../../components/SpringPressable";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { CATEGORIES } from "../../constants/games";
import { MIN_TARGET_SIZE, SCREEN_PADDING } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { formatMessage } from "../../i18n";

const CategoryChips = ({ selectedCategory, onSelect }) => {
  const theme = useTheme();
  const selectedTextColor = theme.isDark ? COLORS.textPrimary : COLORS.white;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <View
        role="radiogroup"
        aria-label={formatMessage("home.categories")}
        style={styles.chips}
      >
        {[null, ...CATEGORIES].map((category) => {
          const isSelected = category === selectedCategory;
          const label = formatMessage(`categories.${category ?? "all"}`);
          return (
            <SpringPressable
              key={label}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onSelect(category)}
              style={styles.target}
            >
              <View
                style={[
                  styles.chip,
                  { backgroundColor: isSelected ? theme.text : theme.card },
                ]}
              >
                <Text
                  variant="display"
                  color={isSelected ? selectedTextColor : theme.text}
                >
                  {label}
                </Text>
              </View>
            </SpringPressable>
          );
        })}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING },
  chips: { flexDirection: "row", gap: 6, paddingHorizontal: SCREEN_PADDING },
  target: { justifyContent: "center", minHeight: MIN_TARGET_SIZE },
  chip: { borderRadius: 20, paddingHorizontal: 14, paddingVertical: 9 },
});

export default CategoryChips;
