import { COLORS, mixColors } from "../../constants/colors";

// Fractions of a cell's width.
export const COVER_INSET = 0.035;
export const COVER_RADIUS = 0.2;

export const getCoverBorderWidth = (cellSize) =>
  Math.min(4, Math.max(1.25, cellSize * 0.045));

// `numberColors` starts with the colour of 1 and keeps a contrast of 4.5 on both grounds.
const LIGHT_PALETTE = {
  groundColors: [COLORS.surface, "#FBEBCF"],
  coverColors: [COLORS.teal, mixColors(COLORS.teal, COLORS.emerald, 0.35)],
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
