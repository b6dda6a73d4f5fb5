import { memo, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";

import FloatingLabels from "../../components/FloatingLabels";
import Panel from "../../components/Panel";
import { OUTLINE_WIDTH } from "../../constants/theme";
import { getCellCenter } from "../../engine/cellGeometry";
import { useStableCallback } from "../../hooks/useStableCallback";
import { useTheme } from "../../hooks/useTheme";
import { formatMessage } from "../../i18n";

import Cells, { BOARD_UNITS, GAP_UNITS } from "./Cells";
import { GRID } from "./game";
import Tile from "./Tile";

const WOOD_COLOR = "#FFC98A";

/** Tile positions follow `G`; new tiles, merged faces and points follow `delayedG`. */
const Board = ({ G, delayedG, size }) => {
  const theme = useTheme();
  const scale = (size - 2 * OUTLINE_WIDTH) / BOARD_UNITS;
  const cellSize = 100 * scale;
  const gap = GAP_UNITS * scale;
  const { nextTileId, score } = delayedG;

  const labelsRef = useRef(null);
  const previousScoreRef = useRef(score);
  const showPoints = useStableCallback((points) => {
    const [tile] = delayedG.absorbedTiles;
    if (points > 0 && tile) {
      const { x, y } = getCellCenter(GRID, tile.cell, cellSize + gap);
      labelsRef.current.showLabel({
        x: x + gap / 2,
        y: y - cellSize / 2,
        text: formatMessage("common.pointsGained", { points }),
      });
    }
  });
  useEffect(() => {
    showPoints(score - previousScoreRef.current);
    previousScoreRef.current = score;
  }, [score, showPoints]);

  // A stable order keeps each tile mounted while it slides.
  const tiles = [...G.tiles, ...G.absorbedTiles]
    .filter((tile) => tile.id < nextTileId)
    .sort((first, second) => first.id - second.id);
  return (
    <>
      <Panel
        color={theme.isDark ? theme.divider : WOOD_COLOR}
        style={styles.board}
      >
        <Cells />
        {tiles.map((tile) => (
          <Tile
            key={tile.id}
            cell={tile.cell}
            value={tile.value}
            drawnValue={
              (delayedG.tiles.find(({ id }) => id === tile.id) ?? tile).value
            }
            isAbsorbed={G.absorbedTiles.includes(tile)}
            cellSize={cellSize}
            gap={gap}
          />
        ))}
      </Panel>
      <FloatingLabels ref={labelsRef} />
    </>
  );
};

const styles = StyleSheet.create({ board: { flex: 1, zIndex: 0 } });

export default memo(Board);
