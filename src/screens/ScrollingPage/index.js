import { ScrollView, StyleSheet } from "react-native";

import Screen from "../../components/Screen";
import ScreenHeader from "../../components/ScreenHeader";
import { SCREEN_PADDING } from "../../constants/theme";
import { useScreenSize } from "../../hooks/useScreenSize";
import { navigateBack } from "../navigation";

/** A titled screen with a Back button and one scrolling column. */
const ScrollingPage = ({ title, maxWidth = 620, children, ...screenProps }) => {
  const { insets } = useScreenSize();
  return (
    <Screen hasBottomInset={false} {...screenProps}>
      <ScreenHeader title={title} onBack={navigateBack} />
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[
          styles.content,
          { maxWidth, paddingBottom: insets.bottom + 8 },
        ]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {
    alignSelf: "center",
    flexGrow: 1,
    gap: 18,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 8,
    width: "100%",
  },
});

export default ScrollingPage;
