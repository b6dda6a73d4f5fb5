import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { getCellIndex } from "../../engine/grid";

const HOLD_DURATION_MS = 380;
// A finger that travels further is neither a tap nor a hold.
const MAX_TRAVEL_DISTANCE = 12;

/**
 * Returns the board's gesture, and `pressedCell`: a shared value with the cell
 * under a finger that may still tap or hold, or -1.
 */
export const useCellGesture = (
  { columnCount, rowCount },
  cellSize,
  onTap,
  onHold
) => {
  const pressedCell = useSharedValue(-1);
  const gesture = useMemo(() => {
    const getCellAt = ({ x, y }) => {
      "worklet";
      return getCellIndex(
        { columnCount, rowCount },
        Math.floor(x / cellSize),
        Math.floor(y / cellSize)
      );
    };
    const reportCell = (event, onCell) => {
      "worklet";
      const cell = getCellAt(event);
      if (cell !== -1) {
        scheduleOnRN(onCell, cell);
      }
    };
    const hold = Gesture.LongPress()
      .minDuration(HOLD_DURATION_MS)
      .maxDistance(MAX_TRAVEL_DISTANCE)
      .onStart((event) => {
        "worklet";
        reportCell(event, onHold);
      });
    const tap = Gesture.Tap()
      .maxDistance(MAX_TRAVEL_DISTANCE)
      .onBegin((event) => {
        "worklet";
        pressedCell.set(getCellAt(event));
      })
      .onStart((event) => {
        "worklet";
        reportCell(event, onTap);
      })
      .onFinalize(() => {
        "worklet";
        pressedCell.set(-1);
      });
    return Gesture.Race(hold, tap);
  }, [columnCount, rowCount, cellSize, onTap, onHold, pressedCell]);
  return { gesture, pressedCell };
};
