import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";
import { listIndexes } from "../../engine/grid";

import { COURT } from "./court";

const FUR_COLORS = [COLORS.pink, COLORS.blue, COLORS.green, COLORS.purple];
const SEAT_COUNT = 9;
const SEAT_WIDTH = COURT.width / SEAT_COUNT;
const ROW_HEIGHT = 8;
const MAX_ROW_COUNT = 3;

// Both are relative to the centre of a head.
const BODY_PATH = "m-4.4 9v-9l-.2-5.4l3 2.2q1.6-.4 3.2 0l3-2.2l-.2 5.4v9z";
const FACE_PATH = "m-2.6 .2q.8-1.2 1.6 0m2 0q.8-1.2 1.6 0m-3.4 1.4q.8 1 1.6 0";

const renderRow = (rowIndex) => {
  const isOffset = rowIndex % 2 === 1;
  const seats = listIndexes(SEAT_COUNT + Number(isOffset));
  const getPath = (seatIndexes, shapePath) =>
    seatIndexes
      .map((index) => {
        const x = (index + (isOffset ? 0 : 0.5)) * SEAT_WIDTH;
        return `M${x.toFixed(1)} ${-4.5 - rowIndex * ROW_HEIGHT}${shapePath}`;
      })
      .join("");
  return (
    <G key={rowIndex}>
      {FUR_COLORS.map((color, colorIndex) => (
        <Path
          key={color}
          fill={color}
          d={getPath(
            seats.filter(
              (index) =>
                (index + 2 * rowIndex) % FUR_COLORS.length === colorIndex
            ),
            BODY_PATH
          )}
        />
      ))}
      <Path d={getPath(seats, FACE_PATH)} fill="none" />
    </G>
  );
};

/** Rows of kittens that fill the `height` behind the computer, where no finger rests. */
const Spectators = ({ height, scale }) => {
  const heightUnits = height / scale;
  const rowCount = Math.min(
    MAX_ROW_COUNT,
    Math.floor(heightUnits / ROW_HEIGHT)
  );
  return (
    <Svg
      width={COURT.width * scale}
      height={height}
      viewBox={`0 ${-heightUnits} ${COURT.width} ${heightUnits}`}
      style={styles.spectators}
    >
      <G
        stroke={COLORS.textSecondary}
        strokeWidth={0.55}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {listIndexes(rowCount).reverse().map(renderRow)}
      </G>
    </Svg>
  );
};

const styles = StyleSheet.create({
  spectators: { left: 0, opacity: 0.6, position: "absolute", top: 0 },
});

export default memo(Spectators);
