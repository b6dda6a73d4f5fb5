import { useRef } from "react";

import { COLORS } from "../constants/colors";
import { HINT_PENALTY_MS } from "../constants/games";
import { formatMessage } from "../i18n";

const LABEL_RIGHT_INSET = 40;

/**
 * `addHintPenalty()` adds the time of a hint and floats it up from the board's
 * bottom right corner. `labelsRef` belongs on a FloatingLabels over the board.
 */
export const useHintPenalty = (onTimePenalty, layout) => {
  const labelsRef = useRef(null);
  const addHintPenalty = () => {
    onTimePenalty(HINT_PENALTY_MS);
    labelsRef.current.showLabel({
      x: layout.boardWidth - LABEL_RIGHT_INSET,
      y: layout.boardHeight,
      text: formatMessage("puzzles.hintPenalty"),
      color: COLORS.coral,
    });
  };
  return { labelsRef, addHintPenalty };
};
