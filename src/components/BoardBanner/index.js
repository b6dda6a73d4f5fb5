import { StyleSheet } from "react-native";

import { COLORS } from "../../constants/colors";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useScreenSize } from "../../hooks/useScreenSize";
import Callout from "../Callout";
import Text from "../Text";

/** Pops `message` up over the middle of its parent and announces it. */
const BoardBanner = ({ message }) => {
  const { isTablet } = useScreenSize();
  useAnnouncement(message);
  return (
    <Callout style={styles.banner}>
      <Text
        variant="heading"
        size={isTablet ? 44 : 26}
        color={COLORS.textPrimary}
        isCentered
      >
        {message}
      </Text>
    </Callout>
  );
};

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 20, paddingVertical: 12 },
});

export default BoardBanner;
