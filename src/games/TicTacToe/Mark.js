import { memo } from "react";
import Svg from "react-native-svg";

import Drawing from "../../components/Drawing";
import { createStroke } from "../../components/Drawing/layers";
import { OUTLINE_WIDTH } from "../../constants/theme";

import { listFaceLayers, MARK_SHAPES, MARK_VIEW_BOX } from "./markShapes";

/** A still X or O. */
const Mark = ({ playerNumber, size }) => {
  const { d, width, color } = MARK_SHAPES[playerNumber - 1].stroke;
  return (
    <Svg width={size} height={size} viewBox={MARK_VIEW_BOX}>
      <Drawing
        layers={[
          createStroke(d, width + 2 * OUTLINE_WIDTH),
          createStroke(d, width, color),
          ...listFaceLayers(playerNumber, "calm"),
        ]}
      />
    </Svg>
  );
};

export default memo(Mark);
