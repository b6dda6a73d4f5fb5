import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useSizeClass } from "../../hooks/useSizeClass";
import { useTheme } from "../../hooks/useTheme";
import CatFace, { CAT_FACE_VIEW_BOX } from "../CatFace";
import PopOnChange from "../PopOnChange";
import Text from "../Text";

const BORDER_WIDTH = 2.5;
const PULSE_SCALE = 0.94;
// Each size fits three lines, which is about 110 characters.
const SIZES = {
  compact: { height: 54, faceSize: 36, fontSize: 13, lineHeight: 15 },
  regular: { height: 68, faceSize: 52, fontSize: 15, lineHeight: 18 },
  tablet: { height: 92, faceSize: 64, fontSize: 18, lineHeight: 21 },
};

const useCoachSize = () => SIZES[useSizeClass()];

/** Returns the height of CoachMessage on this screen, for `headerHeight`. */
export const useCoachMessageHeight = () => useCoachSize().height;

const Face = memo(function Face({ expression, size }) {
  return (
    <Svg width={size} height={size} viewBox={CAT_FACE_VIEW_BOX}>
      <CatFace expression={expression} />
    </Svg>
  );
});

const Tail = memo(function Tail({ color }) {
  return (
    <Svg width={12} height={18} style={styles.tail}>
      <Path d="M12 2H9L2 9l7 7h3z" fill={color} />
      <Path
        d="M8.75 2L2 9l6.75 7"
        fill="none"
        stroke={COLORS.outline}
        strokeWidth={BORDER_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});

const Speech = memo(function Speech({ message, expression, isHighlighted }) {
  const theme = useTheme();
  const { height, faceSize, fontSize, lineHeight } = useCoachSize();
  // A routine message, such as a count, changes without drawing attention.
  const pulseTrigger = isHighlighted ? message : expression;
  const color = isHighlighted ? theme.getTint(COLORS.yellow) : theme.card;
  return (
    <View testID="coach-message" style={styles.row}>
      <Face expression={expression} size={faceSize} />
      <PopOnChange
        value={pulseTrigger}
        fromScale={PULSE_SCALE}
        style={styles.bubble}
      >
        <View
          style={[styles.card, { backgroundColor: color, minHeight: height }]}
        >
          <Text size={fontSize} isCentered style={{ lineHeight }}>
            {message}
          </Text>
        </View>
        <Tail color={color} />
      </PopOnChange>
    </View>
  );
});

/**
 * The mascot says `message`, one sentence, and each change is announced. Without
 * a message it draws nothing. `isHighlighted` tints the card, for a hint.
 * `announcement` replaces the message for the screen reader.
 */
const CoachMessage = ({ message, announcement = message, ...speechProps }) => {
  useAnnouncement(announcement);
  return message ? <Speech message={message} {...speechProps} /> : null;
};

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row" },
  bubble: { flex: 1, justifyContent: "center", paddingLeft: 7.5 },
  card: {
    borderColor: COLORS.outline,
    borderRadius: 16,
    borderWidth: BORDER_WIDTH,
    justifyContent: "center",
    paddingHorizontal: 7,
  },
  tail: { left: 0, position: "absolute" },
});

export default memo(CoachMessage);
