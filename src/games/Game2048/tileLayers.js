import {
  createFill,
  createShape,
  createStroke,
  formatEllipse,
  formatEllipsePair,
} from "../../components/Drawing/layers";
import { COLORS } from "../../constants/colors";

// A tile spans 0 to 100 on both axes; ears and hats use the margin around it.
export const TILE_MARGIN = 16;

const LOWER_BODY = "V79q0 19-19 19H21Q2 98 2 79z";
const ROUND_BODY = `M2 23Q2 4 21 4H79q19 0 19 19${LOWER_BODY}`;
const KITTEN_BODY = `M2 23Q2 13 7 9L9-3q1-3 4-2L28 4H72L87-5q3-1 4 2L93 9q5 4 5 14${LOWER_BODY}`;
const CAT_BODY = `M2 23L4-7q1-5 6-2L31 4H69L90-9q5-3 6 2L98 23${LOWER_BODY}`;

const MOUTH_PATH = "M43 33q3.5 5 7 0q3.5 5 7 0";
const SHADE = createFill(
  "M4 79q0 10 17 10H79q17 0 17-10q0 17-17 17H21Q4 96 4 79z",
  "#241F3A24"
);
const CLOSED_EYES = createStroke(
  `M26 25q6 6 12 0M62 25q6 6 12 0${MOUTH_PATH}`,
  3
);
const MOUTH = createStroke(MOUTH_PATH, 3);
const OPEN_MOUTH = createShape("M43 32h14q-1 10-7 10t-7-10z", "#E5534B", 2.6);
const EYES = createFill(
  formatEllipsePair(50, 26, 17, 4.2, 5.2),
  COLORS.outline
);
const EYE_SHINE = createFill(formatEllipsePair(51, 24, 17, 1.6), COLORS.white);
const SMILING_EYES = createStroke("M26 29q6-9 12 0M62 29q6-9 12 0", 3.6);
const CHEEKS = createFill(formatEllipsePair(50, 36, 28, 6, 4), "#FF6F7D8C");
const INNER_EARS = createFill("M9-3L22 6L9 14zM91-3L78 6L91 14z", "#FF7FAE");
const WHISKERS = createStroke(
  "M15 31l-17-3M15 37l-17 3M85 31l17-3M85 37l17 3",
  2.2
);
const STRIPES = createStroke("M50 7v9M41 7l1 6M59 7l-1 6", 3.4, "#241F3A59");
const BOW = createShape(
  `M72 6L58-4v19zL86-4v19z${formatEllipse(72, 6, 4)}`,
  COLORS.coral,
  2.6
);
const GLASSES = createShape(
  `${formatEllipsePair(50, 25, 17, 11)}M44 24q6-4 12 0`,
  COLORS.white,
  2.8
);
const PARTY_HAT = [
  createShape("M37 11L50-10L63 11q-13 6-26 0z", COLORS.teal, 2.8),
  createShape(formatEllipse(50, -10, 4), COLORS.yellow, 2.4),
];
const SUNGLASSES = [
  createShape(
    "M19 18H81v5q-2 11-14 11T54 22h-8q-1 12-13 12T19 23z",
    COLORS.outline,
    2
  ),
  createStroke("M27 27l5-5M62 27l5-5", 2.4, COLORS.white),
];
const STAR_EYES = createShape(
  [32, 68]
    .map((x) => `M${x} 14l3.5 7l8 1l-6 5.5l1.5 8l-7-4l-7 4l1.5-8l-6-5.5l8-1z`)
    .join(""),
  COLORS.yellow,
  2.2
);
const CROWN = [
  createShape("M33 14L29-9L41 0L50-13L59 0L71-9L67 14z", COLORS.orange, 2.8),
  createFill(formatEllipse(50, 6, 3.6), COLORS.white),
];

const BRIGHT_EYES = [EYES, EYE_SHINE];
const CAT_DETAILS = [INNER_EARS, WHISKERS];

// Indexed by the exponent of the value minus 1, from 2 to 2048.
const STAGES = [
  [COLORS.white, ROUND_BODY, CLOSED_EYES],
  ["#FFEFC2", ROUND_BODY, EYES, MOUTH],
  [COLORS.teal, KITTEN_BODY, CHEEKS, BRIGHT_EYES, MOUTH],
  [COLORS.green, KITTEN_BODY, CHEEKS, WHISKERS, SMILING_EYES, MOUTH],
  [COLORS.blue, CAT_BODY, CAT_DETAILS, STRIPES, BRIGHT_EYES, OPEN_MOUTH],
  [COLORS.purple, CAT_BODY, CAT_DETAILS, BRIGHT_EYES, MOUTH, BOW],
  [COLORS.pink, CAT_BODY, CAT_DETAILS, GLASSES, BRIGHT_EYES, MOUTH],
  [COLORS.orange, CAT_BODY, CAT_DETAILS, SMILING_EYES, OPEN_MOUTH, PARTY_HAT],
  [COLORS.coral, CAT_BODY, CAT_DETAILS, SUNGLASSES, MOUTH],
  ["#8FA8FF", CAT_BODY, CAT_DETAILS, STAR_EYES, OPEN_MOUTH],
  [
    COLORS.yellow,
    CAT_BODY,
    CAT_DETAILS,
    CHEEKS,
    SMILING_EYES,
    OPEN_MOUTH,
    CROWN,
  ],
];
const FIRST_REPEATED_INDEX = 2;

export const STAGE_COLORS = STAGES.map(([color]) => color);

/** Returns the layers of the tile `value`. Values past 2048 keep the crown and cycle the colours. */
export const getTileLayers = (value) => {
  const index = Math.log2(value) - 1;
  const [, bodyPath, ...details] = STAGES[index] ?? STAGES.at(-1);
  const color =
    STAGE_COLORS[index] ??
    STAGE_COLORS[index - STAGES.length + FIRST_REPEATED_INDEX];
  return [createShape(bodyPath, color), SHADE, ...details.flat()];
};
