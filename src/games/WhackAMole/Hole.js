import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import GestureCell from "../../components/GestureCell";
import { getColumn, getRow } from "../../engine/grid";
import { formatMessage } from "../../i18n";

import { GRID } from "./game";
import { getHoleCenter, getPose } from "./geometry";
import Occupant from "./Occupant";

// The front of the mound hides the edge at which the occupant is clipped.
const VISIBLE_HEIGHT_RATIO = 0.89;

const Motion = ({ state, holeIndex, size, children }) => {
  const style = useAnimatedStyle(() => {
    const { depth, stretch } = getPose(state.get().holes[holeIndex]);
    return {
      // The last term keeps the base still while the occupant stretches.
      transform: [
        { translateY: size * (depth * 0.9 + (1 - stretch) * 0.35) },
        { scaleX: 1 + (1 - stretch) * 0.4 },
        { scaleY: stretch },
      ],
    };
  });
  return (
    <Animated.View style={[{ width: size, height: size }, style]}>
      {children}
    </Animated.View>
  );
};

/** Touches reach the garden's gesture; only a screen reader calls `onTap`. */
const Hole = ({ state, metrics, holeIndex, kind, isHit, onTap }) => {
  const { holeSize } = metrics;
  const { x, y } = getHoleCenter(metrics, holeIndex);
  const row = getRow(GRID, holeIndex);
  const column = getColumn(GRID, holeIndex);
  const contentName = kind && isHit ? "hit" : (kind ?? "empty");
  return (
    <GestureCell
      label={formatMessage(`games.whackamole.holes.${contentName}`, {
        position: formatMessage("common.cellPosition", {
          row: row + 1,
          column: column + 1,
        }),
      })}
      onActivate={() => onTap({ x, y })}
      style={[
        styles.hole,
        {
          left: x - holeSize / 2,
          top: y - holeSize / 2,
          width: holeSize,
          height: holeSize * VISIBLE_HEIGHT_RATIO,
        },
      ]}
    >
      {kind && (
        <Motion state={state} holeIndex={holeIndex} size={holeSize}>
          <Occupant kind={kind} isHit={isHit} variant={row + column} />
        </Motion>
      )}
    </GestureCell>
  );
};

const styles = StyleSheet.create({
  hole: { overflow: "hidden", pointerEvents: "box-only", position: "absolute" },
});

export default memo(Hole);
