import { ScrollView, StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { COLORS } from "../../constants/colors";
import { SCREEN_PADDING } from "../../constants/theme";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useTheme } from "../../hooks/useTheme";
import CatFace, { CAT_FACE_VIEW_BOX } from "../CatFace";
import Panel from "../Panel";
import PopIn from "../PopIn";
import Text from "../Text";

/** A centred card with the mascot overhanging its top edge; it scrolls when too tall. */
const EmblemCard = ({
  title,
  message,
  expression,
  hasCrown,
  emblemColor = COLORS.teal,
  children,
}) => {
  const theme = useTheme();
  const { isCompact, isTablet } = useScreenSize();
  const emblemSize = isCompact ? 72 : 116;
  return (
    <ScrollView
      contentContainerStyle={styles.scrollContent}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    >
      <PopIn
        fromScale={0.85}
        style={[styles.card, { maxWidth: isTablet ? 460 : 380 }]}
      >
        <Panel
          color={theme.surface}
          style={[
            styles.panel,
            isCompact && styles.compactPanel,
            {
              marginTop: emblemSize * 0.55,
              paddingTop: emblemSize * 0.45 + 10,
            },
          ]}
        >
          <Text
            role="heading"
            variant="heading"
            size={isCompact ? 24 : 31}
            isCentered
          >
            {title}
          </Text>
          {message && (
            <Text size={17} isSecondary isCentered>
              {message}
            </Text>
          )}
          {children}
        </Panel>
        <View
          style={[
            styles.emblem,
            theme.outlined,
            {
              backgroundColor: emblemColor,
              borderRadius: emblemSize / 2,
              height: emblemSize,
              width: emblemSize,
            },
          ]}
        >
          <Svg width="80%" height="80%" viewBox={CAT_FACE_VIEW_BOX}>
            <CatFace expression={expression} hasCrown={hasCrown} />
          </Svg>
        </View>
      </PopIn>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollContent: {
    alignItems: "center",
    flexGrow: 1,
    justifyContent: "center",
    paddingBottom: 8,
    paddingHorizontal: SCREEN_PADDING + 4,
    paddingTop: 4,
  },
  card: { width: "100%" },
  panel: { borderRadius: 26, gap: 15, padding: 20 },
  compactPanel: { gap: 11, padding: 14 },
  emblem: {
    alignItems: "center",
    alignSelf: "center",
    justifyContent: "center",
    position: "absolute",
    top: 0,
  },
});

export default EmblemCard;
