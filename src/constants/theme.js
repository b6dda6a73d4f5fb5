import { COLORS, mixColors } from "./colors";

export const FONTS = { display: "LilitaOne-Regular", body: "Fredoka-Medium" };
export const RADII = { button: 14, panel: 22 };
export const OUTLINE_WIDTH = 3;
export const MIN_TARGET_SIZE = 44;
export const SCREEN_PADDING = 16;
export const MAX_FONT_SCALE = 1.3;

const createOutlinedStyle = (outerBorderColor, shadowColor) => ({
  borderWidth: OUTLINE_WIDTH,
  borderColor: COLORS.outline,
  boxShadow: `0 0 0 3px ${outerBorderColor}, 0 4px 0 3px ${shadowColor}`,
});

// Blending a pastel with the dark background would turn it grey.
const DARK_TINTS = {
  [COLORS.coral]: "#7D3F56",
  [COLORS.orange]: "#7A4C3A",
  [COLORS.yellow]: "#6B5930",
  [COLORS.green]: "#2F634E",
  [COLORS.teal]: "#25616B",
  [COLORS.blue]: "#36598C",
  [COLORS.purple]: "#5A4794",
  [COLORS.pink]: "#774476",
};

// `text` and `textSecondary` keep a contrast of 4.5 on the screen background,
// `surface`, `card` and every `getTint` colour of their theme. Text on a
// full-strength palette colour is always COLORS.textPrimary.

export const LIGHT_THEME = {
  isDark: false,
  text: COLORS.textPrimary,
  textSecondary: COLORS.textSecondary,
  error: "#B3261E",
  surface: COLORS.surface,
  card: COLORS.white,
  divider: "#E4E0EC",
  translucentCard: "#FFFFFF8C",
  outlined: createOutlinedStyle(COLORS.white, "#241F3A2E"),
  getTint: (color) => mixColors(color, COLORS.white, 0.55),
};

export const DARK_THEME = {
  isDark: true,
  text: COLORS.surface,
  textSecondary: "#DDD7F3",
  error: "#FFC2BC",
  surface: "#453D73",
  card: "#524A86",
  divider: "#6B62A3",
  translucentCard: "#FFFFFF14",
  outlined: createOutlinedStyle("#8077BA", "#120E2459"),
  getTint: (color) => DARK_TINTS[color] ?? mixColors(color, "#2F2952", 0.78),
};
