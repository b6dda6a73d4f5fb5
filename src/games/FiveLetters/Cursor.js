import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import CatFace, { CAT_FACE_VIEW_BOX } from "../../components/CatFace";
import Deferred from "../../components/Deferred";
import MotionView from "../../components/MotionView";
import { useTheme } from "../../hooks/useTheme";

import { getCellOffset } from "./geometry";

const SLIDE_TRANSITION = {
  transitionDuration: 120,
  transitionProperty: "transform",
  transitionTimingFunction: "ease-out",
};

const CAT = (
  <Svg width="100%" height="100%" viewBox={CAT_FACE_VIEW_BOX}>
    <CatFace />
  </Svg>
);

/** The frame that slides to where the next letter goes. `hasCat` is false over a known letter. */
const Cursor = ({ rowIndex, columnIndex, size, isVisible, hasCat }) => {
  const theme = useTheme();
  return (
    <MotionView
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
          transform: [{ translateX: getCellOffset(columnIndex) * size }],
          width: size,
        },
        SLIDE_TRANSITION,
      ]}
    >
      <View style={[styles.cat, !hasCat && styles.hidden]}>
        <Deferred isMountDeferred>{CAT}</Deferred>
      </View>
    </MotionView>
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
