import { memo } from "react";
import { Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";
import BoardLayer from "../../engine/numberPuzzle/BoardLayer";
import {
  getDividerPath,
  getOutlinePath,
} from "../../engine/numberPuzzle/geometry";
import { useTheme } from "../../hooks/useTheme";

import { BOXES } from "./solver";

/** The nine boxes, in two alternating shades. */
const Boxes = ({ metrics }) => {
  const theme = useTheme();
  const { cellSize } = metrics;
  const lineWidth = Math.max(2, cellSize * 0.05);
  const renderBoxes = (color, parity) => (
    <Path
      key={parity}
      d={BOXES.filter((_, index) => index % 2 === parity)
        .map(({ cells }) =>
          getOutlinePath(metrics, cells, lineWidth / 2, cellSize * 0.34)
        )
        .join("")}
      fill={color}
      stroke={COLORS.outline}
      strokeWidth={lineWidth}
    />
  );
  return (
    <BoardLayer metrics={metrics}>
      {[theme.card, theme.surface].map(renderBoxes)}
      <Path
        d={BOXES.map(({ cells }) => getDividerPath(metrics, cells, 0)).join("")}
        stroke={theme.text}
        strokeOpacity={0.24}
        strokeWidth={lineWidth / 2}
      />
    </BoardLayer>
  );
};

export default memo(Boxes);
