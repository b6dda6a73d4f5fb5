import { COLORS } from "../../constants/colors";

import { ANIMATIONS } from "./animations";
import { ARROW_PATH, CHEVRON_PATH, HEART_PATH, STAR_PATH } from "./drawings";
import { CENTER_X, PLUNGER, TOP_LANES } from "./table";

const DISC_PATH = "M-7.5 0a7.5 7.5 0 1 0 15 0a7.5 7.5 0 1 0-15 0z";

/** The backdrop draws each lamp unlit, and a sprite over it draws it lit. */
export const LAMPS = [
  ...TOP_LANES.map((position, index) => ({
    position,
    path: STAR_PATH,
    color: COLORS.yellow,
    animation: ANIMATIONS.laneLamp,
    id: index,
  })),
  ...[
    [65, 245],
    [83, 253],
    [101, 253],
    [119, 245],
  ].map((position, index) => ({
    position,
    path: DISC_PATH,
    color: COLORS.teal,
    animation: ANIMATIONS.multiplierLamp,
    id: index + 2,
    multiplier: index + 2,
  })),
  ...[0.2, 0.45, 0.7, 0.95].map((minPull, index) => ({
    position: [PLUNGER.x, 290 - 14 * index],
    path: CHEVRON_PATH,
    color: index < 2 ? COLORS.yellow : COLORS.coral,
    animation: ANIMATIONS.powerLamp,
    id: minPull,
    isNarrow: true,
  })),
  {
    position: [143, 172],
    degrees: 40,
    path: ARROW_PATH,
    color: COLORS.green,
    animation: ANIMATIONS.targetArrow,
  },
  {
    position: [57, 171],
    degrees: -22,
    path: ARROW_PATH,
    color: COLORS.pink,
    animation: ANIMATIONS.blackHoleArrow,
  },
  {
    position: [CENTER_X, 279],
    path: HEART_PATH,
    color: COLORS.coral,
    animation: ANIMATIONS.ballSaveLamp,
  },
];
