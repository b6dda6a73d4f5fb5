export const COLORS = {
  textPrimary: "#241F3A",
  textSecondary: "#5B5675",
  outline: "#241F3A",
  backgroundDark: "#37305C",
  surface: "#FFF8EC",
  white: "#FFFFFF",
  coral: "#FF8F85",
  orange: "#FFB266",
  yellow: "#FFDD66",
  green: "#9FDF9C",
  teal: "#7FDCD0",
  blue: "#9CCFFF",
  purple: "#C5AEFF",
  pink: "#FFB8D9",
  cobalt: "#5B7CF0",
  emerald: "#3FB58A",
  brown: "#B5835F",
  gray: "#BDB7D3",
  scrim: "#2E2756DB",
};

/** The colours of player 1 and player 2. */
export const PLAYER_COLORS = [COLORS.coral, COLORS.yellow];

const parseChannel = (color, offset) =>
  parseInt(color.slice(offset, offset + 2), 16);

/** Blends two `#RRGGBB` colours; `ratio` 0 gives `from` and 1 gives `to`. */
export const mixColors = (from, to, ratio) =>
  `#${[1, 3, 5]
    .map((offset) =>
      Math.round(
        parseChannel(from, offset) * (1 - ratio) +
          parseChannel(to, offset) * ratio
      )
        .toString(16)
        .padStart(2, "0")
    )
    .join("")}`;
