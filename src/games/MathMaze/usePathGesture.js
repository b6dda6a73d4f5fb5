import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { getCellIndex } from "../../engine/grid";

/**
 * Returns the board's gesture. It calls `onTouch(cell)` at touch-down, and
 * `onDrag(from, to)` with two points in cell widths when the finger changes cell.
 */
export const usePathGesture = (
  { columnCount, rowCount },
  cellSize,
  onTouch,
  onDrag
) => {
  const lastPoint = useSharedValue({ x: 0, y: 0 });
  return useMemo(() => {
    const getPoint = ({ x, y }) => {
      "worklet";
      return { x: x / cellSize, y: y / cellSize };
    };
    const getCellAt = ({ x, y }) => {
      "worklet";
      const grid = { columnCount, rowCount };
      return getCellIndex(grid, Math.floor(x), Math.floor(y));
    };
    const handleMove = (event) => {
      "worklet";
      const from = lastPoint.get();
      const to = getPoint(event);
      lastPoint.set(to);
      if (getCellAt(from) !== getCellAt(to)) {
        scheduleOnRN(onDrag, from, to);
      }
    };
    return Gesture.Pan()
      .minDistance(1)
      .maxPointers(1)
      .onBegin((event) => {
        "worklet";
        const point = getPoint(event);
        lastPoint.set(point);
        if (getCellAt(point) !== -1) {
          scheduleOnRN(onTouch, getCellAt(point));
        }
      })
      .onStart(handleMove)
      .onUpdate(handleMove);
  }, [columnCount, rowCount, cellSize, onTouch, onDrag, lastPoint]);
};
