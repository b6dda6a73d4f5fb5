import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Button from "../../components/Button";
import DirectionPad from "../../components/DirectionPad";
import FinishButton from "../../components/FinishButton";
import { COLORS } from "../../constants/colors";
import { formatMessage } from "../../i18n";

const ROW_GAP = 14;
const BUTTON_HEIGHTS = { small: 46, medium: 52, large: 62 };

const Controls = ({
  height,
  buttonSize,
  remainingUndoCount,
  canUndo,
  canFinish,
  onSlide,
  onUndo,
  onFinish,
}) => (
  <View style={styles.controls}>
    <DirectionPad
      height={height - ROW_GAP - BUTTON_HEIGHTS[buttonSize]}
      color={COLORS.orange}
      onSelect={onSlide}
    />
    <View style={styles.row}>
      <Button
        label={formatMessage("games.2048.undo", { remainingUndoCount })}
        icon="undo"
        size={buttonSize}
        feedback="undo"
        isDisabled={!canUndo}
        onPress={onUndo}
        style={styles.button}
      />
      <FinishButton
        size={buttonSize}
        isDisabled={!canFinish}
        onPress={onFinish}
        style={styles.button}
      />
    </View>
  </View>
);

const styles = StyleSheet.create({
  controls: { gap: ROW_GAP },
  row: { flexDirection: "row", gap: 12 },
  button: { flex: 1 },
});

export default memo(Controls);
