import { memo } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";

export const LETTER_STATE_COLORS = {
  correct: COLORS.teal,
  present: COLORS.yellow,
  absent: COLORS.gray,
};

// A tick, a two-way arrow and a cross, on a 24 × 24 grid.
const SYMBOL_PATHS = {
  correct: "M7 12.5l3.5 3.5L17 8.5",
  present: "M5.5 12h13M8.5 8.5L5 12l3.5 3.5M15.5 8.5L19 12l-3.5 3.5",
  absent: "M8.5 8.5l7 7M15.5 8.5l-7 7",
};

/** The symbol of a letter's `state`, so that its colour is not the only cue. */
const LetterStateBadge = ({ state, size, style }) => {
  const isCorrect = state === "correct";
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={style}>
      <Circle
        cx={12}
        cy={12}
        r={10.8}
        fill={isCorrect ? COLORS.outline : COLORS.white}
        stroke={COLORS.outline}
        strokeWidth={2}
      />
      <Path
        d={SYMBOL_PATHS[state]}
        fill="none"
        stroke={isCorrect ? COLORS.white : COLORS.outline}
        strokeWidth={state === "present" ? 2.2 : 2.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
};

export default memo(LetterStateBadge);
