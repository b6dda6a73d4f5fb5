import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import Icon from "../../components/Icon";
import Panel from "../../components/Panel";
import PopOnChange from "../../components/PopOnChange";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { formatMessage } from "../../i18n";

const EYE_PATH =
  "M2 12q4-7 10-7t10 7q-4 7-10 7t-10-7zM12 9.5a2.5 2.5 0 1 0 0 5a2.5 2.5 0 0 0 0-5z";
const HAND_PATH =
  "M8.5 14V4a2 2 0 0 1 4 0v5.5l5.5 1q2 .5 2 2.8q0 5-2 8.2H9.5L4 15q-1-2.5 1.5-2.5z";

const PHASE_STYLES = {
  playback: { color: COLORS.blue, path: EYE_PATH },
  input: { color: COLORS.yellow, path: HAND_PATH },
  success: { color: COLORS.green, iconName: "star" },
  mistake: { color: COLORS.coral, iconName: "close" },
};

const PhaseBanner = ({ phase, height }) => {
  const { color, path, iconName } = PHASE_STYLES[phase];
  const message = formatMessage(`games.simon.phases.${phase}`);
  const iconSize = height * 0.56;
  useAnnouncement(message);
  return (
    <PopOnChange value={phase} fromScale={0.85} style={styles.container}>
      <Panel
        color={color}
        style={[styles.banner, { height, borderRadius: height / 2 }]}
      >
        {iconName ? (
          <Icon name={iconName} size={iconSize} />
        ) : (
          <Svg width={iconSize} height={iconSize} viewBox="0 0 24 24">
            <Path
              d={path}
              fill={COLORS.white}
              stroke={COLORS.outline}
              strokeWidth={2.1}
              strokeLinejoin="round"
            />
          </Svg>
        )}
        <Text variant="heading" size={height * 0.41} color={COLORS.textPrimary}>
          {message}
        </Text>
      </Panel>
    </PopOnChange>
  );
};

const styles = StyleSheet.create({
  container: { alignSelf: "center", width: "92%" },
  banner: {
    alignItems: "center",
    flexDirection: "row",
    gap: 10,
    justifyContent: "center",
  },
});

export default memo(PhaseBanner);
