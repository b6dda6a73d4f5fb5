import {
  createFill,
  createShape,
  createStroke,
  formatEllipse,
  formatEllipsePair,
} from "../../components/Drawing/layers";
import { COLORS } from "../../constants/colors";

// Pictures are drawn from -32 to 32 on both axes. Each has its own silhouette,
// so that no two differ by colour alone.

const { blue, brown, cobalt, coral, emerald, gray, green, orange } = COLORS;
const { outline, pink, purple, surface, teal, white, yellow } = COLORS;

const createEyes = (x, y, offsetX) => [
  createFill(formatEllipsePair(x, y, offsetX, 2.4, 3), outline),
  createFill(formatEllipsePair(x + 0.8, y - 1.1, offsetX, 0.9), white),
];

const createCheeks = (x, y, offsetX) =>
  createFill(formatEllipsePair(x, y, offsetX, 3, 2), "#FF6F7D99");

const createFace = (x, y, offsetX = 7) => [
  ...createEyes(x, y, offsetX),
  createCheeks(x, y + 5, offsetX + 3.5),
  createStroke(`M${x - 3} ${y + 4}q3 3.5 6 0`, 1.8),
];

const createPicture = (backgroundColor, ...layers) => ({
  backgroundColor,
  layers: layers.flat(),
});

