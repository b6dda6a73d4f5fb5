import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useScreenSize } from "../../hooks/useScreenSize";
import Panel from "../Panel";
import PopIn from "../PopIn";
import Text from "../Text";

/** Pops `message` up over the middle of its parent and announces it. */
const BoardBanner = ({ message }) => {
  const { isTablet } = useScreenSize();
  useAnnouncement(message);
  return (
    <View style={styles.layer}>
      <PopIn>
        <Panel color={COLORS.yellow} style={styles.banner}>
          <Text
            variant="heading"
            size={isTablet ? 44 : 26}
            color={COLORS.textPrimary}
            isCentered
          >
            {message}
          </Text>
        </Panel>
      </PopIn>
    </View>
  );
};

const styles = StyleSheet.create({
  layer: {
    alignItems: "center",
    inset: 0,
    justifyContent: "center",
    pointerEvents: "none",
    position: "absolute",
  },
  banner: { paddingHorizontal: 20, paddingVertical: 12 },
});

export default BoardBanner;
