import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";
import { listIndexes } from "../../engine/grid";
import { useTheme } from "../../hooks/useTheme";

import { WORD_LENGTH } from "./dictionary";
import { MAX_GUESS_COUNT } from "./game";
import { BOARD_SIZE, getCellOffset } from "./geometry";

// Relative paths from the top left corner of a cell of CELL_UNITS.
const CELL_UNITS = 100;
const CELL_PATH =
  "m25 1h50a24 24 0 0 1 24 24v50a24 24 0 0 1-24 24h-50a24 24 0 0 1-24-24v-50a24 24 0 0 1 24-24z";
const TOE_PATH = "a5.5 7 0 1 0 11 0a5.5 7 0 1 0-11 0z";
const PAW_PATH = `m50 49c9 0 17 12 15 18s-10 2-15 2s-13 4-15-2s6-18 15-18zm-24 0${TOE_PATH}m11-12${TOE_PATH}m15 0${TOE_PATH}m11 12${TOE_PATH}`;

const repeatPerCell = (path) =>
  listIndexes(MAX_GUESS_COUNT * WORD_LENGTH)
    .map((index) => {
      const x = getCellOffset(index % WORD_LENGTH);
      const y = getCellOffset(Math.floor(index / WORD_LENGTH));
      return `M${Math.round(x * CELL_UNITS)} ${Math.round(y * CELL_UNITS)}${path}`;
    })
    .join("");

const CELLS_PATH = repeatPerCell(CELL_PATH);
const PAWS_PATH = repeatPerCell(PAW_PATH);
const VIEW_BOX = `0 0 ${BOARD_SIZE.width * CELL_UNITS} ${BOARD_SIZE.height * CELL_UNITS}`;

const EmptyCells = () => {
  const { isDark, card, getTint } = useTheme();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={VIEW_BOX}
      style={StyleSheet.absoluteFill}
    >
      <Path
        d={CELLS_PATH}
        fill={isDark ? COLORS.backgroundDark : getTint(COLORS.coral)}
      />
      <Path d={PAWS_PATH} fill={isDark ? card : COLORS.coral} opacity={0.4} />
    </Svg>
  );
};

export default memo(EmptyCells);
