import { useDeferredValue, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import Deferred from "../../components/Deferred";
import Panel from "../../components/Panel";
import { OUTLINE_WIDTH } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { formatMessage } from "../../i18n";

import Cell from "./Cell";
import CompletionFlash from "./CompletionFlash";
import { getCandidates } from "./constraints";
import HintLayer from "./HintLayer";
import SelectionRing from "./SelectionRing";

const PADDING_RATIO = 0.014;

/** `inset` is the width of the frame around the cells. */
export const getBoardMetrics = (grid, boardSize) => {
  const inset = OUTLINE_WIDTH + Math.round(boardSize * PADDING_RATIO);
  const size = boardSize - 2 * inset;
  return { grid, inset, size, cellSize: size / grid.columnCount };
};

const getHintRole = (hint, cell) => {
  if (hint?.patternCells.includes(cell)) {
    return "hintTarget";
  }
  return hint?.blockingCells.includes(cell) ? "hintReason" : null;
};

/** Returns the mask of the values in `cell` that `hint` relies on or removes. */
const getRelevantMask = ({ premise, elimination }, cell) =>
  [premise, elimination]
    .filter((candidateSet) => candidateSet?.cells.includes(cell))
    .reduce((union, { mask }) => union | mask, 0);

const Board = ({ appearance, puzzle, metrics, play }) => {
  const { Backdrop, Underlay, Piece, Overlay, maxValue } = appearance;
  const { G, selectedCell, lockedValue, hint, completion } = play;
  const theme = useTheme();
  // Only hints and their eliminations use the candidates.
  const hasCandidates = Boolean(hint) || G.eliminations.some(Boolean);
  const candidates = useMemo(
    () =>
      hasCandidates
        ? getCandidates(puzzle, G.values)
        : puzzle.cells.map(() => 0),
    [hasCandidates, puzzle, G.values]
  );
  const currentStatuses = useMemo(
    () =>
      puzzle.cells.map((cell) =>
        appearance.getPieceStatus(puzzle, G.values, cell)
      ),
    [appearance, puzzle, G.values]
  );
  // A move first renders its own cell alone; the cells that it affects follow.
  const statuses = useDeferredValue(currentStatuses);
  const unitLabels = useMemo(
    () => puzzle.cells.map((cell) => appearance.getUnitLabel?.(puzzle, cell)),
    [appearance, puzzle]
  );

  // While a hint shows, crossed-out values that it does not use are hidden.
  const getCrossedMask = (cell) => {
    const mask = G.eliminations[cell] & candidates[cell];
    return hint ? mask & getRelevantMask(hint, cell) : mask;
  };

  const renderCell = (cell) => {
    const hintRole = getHintRole(hint, cell);
    const isStarred = hint?.placement?.cell === cell;
    const isPattern = Boolean(hint?.elimination) && hintRole === "hintTarget";
    const noteMask = isStarred || isPattern ? 0 : G.notes[cell];
    const openMask = candidates[cell] & ~G.eliminations[cell];
    return (
      <Cell
        key={cell}
        {...{ Piece, metrics, cell, maxValue, hintRole }}
        value={G.values[cell]}
        isGiven={puzzle.givens[cell] !== 0}
        status={statuses[cell]}
        unitLabel={unitLabels[cell]}
        noteMask={noteMask}
        hintMask={isPattern ? hint.valueMask & openMask : 0}
        crossedMask={getCrossedMask(cell) & ~noteMask}
        isSelected={cell === selectedCell}
        onSelect={play.selectCell}
      />
    );
  };

  // The star would cover the crossed-out values that such a hint refers to.
  const hasStar =
    Boolean(hint?.placement) && getCrossedMask(hint.targetCell) === 0;

  return (
    <Panel color={appearance.getBoardColor(theme)} style={styles.panel}>
      <View
        role="radiogroup"
        aria-label={formatMessage("puzzles.board")}
        style={{ width: metrics.size, height: metrics.size }}
      >
        <Backdrop puzzle={puzzle} metrics={metrics} />
        {Underlay && !hint && (
          <Underlay {...{ puzzle, metrics, G, selectedCell, lockedValue }} />
        )}
        {selectedCell !== null && (
          <SelectionRing
            metrics={metrics}
            cell={selectedCell}
            isFilled={G.values[selectedCell] === 0}
          />
        )}
        {puzzle.cells.map(renderCell)}
        {Overlay && (
          <Deferred isMountDeferred>
            <Overlay {...{ puzzle, metrics, statuses }} values={G.values} />
          </Deferred>
        )}
        {hint && (
          <HintLayer
            {...{ metrics, hint, hasStar }}
            hasScrim={play.isHintRequested}
          />
        )}
        <Deferred>
          {completion && (
            <CompletionFlash
              key={completion.id}
              metrics={metrics}
              cells={completion.cells}
            />
          )}
        </Deferred>
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { alignItems: "center", flex: 1, justifyContent: "center" },
});

export default Board;
