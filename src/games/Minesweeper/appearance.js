import { COLORS, mixColors } from "../../constants/colors";

// A fraction of a cell's width.
export const COVER_RADIUS = 0.2;

export const getCoverBorderWidth = (cellSize) =>
  Math.min(4, Math.max(1.25, cellSize * 0.045));

// `numberColors` starts with the colour of 1. It and `finishedColor` keep a
// contrast of 4.5 on both grounds, and `numberColors` also on `glowColor`.
const LIGHT_PALETTE = {
  groundColors: [COLORS.surface, "#FBEBCF"],
  coverColors: [COLORS.teal, mixColors(COLORS.teal, COLORS.emerald, 0.35)],
  glowColor: "#FFE27A",
  finishedColor: COLORS.textSecondary,
  numberColors: [
    "#2F4FC4",
    "#17694A",
    "#B3261E",
    "#6B3FB8",
    "#8A4B0F",
    "#0F6470",
    COLORS.textPrimary,
    COLORS.textSecondary,
  ],
};

const DARK_PALETTE = {
  groundColors: ["#453D73", COLORS.backgroundDark],
  coverColors: ["#55B5AE", "#47A59D"],
  glowColor: "#574510",
  finishedColor: COLORS.gray,
  numberColors: [
    COLORS.blue,
    COLORS.green,
    "#FFA69E",
    COLORS.purple,
    COLORS.orange,
    COLORS.teal,
    COLORS.surface,
    COLORS.gray,
  ],
};

export const getPalette = (theme) =>
  theme.isDark ? DARK_PALETTE : LIGHT_PALETTE;
