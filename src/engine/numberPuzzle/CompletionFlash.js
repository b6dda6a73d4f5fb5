import { memo } from "react";
import { StyleSheet } from "react-native";
import { css } from "react-native-reanimated";
import { Path } from "react-native-svg";

import MotionView from "../../components/MotionView";
import { COLORS } from "../../constants/colors";

import BoardLayer from "./BoardLayer";
import { getCellOrigin, getOutlinePath, getStarPath } from "./geometry";

const FADE_ANIMATION = {
  animationDuration: 900,
  animationFillMode: "both",
  animationName: css.keyframes({ to: { opacity: 0 } }),
  animationTimingFunction: "ease-in",
};

/** Lights `cells` with sparkles and fades out; a new `key` replays it. */
const CompletionFlash = ({ metrics, cells }) => {
  const { cellSize } = metrics;
  const getSparklePath = (cell) => {
    const { left, top } = getCellOrigin(metrics, cell);
    const x = left + cellSize * (cell % 2 === 0 ? 0.18 : 0.82);
    const center = { x, y: top + cellSize * 0.2 };
    return getStarPath(center, 4, cellSize * 0.17, cellSize * 0.055);
  };
  return (
    <MotionView style={[styles.flash, FADE_ANIMATION]}>
      <BoardLayer metrics={metrics}>
        <Path
          d={getOutlinePath(metrics, cells, 2, cellSize * 0.22)}
          fill={COLORS.yellow}
          fillOpacity={0.35}
        />
        <Path
          d={cells.map(getSparklePath).join("")}
          fill={COLORS.white}
          stroke={COLORS.outline}
          strokeWidth={1.2}
          strokeLinejoin="round"
        />
      </BoardLayer>
    </MotionView>
  );
};

const styles = StyleSheet.create({
  flash: { inset: 0, pointerEvents: "none", position: "absolute" },
});

export default memo(CompletionFlash);
