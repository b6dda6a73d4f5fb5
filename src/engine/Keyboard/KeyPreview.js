import { useImperativeHandle, useState } from "react";
import { StyleSheet, View } from "react-native";

import LetterTile from "../../components/LetterTile";
import { COLORS } from "../../constants/colors";
import { isLetter } from "../wordRun";

/**
 * Shades the last pressed key and shows its letter above the finger, from
 * `ref.current.showKey(key, touchId)` until `hideKey(touchId)`.
 */
const KeyPreview = ({ ref }) => {
  const [press, setPress] = useState(null);
  useImperativeHandle(
    ref,
    () => ({
      showKey: (key, touchId) => setPress({ ...key, touchId }),
      hideKey: (touchId) =>
        setPress((lastPress) =>
          lastPress?.touchId === touchId ? null : lastPress
        ),
    }),
    []
  );
  if (!press) {
    return null;
  }
  const { name, frame } = press;
  return (
    <View aria-hidden style={[styles.shade, frame]}>
      {isLetter(name) && (
        <View style={{ top: -frame.height * 1.1, width: frame.height }}>
          <LetterTile letter={name} color={COLORS.blue} width={frame.height} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  shade: {
    alignItems: "center",
    backgroundColor: `${COLORS.outline}40`,
    borderRadius: 9,
    pointerEvents: "none",
    position: "absolute",
  },
});

export default KeyPreview;
