import { memo, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import Svg from "react-native-svg";

import CatFace, { CAT_FACE_VIEW_BOX } from "../../components/CatFace";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { getColumn, getRow } from "../../engine/grid";

import { formatTotal } from "./labels";
import { getSharedLength } from "./maze";

const STEP_DURATION_MS = 120;
const MAX_WALK_DURATION_MS = 360;
// In cell widths.
const HOP_HEIGHT = 0.14;

/** Lists the cells from the end of `previousPath` back to `path` and on to its end. */
const listWalkedCells = (previousPath, path) => {
  const sharedLength = getSharedLength(previousPath, path);
  return [
    ...previousPath.slice(sharedLength - 1, -1).reverse(),
    ...path.slice(sharedLength),
  ];
};

const Face = memo(function Face({ expression, cellSize }) {
  const size = cellSize * 0.86;
  return (
    <Svg
      width={size}
      height={size}
      viewBox={CAT_FACE_VIEW_BOX}
      style={{ marginTop: -cellSize * 0.04 }}
    >
      <CatFace expression={expression} hasCrown={expression === "cheering"} />
    </Svg>
  );
});

/** The mascot, which hops along `path` and carries the running `total`. */
const Walker = ({ maze, path, total, cellSize, expression }) => {
  const column = useSharedValue(getColumn(maze, path.at(-1)));
  const row = useSharedValue(getRow(maze, path.at(-1)));
  const previousPathRef = useRef(path);

  useEffect(() => {
    const cells = listWalkedCells(previousPathRef.current, path);
    previousPathRef.current = path;
    if (cells.length === 0) {
      return;
    }
    const timing = {
      duration: Math.min(STEP_DURATION_MS, MAX_WALK_DURATION_MS / cells.length),
      easing: Easing.linear,
    };
    const createWalk = (getCoordinate) =>
      withSequence(
        ...cells.map((cell) => withTiming(getCoordinate(maze, cell), timing))
      );
    column.set(createWalk(getColumn));
    row.set(createWalk(getRow));
  }, [maze, path, column, row]);

  const motionStyle = useAnimatedStyle(() => {
    const hop = Math.abs(Math.sin((column.get() + row.get()) * Math.PI));
    return {
      transform: [
        { translateX: column.get() * cellSize },
        { translateY: (row.get() - hop * HOP_HEIGHT) * cellSize },
      ],
    };
  });

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.walker,
        { height: cellSize, width: cellSize },
        motionStyle,
      ]}
    >
      <Face expression={expression} cellSize={cellSize} />
      <View style={styles.badgeRow}>
        <View style={[styles.badge, { paddingHorizontal: cellSize * 0.1 }]}>
          <Text
            variant="display"
            size={Math.max(14, cellSize * 0.22)}
            color={COLORS.textPrimary}
            numberOfLines={1}
          >
            {formatTotal(total)}
          </Text>
        </View>
      </View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  walker: {
    alignItems: "center",
    left: 0,
    pointerEvents: "none",
    position: "absolute",
    top: 0,
  },
  badgeRow: {
    alignItems: "center",
    bottom: -3,
    position: "absolute",
    width: "200%",
  },
  badge: {
    backgroundColor: COLORS.white,
    borderColor: COLORS.outline,
    borderRadius: 40,
    borderWidth: 2.5,
  },
});

export default memo(Walker);
