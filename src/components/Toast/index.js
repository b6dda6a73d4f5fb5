import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { COLORS } from "../../constants/colors";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { usePausableTimeout } from "../../hooks/usePausableTimeout";
import { useScreenSize } from "../../hooks/useScreenSize";
import { formatMessage } from "../../i18n";
import { toastHidden } from "../../store/transient";
import Icon from "../Icon";
import Panel from "../Panel";
import PopIn from "../PopIn";
import Text from "../Text";

const DISPLAY_DURATION_MS = 4000;

const Toast = () => {
  const dispatch = useDispatch();
  const { insets } = useScreenSize();
  const toast = useSelector((state) => state.transient.toast);
  const message = toast && formatMessage(toast.messageKey);
  useAnnouncement(message);
  usePausableTimeout(
    () => dispatch(toastHidden()),
    toast ? DISPLAY_DURATION_MS : null,
    { restartKey: toast }
  );
  if (!toast) {
    return null;
  }
  return (
    <View style={[styles.container, { top: insets.top + 3 }]}>
      <PopIn>
        <Panel role="alert" color={COLORS.coral} style={styles.toast}>
          <Icon name="warning" />
          <Text size={17} color={COLORS.textPrimary}>
            {message}
          </Text>
        </Panel>
      </PopIn>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    alignSelf: "center",
    pointerEvents: "none",
    position: "absolute",
  },
  toast: {
    alignItems: "center",
    flexDirection: "row",
    gap: 8,
    minHeight: 46,
    paddingHorizontal: 14,
  },
});

export default Toast;
