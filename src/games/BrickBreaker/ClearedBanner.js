import { StyleSheet } from "react-native";

import Mascot from "../../components/Mascot";
import Panel from "../../components/Panel";
import PopIn from "../../components/PopIn";
import Text from "../../components/Text";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { formatMessage } from "../../i18n";

import { STAGE_POINTS } from "./game";

const ClearedBanner = ({ scale }) => {
  const message = formatMessage("games.brickbreaker.cleared");
  useAnnouncement(message);
  return (
    <PopIn style={styles.layer}>
      <Panel style={[styles.banner, { padding: 6 * scale }]}>
        <Mascot expression="cheering" size={28 * scale} />
        <Text variant="heading" size={8 * scale}>
          {message}
        </Text>
        <Text variant="display" size={6 * scale} isSecondary>
          {formatMessage("common.pointsGained", { points: STAGE_POINTS })}
        </Text>
      </Panel>
    </PopIn>
  );
};

const styles = StyleSheet.create({
  layer: {
    alignItems: "center",
    inset: 0,
    justifyContent: "center",
    position: "absolute",
  },
  banner: { alignItems: "center", gap: 2 },
});

export default ClearedBanner;
