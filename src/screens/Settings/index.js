import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import appConfig from "../../../app.json";
import Button from "../../components/Button";
import ConfirmDialog from "../../components/ConfirmDialog";
import Dialog from "../../components/Dialog";
import Mascot from "../../components/Mascot";
import Panel from "../../components/Panel";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useFeedback } from "../../hooks/useFeedback";
import { formatMessage } from "../../i18n";
import { scoresReset } from "../../store/actions";
import { preferencesChanged, selectPreferences } from "../../store/preferences";
import PlayerNameForm from "../PlayerNameForm";
import ScrollingPage from "../ScrollingPage";

import SettingRow from "./SettingRow";
import Toggle from "./Toggle";

const Settings = () => {
  const dispatch = useDispatch();
  const playFeedback = useFeedback();
  const preferences = useSelector(selectPreferences);
  const [dialogName, setDialogName] = useState(null);
  const [resetMessage, setResetMessage] = useState(null);
  useAnnouncement(resetMessage);

  const closeDialog = () => setDialogName(null);

  const resetScores = () => {
    dispatch(scoresReset());
    setResetMessage(formatMessage("settings.resetDone"));
    closeDialog();
  };

  // The feedback follows the change, so that it demonstrates the new setting.
  const togglePreference = (name) => {
    dispatch(preferencesChanged({ [name]: !preferences[name] }));
    playFeedback("move");
  };

  const renderSwitch = (name, color) => (
    <SettingRow
      role="switch"
      aria-checked={preferences[name]}
      icon={name}
      color={color}
      label={formatMessage(`settings.${name}`)}
      accessory={<Toggle isOn={preferences[name]} />}
      feedback={null}
      onPress={() => togglePreference(name)}
    />
  );

  const dialogs = {
    name: (
      <Dialog
        title={formatMessage("settings.playerName")}
        onDismiss={closeDialog}
      >
        <PlayerNameForm onSaved={closeDialog} />
        <Button label={formatMessage("common.cancel")} onPress={closeDialog} />
      </Dialog>
    ),
    reset: (
      <ConfirmDialog
        title={formatMessage("settings.resetTitle")}
        message={formatMessage("settings.resetMessage")}
        confirmLabel={formatMessage("settings.resetConfirm")}
        onConfirm={resetScores}
        onCancel={closeDialog}
      />
    ),
  };

  return (
    <ScrollingPage
      title={formatMessage("settings.title")}
      color={COLORS.blue}
      overlay={dialogs[dialogName]}
    >
      <Panel style={styles.rows}>
        {renderSwitch("sound", COLORS.yellow)}
        {renderSwitch("vibration", COLORS.teal)}
        <SettingRow
          icon="person"
          color={COLORS.purple}
          label={formatMessage("settings.playerName")}
          caption={preferences.playerName || formatMessage("settings.noName")}
          onPress={() => setDialogName("name")}
        />
      </Panel>
      <Panel style={styles.rows}>
        <SettingRow
          icon="trash"
          color={COLORS.coral}
          label={formatMessage("settings.reset")}
          caption={resetMessage}
          onPress={() => setDialogName("reset")}
        />
        <SettingRow
          icon="document"
          color={COLORS.blue}
          label={formatMessage("settings.licenses")}
          onPress={() => router.navigate("/licenses")}
        />
      </Panel>
      <Panel style={styles.privacy}>
        <Text role="heading" variant="display" size={20}>
          {formatMessage("settings.privacyTitle")}
        </Text>
        <Text size={15} isSecondary>
          {formatMessage("settings.privacy")}
        </Text>
      </Panel>
      <View style={styles.footer}>
        <Mascot size={64} />
        <Text size={14} isSecondary>
          {formatMessage("settings.version", {
            version: appConfig.expo.version,
          })}
        </Text>
      </View>
    </ScrollingPage>
  );
};

const styles = StyleSheet.create({
  rows: { paddingVertical: 6 },
  privacy: { gap: 6, padding: 16 },
  footer: { alignItems: "center" },
});

export default Settings;
