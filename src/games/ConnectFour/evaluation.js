import { HEIGHT_MASK } from "./position";
import { GRID } from "./rules";

const { columnCount, rowCount } = GRID;
const ZUGZWANG_VALUE = 40;
const THREAT_VALUE = 4;

/**
 * Predicts who is forced to play under a threat as the board fills: 1 if that
 * favours side 0, -1 for side 1, else 0. Side 0 gets the odd rows (counted from
 * 1) and side 1 the even rows, unless an odd threat takes a column out of play.
 */
const predictZugzwang = (firstOdd, secondOdd, sharedOdd, secondEven) => {
  if (firstOdd > secondOdd || (firstOdd === secondOdd && sharedOdd % 2 === 1)) {
    return 1;
  }
  const isSecondAhead =
    secondOdd + sharedOdd - firstOdd >= 2 ||
    (firstOdd + sharedOdd === 0 && secondEven > 0);
  return isSecondAhead ? -1 : 0;
};

/** Estimates the value of an undecided `position` for side 0. */
export const evaluatePosition = ({ nextSlots, threatCounts, lineScore }) => {
  const firstThreats = threatCounts[0];
  const secondThreats = threatCounts[1];
  let firstOdd = 0;
  let secondOdd = 0;
  let sharedOdd = 0;
  let secondEven = 0;
  let threatBalance = 0;
  for (let column = 0; column < columnCount; column++) {
    const endSlot = (nextSlots[column] & ~HEIGHT_MASK) + rowCount;
    // Only a column's lowest threat is counted: it usually decides the column.
    for (let slot = nextSlots[column] + 1; slot < endSlot; slot++) {
      const isFirst = firstThreats[slot] > 0;
      const isSecond = secondThreats[slot] > 0;
      if (!isFirst && !isSecond) {
        continue;
      }
      threatBalance += isFirst - isSecond;
      if (slot % 2 === 0) {
        sharedOdd += isFirst && isSecond;
        firstOdd += !isSecond;
        secondOdd += !isFirst;
      } else {
        secondEven += isSecond;
      }
      break;
    }
  }
  return (
    lineScore +
    THREAT_VALUE * threatBalance +
    ZUGZWANG_VALUE * predictZugzwang(firstOdd, secondOdd, sharedOdd, secondEven)
  );
};
