import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
} from "react-native-reanimated";
import Svg from "react-native-svg";

import CatFace, { CAT_FACE_VIEW_BOX } from "../../components/CatFace";
import Deferred from "../../components/Deferred";
import { useTheme } from "../../hooks/useTheme";

import { getCellOffset } from "./geometry";

const SLIDE_SPRING = { damping: 20, stiffness: 480, mass: 0.6 };

const CAT = (
  <Svg width="100%" height="100%" viewBox={CAT_FACE_VIEW_BOX}>
    <CatFace />
  </Svg>
);

/** The frame that slides to where the next letter goes. `hasCat` is false over a known letter. */
const Cursor = ({ rowIndex, columnIndex, size, isVisible, hasCat }) => {
  const theme = useTheme();
  const targetOffset = getCellOffset(columnIndex);
  const offset = useDerivedValue(() => withSpring(targetOffset, SLIDE_SPRING));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() * size }],
  }));
  return (
    <Animated.View
      style={[
        styles.cursor,
        {
          backgroundColor: theme.translucentCard,
          borderColor: theme.text,
          borderRadius: size * 0.22,
          height: size,
          opacity: isVisible ? 1 : 0,
          padding: size * 0.05,
          top: getCellOffset(rowIndex) * size,
          width: size,
        },
        slideStyle,
      ]}
    >
      <View style={[styles.cat, !hasCat && styles.hidden]}>
        <Deferred isMountDeferred>{CAT}</Deferred>
      </View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  cursor: {
    borderStyle: "dashed",
    borderWidth: 2.5,
    left: 0,
    position: "absolute",
  },
  cat: { flex: 1 },
  hidden: { opacity: 0 },
});

export default memo(Cursor);
