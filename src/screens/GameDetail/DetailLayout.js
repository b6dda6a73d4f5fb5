import { ScrollView, StyleSheet, View } from "react-native";

import { SCREEN_PADDING } from "../../constants/theme";
import { useScreenSize } from "../../hooks/useScreenSize";

/** One scrolling column above `footer`, or two columns in landscape. */
const DetailLayout = ({ summary, choices, footer }) => {
  const { isLandscape, isCompact } = useScreenSize();
  if (isLandscape) {
    return (
      <ScrollView contentContainerStyle={styles.columns}>
        <View style={styles.summaryColumn}>{summary}</View>
        <View style={styles.choicesColumn}>
          {choices}
          {footer}
        </View>
      </ScrollView>
    );
  }
  return (
    <>
      <ScrollView
        contentContainerStyle={[
          styles.column,
          styles.scrollContent,
          isCompact && styles.compactContent,
        ]}
      >
        {summary}
        {choices}
      </ScrollView>
      <View style={[styles.column, styles.footer]}>{footer}</View>
    </>
  );
};

const styles = StyleSheet.create({
  column: {
    alignSelf: "center",
    maxWidth: 680,
    paddingHorizontal: SCREEN_PADDING,
    width: "100%",
  },
  scrollContent: { flexGrow: 1, gap: 18, paddingBottom: 10, paddingTop: 8 },
  compactContent: { gap: 12, paddingTop: 4 },
  footer: { paddingBottom: 4, paddingTop: 6 },
  columns: {
    alignItems: "center",
    flexDirection: "row",
    flexGrow: 1,
    gap: 40,
    padding: 40,
  },
  summaryColumn: { flex: 3 },
  choicesColumn: { flex: 2, gap: 24 },
});

export default DetailLayout;
