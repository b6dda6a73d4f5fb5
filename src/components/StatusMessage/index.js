import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useScreenSize } from "../../hooks/useScreenSize";
import Text from "../Text";

export const STATUS_MESSAGE_HEIGHT = 40;

/** Up to two lines that tell the player what to do; each change is announced. */
const StatusMessage = ({ message }) => {
  const { isTablet } = useScreenSize();
  useAnnouncement(message);
  return (
    <View style={styles.container}>
      <Text variant="display" size={isTablet ? 23 : 20} isCentered>
        {message}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { justifyContent: "center", minHeight: STATUS_MESSAGE_HEIGHT },
});

export default memo(StatusMessage);
