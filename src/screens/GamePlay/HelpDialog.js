import { StyleSheet, View } from "react-native";

import Button from "../../components/Button";
import Dialog from "../../components/Dialog";
import Icon from "../../components/Icon";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { formatMessage } from "../../i18n";

const HelpDialog = ({ game, onClose }) => (
  <Dialog
    title={formatMessage("play.help")}
    message={formatMessage(`games.${game.id}.rules`).join(" ")}
    expression="curious"
    emblemColor={game.color}
    onDismiss={onClose}
  >
    <View style={styles.tips}>
      {formatMessage(`games.${game.id}.help`).map((tip) => (
        <View key={tip} style={styles.tip}>
          <Icon name="star" size={18} />
          <Text size={15} style={styles.tipText}>
            {tip}
          </Text>
        </View>
      ))}
    </View>
    <Button
      label={formatMessage("play.closeHelp")}
      color={COLORS.yellow}
      onPress={onClose}
    />
  </Dialog>
);

const styles = StyleSheet.create({
  tips: { gap: 8 },
  tip: { flexDirection: "row", gap: 8 },
  tipText: { flex: 1 },
});

export default HelpDialog;
