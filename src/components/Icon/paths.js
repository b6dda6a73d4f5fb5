import { COLORS } from "../../constants/colors";

const CIRCLE = "M12 3a9 9 0 1 0 0 18a9 9 0 0 0 0-18z";

// Drawn on a 24 × 24 grid. An icon with a `fill` keeps the dark outline in both themes.
export const ICONS = {
  back: { d: "M15 5l-7 7l7 7" },
  forward: { d: "M9 5l7 7l-7 7" },
  up: { d: "M12 20V5M5 11.5L12 4.5l7 7" },
  down: { d: "M12 4v15M5 12.5l7 7l7-7" },
  left: { d: "M20 12H5M11.5 5l-7 7l7 7" },
  right: { d: "M4 12h15M12.5 5l7 7l-7 7" },
  close: { d: "M6 6l12 12M18 6L6 18" },
  check: { d: "M5 12.5l4.5 4.5L19 7.5" },
  play: { d: "M7 4.5v15L19.5 12z" },
  pause: { d: "M8.5 5v14M15.5 5v14" },
  restart: { d: "M19.5 13a7.5 7.5 0 1 1-2.6-6.7L20 9M20 3.5V9h-5.5" },
  undo: { d: "M8.5 4L4 8.5L8.5 13M4.5 8.5H14a5.5 5.5 0 0 1 0 11h-4" },
  home: { d: "M4 11l8-7.5l8 7.5v9h-5.5v-6h-5v6H4z" },
  exit: { d: "M10 4H5v16h5M10 12h10M16 7.5l4.5 4.5l-4.5 4.5" },
  search: {
    d: "M10.5 4a6.5 6.5 0 1 0 0 13a6.5 6.5 0 0 0 0-13zM15.5 15.5L20 20",
  },
  settings: { d: "M4 7.5h16M4 16.5h16M15 4v7M9 13v7" },
  lightning: { d: "M13.5 2.5L5 13.5h6l-1 8l9-11.5h-6.5z" },
  wifi: {
    d: "M2.5 9a14 14 0 0 1 19 0M6.3 13.3a8.5 8.5 0 0 1 11.4 0M12 18.5h.01",
  },
  lock: { d: "M6 11h12v9H6zM8.5 11V8a3.5 3.5 0 0 1 7 0v3" },
  pencil: { d: "M4 20l1-4.5L16.5 4L20 7.5L8.5 19zM14 6.5l3.5 3.5" },
  eraser: {
    d: "M9 19.5L3.5 14L13 4.5l7.5 7.5l-7.5 7.5zM8 9.5l7.5 7.5M13 19.5h7.5",
  },
  backspace: { d: "M8.5 5H21v14H8.5L2.5 12zM12 9.5l5 5M17 9.5l-5 5" },
  bulb: {
    d: "M9 16.5c0-2.5-3-3.5-3-7.5a6 6 0 0 1 12 0c0 4-3 5-3 7.5zM10 20.5h4",
  },
  flag: { d: "M6 21V4h13l-3.5 4.5L19 13H6" },
  help: {
    d: `${CIRCLE}M9.5 9.5a2.5 2.5 0 1 1 3.7 2.2q-1.2.6-1.2 1.5M12 16.7h.01`,
  },
  clock: { d: `${CIRCLE}M12 7.5V12l3 2` },
  person: {
    d: "M12 4a4 4 0 1 0 0 8a4 4 0 0 0 0-8zM4.5 20.5a7.5 5.5 0 0 1 15 0",
  },
  people: {
    d: "M9 5a3.5 3.5 0 1 0 0 7a3.5 3.5 0 0 0 0-7zM2.5 20a6.5 5 0 0 1 13 0M16 5.3a3.5 3.5 0 0 1 0 6.4M18.5 15.5q3 1.5 3 4.5",
  },
  sound: {
    d: "M3.5 9.5h4L12 5v14l-4.5-4.5h-4zM15.5 9a4.5 4.5 0 0 1 0 6M18.5 6a8.5 8.5 0 0 1 0 12",
  },
  vibration: { d: "M8 4h8v16H8zM4 9v6M20 9v6" },
  trash: { d: "M4 7h16M9.5 7V4h5v3M6 7l1 13h10l1-13" },
  shield: {
    d: "M12 3l7.5 3v6q0 6.5-7.5 9q-7.5-2.5-7.5-9V6zM9 12l2.2 2.2L15 10",
  },
  document: { d: "M6 3.5h8l4.5 4.5v12.5H6zM9.5 12h5.5M9.5 16h5.5" },
  warning: { d: "M12 3.5L21.5 20h-19zM12 10v4M12 17h.01" },
  trophy: {
    d: "M7 6H3.5q0 5.5 4.2 5.7M17 6h3.5q0 5.5-4.2 5.7M7 3.5h10V9a5 5 0 0 1-10 0zM12 14v3.5M8 20.5v-1q0-2 2-2h4q2 0 2 2v1z",
    fill: COLORS.yellow,
  },
  flame: {
    d: "M12.5 2.5q.5 4 3.5 6.5t3 6a7 6.5 0 0 1-14 0q0-3 2.5-5.5q.5 2 2 2.5q-.5-6 3-9.5z",
    fill: COLORS.orange,
  },
  star: {
    d: "M12 3l2.8 5.8l6.2.9l-4.5 4.4l1.1 6.3L12 17.4l-5.6 3l1.1-6.3L3 9.7l6.2-.9z",
    fill: COLORS.yellow,
  },
  heart: {
    d: "M12 20.5Q3 14.5 3 9a4.7 4.7 0 0 1 9-2a4.7 4.7 0 0 1 9 2q0 5.5-9 11.5z",
    fill: COLORS.coral,
  },
};
