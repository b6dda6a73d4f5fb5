import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg from "react-native-svg";

import CatFace, { CAT_FACE_VIEW_BOX } from "../../components/CatFace";
import PopOnChange from "../../components/PopOnChange";
import { COLORS } from "../../constants/colors";
import { OUTLINE_WIDTH } from "../../constants/theme";

const PHASE_EXPRESSIONS = {
  playback: "surprised",
  input: "happy",
  success: "cheering",
  mistake: "dizzy",
};

/** The cat between the pads, whose expression follows `phase`. */
const Hub = ({ phase, size, rimColor }) => (
  <PopOnChange
    value={phase}
    isMountAnimated
    fromScale={0.8}
    style={[
      styles.hub,
      {
        width: size,
        height: size,
        borderRadius: size / 2,
        boxShadow: `0 0 0 ${size * 0.08}px ${rimColor}`,
      },
    ]}
  >
    <Svg width={size * 0.74} height={size * 0.74} viewBox={CAT_FACE_VIEW_BOX}>
      <CatFace expression={PHASE_EXPRESSIONS[phase]} />
    </Svg>
  </PopOnChange>
);

const styles = StyleSheet.create({
  hub: {
    alignItems: "center",
    backgroundColor: COLORS.surface,
    borderColor: COLORS.outline,
    borderWidth: OUTLINE_WIDTH,
    justifyContent: "center",
    position: "absolute",
  },
});

export default memo(Hub);