export const PICTURES = {
  fox: createPicture(
    green,
    createShape(
      "M-22-2l-2-24l17 11h14l17-11l-2 24l7 9Q14 22 0 26Q-14 22-29 7z",
      orange
    ),
    createShape("M-29 7Q-8 2 0 22Q8 2 29 7Q14 22 0 26Q-14 22-29 7z", white, 2),
    createFill("M-20-19l8 6l-7 5zM20-19l-8 6l7 5z", outline),
    createShape(formatEllipse(0, 22, 3.5, 2.6), outline),
    createEyes(0, 2, 10)
  ),
  frog: createPicture(
    yellow,
    createShape(
      "M-23-6a11 11 0 1 1 19-8h8a11 11 0 1 1 19 8q6 6 6 13q0 17-29 17t-29-17q0-7 6-13z",
      green
    ),
    createShape(formatEllipsePair(0, -13, 14.5, 6), white, 1.8),
    createEyes(0, -13, 14),
    createCheeks(0, 7, 21),
    createShape("M-13 6q13 4 26 0q-3 11-13 11t-13-11z", coral, 2.2),
    createStroke("M-3-1v.5M3-1v.5", 2)
  ),
  owl: createPicture(
    blue,
    createShape(
      "M-21-12l-2-15l12 6q11-3 22 0l12-6l-2 15q8 38-21 38t-21-38z",
      brown
    ),
    createFill(formatEllipse(0, 14, 11, 10), surface),
    createStroke("M-22 2q11 6 7 18M22 2q-11 6-7 18M-6 13q3 4 6 0q3 4 6 0", 1.8),
    createShape(formatEllipsePair(0, -7, 9.5, 9), white, 2),
    createEyes(0, -7, 8.5),
    createShape(
      "M-4 0h8l-4 7z" + formatEllipsePair(0, 27, 7, 4, 2.4),
      yellow,
      2
    )
  ),
  whale: createPicture(
    teal,
    createStroke("M-9-12q0-13-9-11M-9-12q0-15 9-12", 3, cobalt),
    createShape(
      "M-29 8q0-18 20-18q16 0 21 14q5 1 6-5q-7-3-6-11q6 0 9 4q3-4 9-3q1 8-5 11Q24 24-6 24q-23 0-23-16z",
      blue
    ),
    createShape("M-28 14q22 5 43 4q-8 6-21 6q-18 0-22-10z", white, 2),
    createFace(-10, 4)
  ),
  bee: createPicture(
    purple,
    createShape("M2-8q-13-17-1-19q9 0 6 19q4-21 14-15q7 7-10 17z", white, 2.2),
    createShape("M22 4l8 4l-8 4z", outline),
    createShape(formatEllipse(-2, 8, 26, 18), yellow),
    createFill(
      "M1-10h6q6 18 0 35l-6 1q6-18 0-36zM14-6l6 5q3 9 0 18l-6 5q5-14 0-28z",
      outline
    ),
    createStroke("M-17-7q-1-7-6-9M-10-9q1-7-3-11", 2),
    createFace(-12, 6, 6)
  ),
  penguin: createPicture(
    blue,
    createShape(
      "M-17-2q-12 8-11 18q8-1 12-6zM17-2q12 8 11 18q-8-1-12-6z",
      COLORS.textSecondary
    ),
    createShape(
      "M-19-6q0-21 19-21t19 21q7 32-19 32t-19-32z",
      COLORS.textSecondary
    ),
    createFill(
      "M0-14q-13-10-14 6q0 5 2 8q-7 23 12 23t12-23q2-3 2-8q-1-16-14-6z",
      white
    ),
    createShape("M-4-4h8l-4 6z" + formatEllipsePair(0, 26, 9, 6, 3), orange, 2),
    createEyes(0, -9, 7),
    createCheeks(0, -2, 9.5)
  ),
  rabbit: createPicture(
    pink,
    createShape(
      "M-14-4q-9-25 2-25q9 0 8 22h8q-1-22 8-22q11 0 2 25q8 6 8 15q0 17-22 17t-22-17q0-9 8-15z",
      white
    ),
    createStroke("M-11-22l2 12M11-22l-2 12", 3.4, pink),
    createEyes(0, 9, 9),
    createCheeks(0, 16, 14),
    createShape("M-2.5 13h5l-2.5 3z", coral, 1.6),
    createStroke("M-5 19q3 3 5-2q2 5 5 2", 1.8)
  ),
  turtle: createPicture(
    orange,
    createShape("M-22 10v8q5 5 10 0v-8M0 10v8q5 5 10 0v-8M-25 6l-5 5h7", green),
    createShape(formatEllipse(19, -2, 11, 10.5), green),
    createShape("M-26 11q0-28 20-28t19 28z", emerald),
    createStroke(
      "M-11-8h10l3 8l-8 5l-8-5zM-11-8l-3-6M-1-8l3-6M2 0l9 1M-14 0l-10 1M-6 5v6",
      1.8
    ),
    createEyes(20, -4, 4),
    createStroke("M17 2q3 3 6 0", 1.8)
  ),
  octopus: createPicture(
    teal,
    createShape(
      "M-18 4q-6-30 18-30t18 30q3 6 8 3q6 2 2 8q-5 4-12 0q7 9 0 11q-7 0-10-9q0 11-6 11t-6-11q-3 9-10 9q-7-2 0-11q-7 4-12 0q-4-6 2-8q5 3 8-3z",
      purple
    ),
    createFill(formatEllipse(7, -19, 2.6) + formatEllipse(12, -14, 1.6), white),
    createFace(0, -4, 8)
  ),
  strawberry: createPicture(
    green,
    createShape("M0-16q24-6 23 12Q19 21 0 28Q-19 21-23-4q-1-18 23-12z", coral),
    createShape(
      "M0-20l-13-4l4 6l-8 6l11-1l6 6l6-6l11 1l-8-6l4-6zM0-20q0-6 3-8",
      emerald,
      2.2
    ),
    createStroke(
      "M-17-4v1.5M17-4v1.5M-9 15v1.5M9 15v1.5M0 19v1.5",
      2.2,
      surface
    ),
    createFace(0, 3)
  ),
  iceCream: createPicture(
    blue,
    createShape("M-14 4L0 30L14 4z", orange),
    createStroke("M-9 11l12 11M9 11l-12 11M0 7l7 8M0 7l-7 8", 1.4),
    createShape(
      "M-17-3q-2-19 17-19t17 19q5 9-5 10q-4 0-6-2q-6 5-12 0q-2 2-6 2q-10-1-5-10z",
      pink
    ),
    createShape(formatEllipse(2, -25, 4.5), coral, 2.2),
    createFace(0, -8, 6.5)
  ),
  mushroom: createPicture(
    yellow,
    createShape("M-12 0q-8 27 12 27t12-27z", surface),
    createShape("M-28-1q2-25 28-25t28 25q-1 6-28 6t-28-6z", coral),
    createFill(
      formatEllipsePair(0, -6, 16, 5, 4.5) +
        formatEllipse(0, -16, 6, 5) +
        formatEllipse(0, -2, 3),
      white
    ),
    createFace(0, 14, 5.5)
  ),
  cactus: createPicture(
    pink,
    createShape(
      "M-11 14V6q-15 0-15-15q4-7 8 0q0 7 7 7v-10q0-12 11-12t11 12v5q7 0 7-8q4-7 8 0q0 16-15 16v13z",
      green
    ),
    createShape("M-13 19h26l-3 10h-20zM-16 13h32v7h-32z", orange),
    createShape("M0-22q-9-2-5-7l3 2l2-4l2 4l3-2q4 5-5 7z", coral, 1.8),
    createFace(0, -7, 4.5)
  ),
  rocket: createPicture(
    purple,
    createShape("M-7 16q-1 8 7 14q8-6 7-14z", yellow, 2.2),
    createShape("M-12 0q-13 7-11 22l14-7zM12 0q13 7 11 22l-14-7z", coral),
    createShape("M0-30q22 18 10 46h-20q-12-28 10-46z", white),
    createShape("M0-30q8 6 11 14h-22q3-8 11-14z", coral),
    createShape(formatEllipse(0, -3, 6.5), blue, 2.4),
    createStroke("M0 10v10", 2.6)
  ),
  sun: createPicture(
    blue,
    createShape(
      "M0-30l7 9l11-3l0 11l11 4l-7 9l7 9l-11 4l0 11l-11-3l-7 9l-7-9l-11 3l0-11l-11-4l7-9l-7-9l11-4l0-11l11 3z",
      orange
    ),
    createShape(formatEllipse(0, 0, 17), yellow, 2.2),
    createFace(0, -2)
  ),
  rainbow: createPicture(
    teal,
    createShape(
      "M-27 10v-3a27 27 0 0 1 54 0v3h-7v-3a20 20 0 0 0-40 0v3z",
      coral,
      2
    ),
    createShape(
      "M-20 10v-3a20 20 0 0 1 40 0v3h-6v-3a14 14 0 0 0-28 0v3z",
      yellow,
      2
    ),
    createShape(
      "M-14 10v-3a14 14 0 0 1 28 0v3h-6v-3a8 8 0 0 0-16 0v3z",
      cobalt,
      2
    ),
    createShape(
      "M-25 22a6 6 0 0 1-1-11a8 8 0 0 1 16-1a6 6 0 0 1 0 12zM25 22a6 6 0 0 0 1-11a8 8 0 0 0-16-1a6 6 0 0 0 0 12z",
      white,
      2.4
    ),
    createStroke(
      "M-22 13v1m7-1v1m-5 3q1.5 1.5 3 0M22 13v1m-7-1v1m5 3q-1.5 1.5-3 0",
      1.7
    )
  ),
  boat: createPicture(
    yellow,
    createStroke("M0-29v40", 2.6),
    createShape("M0-25q18 10 22 29H0z", white),
    createShape("M-5-17L-21 4h16z", teal),
    createShape("M-27 10h54q-4 14-14 14h-26q-10 0-14-14z", coral),
    createFill(
      formatEllipsePair(0, 16, 10, 2.4) + formatEllipse(0, 16, 2.4),
      white
    ),
    createStroke(
      "M-28 27q5-5 9 0q5 4 9.5 0q5-4 9.5 0q5 4 9.5 0q5-4 9.5 0q5 4 9-1",
      3.4,
      cobalt
    )
  ),
  robot: createPicture(
    coral,
    createStroke("M0-14v-9", 2.6),
    createShape(formatEllipse(0, -25, 4) + "M-28-2h56v14h-56z", yellow, 2.4),
    createShape(
      "M-15-15h30q7 0 7 7v26q0 7-7 7h-30q-7 0-7-7v-26q0-7 7-7z",
      gray
    ),
    createShape(formatEllipsePair(0, -1, 10, 6.5), teal, 2),
    createEyes(0, -1, 10),
    createShape("M-11 11h22v7h-22zM-4 11v7M4 11v7", white, 2)
  ),
};

export const PICTURE_IDS = Object.keys(PICTURES);
