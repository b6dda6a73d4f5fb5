import {
  createFill,
  createShape,
  createStroke,
  formatEllipse,
  formatEllipsePair,
} from "../../components/Drawing/layers";
import { COLORS, PLAYER_COLORS } from "../../constants/colors";

export const MARK_VIEW_BOX = "0 0 100 100";

const createCrown = (baseY) =>
  createShape(
    `M39 ${baseY}l-3-17l8 7l6-10l6 10l8-7l-3 17z`,
    COLORS.yellow,
    2.6
  );

// Both marks have their face at the same position.
const MOOD_LAYERS = {
  calm: [
    createStroke("M42 50v2M58 50v2", 5.5),
    createStroke("M44 59q3 4.5 6 0q3 4.5 6 0", 2.6),
  ],
  winning: [
    createStroke("M38.5 52q3.5-6 7 0M54.5 52q3.5-6 7 0", 3),
    createShape("M44 57h12q0 8-6 8t-6-8z", COLORS.white, 2.4),
  ],
  losing: [
    createStroke("M42 52v1M58 52v1", 5),
    createStroke("M38 47l6-2.5M62 47l-6-2.5M45 63q5-6 10 0", 2.4),
    createShape("M63 56q6 8 0 9q-6-1 0-9z", COLORS.blue, 1.5),
  ],
};

/** Indexed by player number - 1: a smiling cross, and a ring that is a cat's head. */
export const MARK_SHAPES = [
  {
    stroke: {
      d: "M24 28L76 80M76 28L24 80",
      length: 74,
      width: 26,
      color: PLAYER_COLORS[0],
    },
    crown: createCrown(34),
    details: [createStroke("M18 28q1-5 6-6M72 24q3-3 7-2", 3.5, COLORS.white)],
  },
  {
    stroke: {
      d: "M50 26a30 30 0 0 0 0 60a30 30 0 0 0 0-60",
      length: 189,
      width: 14,
      color: PLAYER_COLORS[1],
    },
    crown: createCrown(24),
    details: [
      createShape(
        "M16 38L15 11L39 19Q23 24 16 38ZM84 38L85 11L61 19Q77 24 84 38Z",
        COLORS.pink
      ),
      createFill(formatEllipse(50, 56, 20.5), COLORS.surface),
      createFill(formatEllipsePair(50, 59, 14, 3.5, 2.5), COLORS.pink),
      createStroke("M23 43q3-7 9-11", 3.5, COLORS.white),
    ],
  },
];

/** Lists the layers drawn over a mark's stroke; `mood` is a key of MOOD_LAYERS. */
export const listFaceLayers = (playerNumber, mood) => {
  const { details, crown } = MARK_SHAPES[playerNumber - 1];
  return [
    ...details,
    ...MOOD_LAYERS[mood],
    ...(mood === "winning" ? [crown] : []),
  ];
};
