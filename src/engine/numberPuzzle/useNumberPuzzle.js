import { useMemo, useState } from "react";

import { HINT_PENALTY_MS } from "../../constants/games";
import { useFeedback } from "../../hooks/useFeedback";
import { useStableCallback } from "../../hooks/useStableCallback";
import { useTurnBasedGame } from "../useTurnBasedGame";

import {
  countCells,
  countEmptyCells,
  hasConflict,
  isUnitComplete,
} from "./constraints";
import {
  canEraseCell,
  canPlaceValue,
  canToggleNote,
  createPuzzleGame,
  isEditable,
} from "./game";
import { findHint } from "./hints";

export const TUTORIAL_STEP_COUNT = 3;

const useAction = (isActive, action) =>
  useStableCallback((value) => isActive && action(value));

/**
 * The selection, notes mode, hints and moves of one play of `puzzle`. It calls
 * `onRefuse()` for input that changes nothing, `onPenalty(cell)` for a hint, and
 * `onComplete(cell, units)` when a value completes units. Actions keep their identity.
 *
 * A value entered while no editable cell is selected becomes `lockedValue`, which
 * each tap on an empty cell then enters.
 */
export const useNumberPuzzle = (puzzle, playfieldProps, callbacks) => {
  const { G, ctx, moves, undo, canUndo, getState } = useTurnBasedGame(
    () => createPuzzleGame(puzzle),
    playfieldProps
  );
  const playFeedback = useFeedback();
  const [selectedCell, setSelectedCell] = useState(null);
  const [chosenValue, setChosenValue] = useState(null);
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
  const hint = requestedHint ?? tutorialHint;
  const lockedValue = hint ? null : chosenValue;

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
    const isLastLockedValue =
      value === lockedValue &&
      countCells(next.G.values, value) === countCells(puzzle.solution, value);
    // Without a selection, the next key locks its value instead of overwriting `cell`.
    if (isLastLockedValue || next.ctx.gameover) {
      setChosenValue(null);
      setSelectedCell(null);
    }
    if (units.length > 0) {
      const cells = next.ctx.gameover
        ? puzzle.cells
        : [...new Set(units.flatMap((unit) => unit.cells))];
      setCompletion({ id: (completion?.id ?? 0) + 1, cells });
    }
    if (next.ctx.gameover) {
      return;
    }
    if (units.length > 0) {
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

  const writeValue = (cell, value) => {
    const canWrite = isNotesMode ? canToggleNote : canPlaceValue;
    if (!canWrite(puzzle, getState().G, cell, value)) {
      refuseInput();
    } else if (isNotesMode) {
      moves.toggleNote(cell, value);
      playFeedback("key");
      // A hint covers the notes of its own cells.
      if (requestedHint?.patternCells.includes(cell)) {
        setRequestedHint(null);
      }
    } else {
      placeValue(cell, value);
    }
  };

  const selectCell = useAction(isActive, (cell) => {
    setSelectedCell(cell);
    if (lockedValue !== null && getState().G.values[cell] === 0) {
      writeValue(cell, lockedValue);
    } else {
      playFeedback("key");
      setChosenValue(null);
    }
  });

  const enterValue = useAction(isActive, (value) => {
    if (hint || (lockedValue === null && isEditable(puzzle, selectedCell))) {
      writeValue(selectedCell, value);
    } else {
      playFeedback("key");
      setChosenValue(value === lockedValue ? null : value);
      setSelectedCell(null);
    }
  });

  const eraseSelectedCell = useAction(isActive, () => eraseCell(selectedCell));

  const undoMove = useAction(isActive, () => {
    const previousG = getState().G;
    const next = undo();
    if (!next) {
      return;
    }
    const findChangedCell = (field) =>
      puzzle.cells.find(
        (cell) => next.G[field][cell] !== previousG[field][cell]
      );
    const changedCell = findChangedCell("values") ?? findChangedCell("notes");
    playFeedback("undo");
    setSelectedCell(changedCell ?? selectedCell);
    setRequestedHint(null);
  });

  const toggleNotesMode = useAction(isActive, () => {
    playFeedback("tap");
    setIsNotesMode(!isNotesMode);
  });

  const requestHint = () => {
    const nextHint = findHint(puzzle, getState().G);
    playFeedback("hint");
    playfieldProps.onTimePenalty(HINT_PENALTY_MS);
    // Recording the elimination lets the next hint continue from it.
    if (nextHint.elimination) {
      moves.eliminateCandidates(nextHint.elimination);
    } else {
      setIsNotesMode(false);
    }
    setRequestedHint(nextHint);
    setChosenValue(null);
    setSelectedCell(nextHint.targetCell);
    callbacks.onPenalty(nextHint.patternCells[0]);
  };

  const applyHint = () => {
    const { targetCell, placement } = requestedHint;
    setSelectedCell(targetCell);
    if (placement) {
      placeValue(targetCell, placement.value);
    } else {
      eraseCell(targetCell);
    }
  };

  const canApplyHint = requestedHint !== null && !requestedHint.elimination;
  const advanceHint = useAction(
    isActive,
    canApplyHint ? applyHint : requestHint
  );

  return {
    G,
    isSolved,
    canUndo,
    selectedCell,
    lockedValue,
    isNotesMode,
    completion,
    tutorialStep,
    hint,
    isHintRequested: requestedHint !== null,
    selectCell,
    enterValue,
    eraseSelectedCell,
    undoMove,
    toggleNotesMode,
    canApplyHint,
    advanceHint,
  };
};
