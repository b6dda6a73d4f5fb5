import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import Icon from "../../components/Icon";
import PopIn from "../../components/PopIn";
import SpringPressable from "../../components/SpringPressable";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { OUTLINE_WIDTH } from "../../constants/theme";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useTheme } from "../../hooks/useTheme";

const CARD_RADIUS = 20;

const GameChoice = ({ game, isSelected, onSelect }) => {
  const theme = useTheme();
  const { isCompact, isTablet } = useScreenSize();
  return (
    <SpringPressable
      role="radio"
      aria-label={game.title}
      aria-checked={isSelected}
      onPress={() => onSelect(game.id)}
      style={[
        styles.card,
        theme.outlined,
        { backgroundColor: isSelected ? theme.text : theme.card },
      ]}
    >
      <View style={[styles.artwork, { aspectRatio: isCompact ? 1.4 : 1.1 }]}>
        <Image source={game.art} accessibilityLabel="" style={styles.image} />
      </View>
      <Text
        variant="display"
        size={isTablet ? 24 : 17}
        color={isSelected ? theme.surface : theme.text}
        isCentered
        style={styles.title}
      >
        {game.title}
      </Text>
      {isSelected && (
        <PopIn style={styles.check}>
          <Icon name="check" size={18} />
        </PopIn>
      )}
    </SpringPressable>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, flex: 1 },
  artwork: {
    borderBottomWidth: OUTLINE_WIDTH,
    borderColor: COLORS.outline,
    borderTopLeftRadius: CARD_RADIUS - OUTLINE_WIDTH,
    borderTopRightRadius: CARD_RADIUS - OUTLINE_WIDTH,
    overflow: "hidden",
  },
  image: { flex: 1 },
  title: { paddingHorizontal: 4, paddingVertical: 9 },
  check: {
    backgroundColor: COLORS.green,
    borderColor: COLORS.outline,
    borderRadius: 17,
    borderWidth: OUTLINE_WIDTH,
    left: -8,
    padding: 5,
    position: "absolute",
    top: -10,
  },
});

export default GameChoice;
