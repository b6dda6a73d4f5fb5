import {
  createFill,
  createShape,
  createStroke,
} from "../../components/Drawing/layers";
import { COLORS } from "../../constants/colors";

export const FRUIT_VIEW_BOX = "-20 -20 40 40";

export const APPLE_LAYERS = [
  createShape(
    "M0-8c-12-6-17 6-13 15s10 9 13 7c3 2 9 2 13-7s-1-21-13-15z",
    "#FF6F66"
  ),
  createShape("M0-8q0-9 8-10q1 8-8 10", COLORS.emerald),
  createStroke("M-9 1q-1-4 2-5", 2.8, COLORS.white),
];

export const PEAR_LAYERS = [
  createShape(
    "M0-12c6 0 5 7 9 12s3 17-9 17s-13-12-9-17s3-12 9-12z",
    COLORS.yellow
  ),
  createShape("M0-12q0-6 8-6q0 7-8 6", COLORS.emerald),
  createFill("M0 1q.8 4.2 5 5q-4.2.8-5 5q-.8-4.2-5-5q4.2-.8 5-5", COLORS.white),
];
