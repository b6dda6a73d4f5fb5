import { memo, useImperativeHandle, useState } from "react";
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
          lastPress?.touchId === touchId
            ? { ...lastPress, touchId: null }
            : lastPress
        ),
    }),
    []
  );
  if (!press) {
    return null;
  }
  // A released preview stays mounted, so that the next press only moves it.
  const { name, frame, touchId } = press;
  return (
    <View
      aria-hidden
      style={[styles.shade, frame, touchId === null && styles.hidden]}
    >
      {isLetter(name) && (
        <View style={{ top: -frame.height * 1.1, width: frame.height }}>
          <LetterTile letter={name} color={COLORS.blue} width={frame.height} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  shade: {
    alignItems: "center",
    backgroundColor: `${COLORS.outline}40`,
    borderRadius: 9,
    pointerEvents: "none",
    position: "absolute",
  },
});

export default memo(KeyPreview);
