import { memo } from "react";
import Svg from "react-native-svg";

import { CAT_FACE_VIEW_BOX } from "../../components/CatFace";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";

import Cat from "./Cat";

const CatKey = ({ value, width, height, isNotesMode }) => {
  const faceSize = Math.min(width - 8, height * 0.52);
  const lineHeight = height * 0.32;
  return (
    <>
      <Svg width={faceSize} height={faceSize} viewBox={CAT_FACE_VIEW_BOX}>
        <Cat value={value} expression={isNotesMode ? "sleepy" : "happy"} />
      </Svg>
      <Text
        variant={isNotesMode ? "body" : "display"}
        size={lineHeight * (isNotesMode ? 0.8 : 1)}
        color={COLORS.textPrimary}
        style={{ lineHeight }}
      >
        {value}
      </Text>
    </>
  );
};

export default memo(CatKey);
