import { memo } from "react";
import Svg from "react-native-svg";

import Drawing from "../../components/Drawing";
import {
  createFill,
  createShape,
  createStroke,
  formatEllipse,
  formatEllipsePair,
} from "../../components/Drawing/layers";
import { COLORS } from "../../constants/colors";
import { listIndexes } from "../../engine/grid";

const SUN_VERTEX_COUNT = 28;
const SUN_PATH = `M${listIndexes(SUN_VERTEX_COUNT)
  .map((index) => {
    const angle = (2 * Math.PI * index) / SUN_VERTEX_COUNT;
    const radius = index % 2 === 0 ? 54 : 44;
    return `${(radius * Math.sin(angle)).toFixed(1)} ${(radius * Math.cos(angle)).toFixed(1)}`;
  })
  .join("L")}z`;

// An unlit symbol sits on a dark disc and a lit one on a white sun, so that the
// two differ in luminance and shape although the pad stays a pastel.
const NIGHT_LAYERS = [
  createShape(formatEllipse(0, 0, 52), "#4A4183"),
  createStroke(
    "M-27-35h.1M30-33h.1M-43 14h.1M43 12h.1M-14 43h.1M17 42h.1",
    3.4,
    COLORS.surface
  ),
];

const APPEARANCES = {
  unlit: {
    backdrop: NIGHT_LAYERS,
    face: [createStroke("M-15-1q5 5 10 0M5-1q5 5 10 0M-4 10q4 4 8 0")],
  },
  lit: {
    backdrop: [createShape(SUN_PATH, COLORS.white, 2.6)],
    face: [
      createFill(formatEllipsePair(0, -5, 9, 3.6, 5), COLORS.outline),
      createShape(formatEllipse(0, 11, 6, 7.5), COLORS.pink, 3),
    ],
  },
  wrong: {
    backdrop: NIGHT_LAYERS,
    face: [createStroke("M-14-7l9 9m0-9l-9 9M5-7l9 9m0-9l-9 9M-7 14q7-8 14 0")],
  },
};

/** `appearance` is "unlit", "lit" or "wrong". */
const PadSymbol = ({ path, size, appearance, fill }) => {
  const { backdrop, face } = APPEARANCES[appearance];
  return (
    <Svg width={size} height={size} viewBox="-56 -56 112 112">
      <Drawing
        layers={[...backdrop, createShape(path, fill), ...face]}
        strokeWidth={3.4}
      />
    </Svg>
  );
};

export default memo(PadSymbol);
