import { COLORS } from "../../constants/colors";

/** The four pads in row-major order. Symbols are drawn in a box from -50 to 50. */
export const PADS = [
  {
    name: "clover",
    color: COLORS.green,
    outerCorner: "borderTopLeftRadius",
    symbolPath:
      "M-16-16A17 17 0 1 1 16-16A17 17 0 1 1 16 16A17 17 0 1 1-16 16A17 17 0 1 1-16-16z",
  },
  {
    name: "heart",
    color: COLORS.coral,
    outerCorner: "borderTopRightRadius",
    symbolPath:
      "M0 34Q-36 12-36-10A18.5 18.5 0 0 1 0-18A18.5 18.5 0 0 1 36-10Q36 12 0 34z",
  },
  {
    name: "star",
    color: COLORS.yellow,
    outerCorner: "borderBottomLeftRadius",
    symbolPath: "M0-37L13-16L37-10L21 9L23 33L0 24L-23 33L-21 9L-37-10L-13-16z",
  },
  {
    name: "drop",
    color: COLORS.blue,
    outerCorner: "borderBottomRightRadius",
    symbolPath: "M0-38Q28-12 28 7A28 27 0 0 1-28 7Q-28-12 0-38z",
  },
];
