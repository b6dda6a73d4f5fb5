import { StyleSheet, View } from "react-native";

import { SCREEN_PADDING } from "../../constants/theme";
import { useScreenSize } from "../../hooks/useScreenSize";
import { formatMessage } from "../../i18n";
import Button from "../Button";
import Text from "../Text";

const BUTTON_WIDTH = 46;

const ScreenHeader = ({ title, onBack }) => {
  const { isCompact, isTablet } = useScreenSize();
  const phoneTitleSize = isCompact ? 22 : 26;
  return (
    <View style={styles.header}>
      <Button
        label={formatMessage("common.back")}
        icon="back"
        size="small"
        isIconOnly
        onPress={onBack}
      />
      <Text
        role="heading"
        variant="heading"
        size={isTablet ? 34 : phoneTitleSize}
        isCentered
        style={styles.title}
      >
        {title}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    alignItems: "center",
    flexDirection: "row",
    paddingBottom: 8,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 3,
  },
  title: { flex: 1, marginRight: BUTTON_WIDTH, paddingHorizontal: 8 },
});

export default ScreenHeader;
