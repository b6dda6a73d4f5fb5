import { formatEllipse } from "../../components/Drawing/layers";
import { COLORS } from "../../constants/colors";

const {
  blue,
  brown,
  cobalt,
  coral,
  emerald,
  gray,
  green,
  orange,
  outline,
  pink,
  purple,
  teal,
  white,
  yellow,
} = COLORS;

// An emblem is a list of [path, fill] layers on a 48 × 48 grid, from back to front.
export const TOPICS = {
  animals: {
    color: green,
    emblem: [
      ["M24 23c6 0 8 5 11 9s1 10-5 9q-6-2-12 0c-6 1-8-5-5-9s5-9 11-9z", brown],
      [
        formatEllipse(8.5, 22, 4.5) +
          formatEllipse(17.5, 12, 5) +
          formatEllipse(30.5, 12, 5) +
          formatEllipse(39.5, 22, 4.5),
        orange,
      ],
    ],
  },
  arts: {
    color: pink,
    emblem: [
      [
        "M24 5C12 5 4 14 4 25s9 18 18 18c5 0 5-4 4-7s2-5 6-4c7 1 12-2 12-9C44 12 35 5 24 5z",
        white,
      ],
      [formatEllipse(14, 30, 4), coral],
      [formatEllipse(14, 18.5, 4), yellow],
      [formatEllipse(25, 13.5, 4), green],
      [formatEllipse(35, 21, 4), cobalt],
    ],
  },
  body: {
    color: coral,
    emblem: [
      [
        "M24 43Q4 30 4 17a10.5 10.5 0 0 1 20-4a10.5 10.5 0 0 1 20 4q0 13-20 26z",
        coral,
      ],
      ["M10 24h7l3-6l6 13l3-7h9", "none"],
    ],
  },
  food: {
    color: coral,
    emblem: [
      ["M24 45L7 13q17-9 34 0z", yellow],
      ["M6 8q18-8 36 0c3 2 1 8-3 7q-15-7-30 0c-4 1-6-5-3-7z", orange],
      [
        formatEllipse(19, 20, 3) +
          formatEllipse(29, 21, 2.5) +
          formatEllipse(24, 31, 3),
        coral,
      ],
    ],
  },
  geography: {
    color: blue,
    emblem: [
      [formatEllipse(24, 24, 20), blue],
      [
        "M10 10q7-6 13-6q4 6-2 9t-3 7q8 1 7 8t-6 11q-4-4-4-10t-10-9q1-6 5-10zM38 10q-8 4-6 9t4 6t2 13a20 20 0 0 0 0-28z",
        green,
      ],
    ],
  },
  history: {
    color: purple,
    emblem: [
      ["M13 9h22q0 11-8 15q8 4 8 15H13q0-11 8-15q-8-4-8-15z", white],
      ["M15 39q3-6 9-8q6 2 9 8zM17 18h14l-7 7z", yellow],
      ["M10 4h28v6H10zM10 38h28v6H10z", brown],
    ],
  },
  nature: {
    color: green,
    emblem: [
      ["M20 44l1-16h6l1 16z", brown],
      ["M13 32a9 9 0 0 1-2-17a13.3 13.3 0 0 1 26 0a9 9 0 0 1-2 17z", emerald],
      [
        formatEllipse(16, 23, 2.8) +
          formatEllipse(25, 13, 2.8) +
          formatEllipse(32, 23, 2.8),
        coral,
      ],
      ["M13 44h22", "none"],
    ],
  },
  ocean: {
    color: teal,
    emblem: [
      ["M32 26l12-9q-3 9 0 18zM16 16q6-9 13-4l-1 7z", coral],
      ["M3 26c7-15 26-15 32 0c-6 15-25 15-32 0z", orange],
      ["M19 16q6 10 0 20l7-1q5-9 0-18z", white],
      [formatEllipse(12, 24, 1), outline],
      [formatEllipse(7, 9, 3), blue],
    ],
  },
  science: {
    color: purple,
    emblem: [
      ["M19 6h10v13l12 19q3 6-4 6H11q-7 0-4-6l12-19z", white],
      ["M13.5 28q5-3 10.5 0t10.5 0L41 38q3 6-4 6H11q-7 0-4-6z", green],
      ["M16 5h16M20 37h.1M28 35h.1M24 20h.1", "none"],
    ],
  },
  space: {
    color: purple,
    emblem: [
      ["M17 34q-2 9-10 7q-2-8 7-10z", yellow],
      ["M20 16Q9 15 5 25l9 2zM32 28q1 11-9 15l-2-9z", coral],
      ["M43 5Q22 4 12 28l8 8Q44 26 43 5z", white],
      [formatEllipse(30, 18, 4.5), blue],
    ],
  },
  sports: {
    color: green,
    emblem: [
      [formatEllipse(24, 24, 20), orange],
      ["M24 4v40M4 24h40M10 10q13 14 0 28M38 10q-13 14 0 28", "none"],
    ],
  },
  stories: {
    color: pink,
    emblem: [
      ["M3 14h42v27H28q-4 3-8 0H3z", purple],
      ["M24 13Q16 6 7 9v26q9-3 17 3q8-6 17-3V9q-9-3-17 4z", white],
      [
        "M24 13v25M12 17q4 0 7 2M12 25q4 0 7 2M36 17q-4 0-7 2M36 25q-4 0-7 2",
        "none",
      ],
    ],
  },
  maths: {
    color: blue,
    emblem: [
      ["M13 3h22q5 0 5 5v32q0 5-5 5H13q-5 0-5-5V8q0-5 5-5z", gray],
      ["M14 9h20v9H14z", teal],
      [
        "M14 26h7M17.5 22.5v7M27 26h7M15 34l5 5M20 34l-5 5M27 34h7M27 39h7",
        "none",
      ],
    ],
  },
};
