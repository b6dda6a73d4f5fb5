import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import { GRID } from "./game";
import Panel from "../../components/Panel";
import { COLORS } from "../../constants/colors";
import { getColumn, getRow, listIndexes } from "../../engine/grid";
import { useTheme } from "../../hooks/useTheme";

const TUFT_CELLS = [13, 19, 35, 64, 70, 89, 107, 114, 130, 146];

const formatCorner = (cell) =>
  `M${getColumn(GRID, cell)} ${getRow(GRID, cell)}`;

const CHECKER_PATH = listIndexes(GRID.columnCount * GRID.rowCount)
  .filter((cell) => (getColumn(GRID, cell) + getRow(GRID, cell)) % 2 === 0)
  .map((cell) => `${formatCorner(cell)}h1v1h-1z`)
  .join("");

const TUFT_PATH = TUFT_CELLS.map(
  (cell) => `${formatCorner(cell)}m.36 .7l-.1-.2m.24 .2v-.32m.14 .32l.1-.2`
).join("");

const Lawn = () => {
  const theme = useTheme();
  return (
    <Panel color={theme.getTint(COLORS.green)} style={styles.lawn}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${GRID.columnCount} ${GRID.rowCount}`}
        preserveAspectRatio="none"
      >
        <Path
          d={CHECKER_PATH}
          fill={COLORS.green}
          fillOpacity={theme.isDark ? 0.1 : 0.5}
        />
        <Path
          d={TUFT_PATH}
          stroke={COLORS.emerald}
          strokeOpacity={0.55}
          strokeWidth={0.06}
          strokeLinecap="round"
        />
      </Svg>
    </Panel>
  );
};

const styles = StyleSheet.create({
  lawn: {
    borderRadius: 14,
    inset: -3,
    overflow: "hidden",
    position: "absolute",
  },
});

export default memo(Lawn);
