import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Button from "../../components/Button";
import HintButton from "../../components/HintButton";
import { formatMessage } from "../../i18n";

import { formatGameMessage } from "./labels";

const Controls = ({
  buttonSize,
  canGoBack,
  isHintDisabled,
  onUndo,
  onClear,
  onHint,
}) => {
  const backProps = {
    size: buttonSize,
    feedback: null,
    isDisabled: !canGoBack,
    style: styles.button,
  };
  return (
    <View style={styles.row}>
      <Button
        label={formatMessage("common.undo")}
        icon="undo"
        onPress={onUndo}
        {...backProps}
      />
      <Button
        label={formatGameMessage("clear")}
        aria-label={formatGameMessage("clearLabel")}
        icon="restart"
        onPress={onClear}
        {...backProps}
      />
      <HintButton
        size={buttonSize}
        isDisabled={isHintDisabled}
        onPress={onHint}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 11 },
  button: { flex: 1, paddingHorizontal: 2 },
});

export default memo(Controls);
