import { StyleSheet, View } from "react-native";

import Button from "../../components/Button";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { useScreenSize } from "../../hooks/useScreenSize";
import { formatMessage } from "../../i18n";

const StartButtons = ({ savedOptions, onPlay, onContinue }) => {
  const { isCompact } = useScreenSize();
  const size = isCompact ? "medium" : "large";
  return (
    <View style={styles.container}>
      {Boolean(savedOptions?.level) && (
        <Text size={14} isSecondary isCentered>
          {formatMessage("detail.continueLevel", { level: savedOptions.level })}
        </Text>
      )}
      <View style={styles.row}>
        <Button
          label={formatMessage("detail.play")}
          icon={savedOptions ? undefined : "play"}
          color={savedOptions ? COLORS.blue : COLORS.yellow}
          size={size}
          onPress={onPlay}
          style={styles.button}
        />
        {savedOptions && (
          <Button
            label={formatMessage("detail.continue")}
            icon="play"
            color={COLORS.yellow}
            size={size}
            onPress={onContinue}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: 8 },
  row: { flexDirection: "row", gap: 14 },
  button: { flexGrow: 1 },
});

export default StartButtons;
