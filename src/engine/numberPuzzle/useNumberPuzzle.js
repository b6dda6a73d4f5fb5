import { useMemo, useState } from "react";

import { countEmptyCells, hasConflict, isUnitComplete } from "./constraints";
import {
  canEraseCell,
  canPlaceValue,
  canToggleNote,
  createPuzzleGame,
} from "./game";
import { findHint } from "./hints";
import { HINT_PENALTY_MS } from "../../constants/games";
import { useFeedback } from "../../hooks/useFeedback";
import { useStableCallback } from "../../hooks/useStableCallback";
import { useTurnBasedGame } from "../useTurnBasedGame";

export const TUTORIAL_STEP_COUNT = 3;

const useAction = (isActive, action) =>
  useStableCallback((value) => isActive && action(value));

/**
 * The selection, notes mode, hints and moves of one play of `puzzle`. It calls
 * `onRefuse()` for input that changes nothing, `onPenalty(cell)` for a hint, and
 * `onComplete(cell, units)` when a value completes units. Actions keep their identity.
 */
export const useNumberPuzzle = (puzzle, playfieldProps, callbacks) => {
  const { G, ctx, moves, undo, canUndo, getState } = useTurnBasedGame(
    () => createPuzzleGame(puzzle),
    playfieldProps
  );
  const playFeedback = useFeedback();
  const [selectedCell, setSelectedCell] = useState(null);
  const [isNotesMode, setIsNotesMode] = useState(false);
  const [requestedHint, setRequestedHint] = useState(null);
  const [completion, setCompletion] = useState(null);
  const isSolved = Boolean(ctx.gameover);
  const isActive = !isSolved && !playfieldProps.isPaused;

  // Level 1 shows a free hint for each of its first values.
  const { values, eliminations } = G;
  const placedCount = countEmptyCells(puzzle.givens) - countEmptyCells(values);
  const tutorialStep = playfieldProps.options.level === 1 ? placedCount : null;
  const hasTutorialHint =
    tutorialStep !== null && tutorialStep < TUTORIAL_STEP_COUNT;
  const tutorialHint = useMemo(
    () => (hasTutorialHint ? findHint(puzzle, { values, eliminations }) : null),
    [hasTutorialHint, puzzle, values, eliminations]
  );

  const refuseInput = () => {
    playFeedback("invalid");
    callbacks.onRefuse();
  };

  const placeValue = (cell, value) => {
    const next = moves.placeValue(cell, value);
    const units = puzzle.cellUnits[cell].filter((unit) =>
      isUnitComplete(puzzle, next.G.values, unit)
    );
    setRequestedHint(null);
    if (units.length > 0) {
      const cells = next.ctx.gameover
        ? puzzle.cells
        : [...new Set(units.flatMap((unit) => unit.cells))];
      setCompletion({ id: (completion?.id ?? 0) + 1, cells });
    }
    if (next.ctx.gameover) {
      setSelectedCell(null);
    } else if (units.length > 0) {
      callbacks.onComplete(cell, units);
    } else {
      const isConflict = hasConflict(puzzle, next.G.values, cell);
      playFeedback(isConflict ? "incorrect" : "drop");
    }
  };

  const eraseCell = (cell) => {
    if (!canEraseCell(puzzle, getState().G, cell)) {
      refuseInput();
      return;
    }
    moves.eraseCell(cell);
    playFeedback("flip");
    setRequestedHint(null);
  };

  const selectCell = useAction(isActive, (cell) => {
    playFeedback("key");
    setSelectedCell(cell);
  });

  const enterValue = useAction(isActive, (value) => {
    const canEnter = isNotesMode ? canToggleNote : canPlaceValue;
    if (!canEnter(puzzle, getState().G, selectedCell, value)) {
      refuseInput();
    } else if (isNotesMode) {
      moves.toggleNote(selectedCell, value);
      playFeedback("key");
      // A hint covers the notes of its own cells.
      if (requestedHint?.patternCells.includes(selectedCell)) {
        setRequestedHint(null);
      }
    } else {
      placeValue(selectedCell, value);
    }
  });

  const eraseSelectedCell = useAction(isActive, () => eraseCell(selectedCell));

  const undoMove = useAction(isActive, () => {
    const previousG = getState().G;
    const next = undo();
    const changedCell = puzzle.cells.find(
      (cell) => next && next.G.values[cell] !== previousG.values[cell]
    );
    setSelectedCell(changedCell ?? selectedCell);
    setRequestedHint(null);
  });

  const toggleNotesMode = useAction(isActive, () =>
    setIsNotesMode(!isNotesMode)
  );

  const requestHint = useAction(isActive, () => {
    const hint = findHint(puzzle, getState().G);
    playfieldProps.onTimePenalty(HINT_PENALTY_MS);
    // Recording the elimination lets the next hint continue from it.
    if (hint.elimination) {
      moves.eliminateCandidates(hint.elimination);
    } else {
      setIsNotesMode(false);
    }
    setRequestedHint(hint);
    setSelectedCell(hint.targetCell);
    callbacks.onPenalty(hint.patternCells[0]);
  });

  const applyHint = useAction(isActive, () => {
    const { targetCell, placement } = requestedHint;
    setSelectedCell(targetCell);
    if (placement) {
      placeValue(targetCell, placement.value);
    } else {
      eraseCell(targetCell);
    }
  });

  return {
    G,
    isSolved,
    canUndo,
    selectedCell,
    isNotesMode,
    completion,
    tutorialStep,
    hint: requestedHint ?? tutorialHint,
    isHintRequested: requestedHint !== null,
    selectCell,
    enterValue,
    eraseSelectedCell,
    undoMove,
    toggleNotesMode,
    requestHint,
    applyHint,
  };
};
