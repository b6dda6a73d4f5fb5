import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import GestureCell from "../../components/GestureCell";
import { getColumn, getRow } from "../../engine/grid";
import { formatCellPosition } from "../../engine/labels";
import { formatMessage } from "../../i18n";

import { GRID } from "./game";
import { getHoleCenter, getPose } from "./geometry";
import Occupant from "./Occupant";

// The front of the mound hides the edge at which the occupant is clipped.
const VISIBLE_HEIGHT_RATIO = 0.89;

const MovingOccupant = memo(function MovingOccupant({
  state,
  holeIndex,
  size,
  kind,
  isHit,
}) {
  const style = useAnimatedStyle(() => {
    const { depth, stretch } = getPose(state.get().holes[holeIndex]);
    if (depth === 1) {
      return { opacity: 0 };
    }
    return {
      opacity: 1,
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
      <Occupant
        kind={kind}
        isHit={isHit}
        variant={getRow(GRID, holeIndex) + getColumn(GRID, holeIndex)}
      />
    </Animated.View>
  );
});

/** Touches reach the garden's gesture; only a screen reader calls `onTap`. */
const Hole = ({ state, metrics, holeIndex, kind, isHit, onTap }) => {
  const { holeSize } = metrics;
  const { x, y } = getHoleCenter(metrics, holeIndex);
  // The last occupant stays mounted but hidden, so that the next reuses its views.
  const [lastKind, setLastKind] = useState(kind);
  if (kind && kind !== lastKind) {
    setLastKind(kind);
  }
  const contentName = kind && isHit ? "hit" : (kind ?? "empty");
  return (
    <GestureCell
      label={formatMessage(`games.whackamole.holes.${contentName}`, {
        position: formatCellPosition(GRID, holeIndex),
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
      {lastKind && (
        <View style={!kind && styles.hidden}>
          <MovingOccupant
            state={state}
            holeIndex={holeIndex}
            size={holeSize}
            kind={lastKind}
            isHit={isHit}
          />
        </View>
      )}
    </GestureCell>
  );
};

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  hole: { overflow: "hidden", pointerEvents: "box-only", position: "absolute" },
});

export default memo(Hole);
