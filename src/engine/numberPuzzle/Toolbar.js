import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Button from "../../components/Button";
import HintButton from "../../components/HintButton";
import { COLORS } from "../../constants/colors";
import { formatMessage } from "../../i18n";

/** While a hint waits to be carried out, `hintAction` ("fill" or "fix") replaces Hint. */
const Toolbar = ({
  height,
  size,
  canUndo,
  isNotesMode,
  hintAction,
  onUndo,
  onToggleNotesMode,
  onRequestHint,
  onApplyHint,
}) => {
  const sharedProps = { size, style: [styles.button, { minHeight: height }] };
  const actionLabel = hintAction && formatMessage(`puzzles.${hintAction}`);
  return (
    <View style={styles.row}>
      <Button
        {...sharedProps}
        label={formatMessage("common.undo")}
        icon="undo"
        feedback="undo"
        isDisabled={!canUndo}
        onPress={onUndo}
      />
      <Button
        {...sharedProps}
        role="switch"
        aria-checked={isNotesMode}
        label={formatMessage("puzzles.notes")}
        icon={isNotesMode ? "check" : "pencil"}
        color={isNotesMode ? COLORS.purple : COLORS.blue}
        onPress={onToggleNotesMode}
      />
      <HintButton
        {...sharedProps}
        onPress={onRequestHint}
        {...(hintAction && {
          label: actionLabel,
          "aria-label": actionLabel,
          feedback: null,
          onPress: onApplyHint,
        })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 11 },
  button: { flex: 1, paddingHorizontal: 2 },
});

export default memo(Toolbar);
