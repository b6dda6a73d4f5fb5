import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Button from "../../components/Button";
import Text from "../../components/Text";
import TextField from "../../components/TextField";
import { COLORS } from "../../constants/colors";
import { parsePlayerName } from "../../friends/playerName";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useFeedback } from "../../hooks/useFeedback";
import { useTheme } from "../../hooks/useTheme";
import { formatMessage } from "../../i18n";
import { savePlayerName } from "../../store/thunks";

// Longer than any valid name, so that a long one gets the error instead of being cut.
const MAX_INPUT_LENGTH = 64;

const PlayerNameForm = ({ onSaved }) => {
  const dispatch = useDispatch();
  const theme = useTheme();
  const playFeedback = useFeedback();
  const storedName = useSelector((state) => state.preferences.playerName);
  const [text, setText] = useState(storedName);
  const [isInvalid, setIsInvalid] = useState(false);
  const message = formatMessage(
    isInvalid ? "playerName.invalid" : "playerName.rule"
  );
  useAnnouncement(isInvalid && message);

  const changeText = (newText) => {
    setText(newText);
    setIsInvalid(false);
  };

  const submitName = () => {
    const playerName = parsePlayerName(text);
    playFeedback(playerName ? "tap" : "invalid");
    setIsInvalid(!playerName);
    if (playerName) {
      dispatch(savePlayerName(playerName));
      onSaved();
    }
  };

  return (
    <>
      <View style={styles.field}>
        <TextField
          label={formatMessage("playerName.label")}
          placeholder={formatMessage("playerName.placeholder")}
          icon={isInvalid ? "warning" : "person"}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitName}
          autoCapitalize="words"
          autoFocus
          enterKeyHint="done"
          maxLength={MAX_INPUT_LENGTH}
        />
        <Text
          size={14}
          color={isInvalid ? theme.error : theme.textSecondary}
          isCentered
        >
          {message}
        </Text>
      </View>
      <Button
        label={formatMessage("playerName.save")}
        color={COLORS.yellow}
        feedback={null}
        onPress={submitName}
      />
    </>
  );
};

const styles = StyleSheet.create({ field: { gap: 10 } });

export default PlayerNameForm;
