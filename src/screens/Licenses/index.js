import { useState } from "react";
import { StyleSheet } from "react-native";

import Icon from "../../components/Icon";
import Panel from "../../components/Panel";
import SpringPressable from "../../components/SpringPressable";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { useTheme } from "../../hooks/useTheme";
import { formatMessage } from "../../i18n";
import ScrollingPage from "../ScrollingPage";

import licenses from "./licenses.json";

const Notice = ({ name, text }) => {
  const theme = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Panel>
      <SpringPressable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Text variant="display" size={19} style={styles.name}>
          {name}
        </Text>
        <Icon
          name={isExpanded ? "up" : "down"}
          size={20}
          color={theme.textSecondary}
        />
      </SpringPressable>
      {isExpanded && (
        <Text size={14} isSecondary style={styles.text}>
          {text}
        </Text>
      )}
    </Panel>
  );
};

const Licenses = () => (
  <ScrollingPage title={formatMessage("settings.licenses")} color={COLORS.blue}>
    <Text isCentered>{formatMessage("settings.licensesIntro")}</Text>
    {licenses.notices.map((notice) => (
      <Notice key={notice.name} {...notice} />
    ))}
    <Notice
      name={formatMessage("settings.libraries")}
      text={licenses.libraries.join("\n")}
    />
  </ScrollingPage>
);

const styles = StyleSheet.create({
  header: { alignItems: "center", flexDirection: "row", padding: 16 },
  name: { flex: 1 },
  text: { paddingBottom: 16, paddingHorizontal: 16 },
});

export default Licenses;
