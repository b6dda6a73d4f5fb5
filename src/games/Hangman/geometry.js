import { COLORS } from "../../constants/colors";

// Lengths are in scene units. The cat and its balloons share SPRITE_SIZE, whose
// origin is at the top centre.
export const MIN_SCENE_SIZE = { width: 220, height: 260 };
export const SPRITE_SIZE = { width: 120, height: 170 };
export const SPRITE_VIEW_BOX = `${-SPRITE_SIZE.width / 2} 0 ${SPRITE_SIZE.width} ${SPRITE_SIZE.height}`;
export const STRING_ANCHOR = { x: 23, y: 108 };

/** In drawing order, back to front. The last one pops first. */
export const BALLOONS = [
  { x: 8, y: 20, color: COLORS.coral },
  { x: 33, y: 27, color: COLORS.purple },
  { x: -17, y: 27, color: COLORS.yellow },
  { x: 18, y: 52, color: COLORS.cobalt },
  { x: -8, y: 53, color: COLORS.pink },
  { x: 43, y: 56, color: COLORS.green },
  { x: -33, y: 51, color: COLORS.teal },
];

const LANDED_ALTITUDE = 15;
const BASE_ALTITUDE = 30;
const ALTITUDE_PER_BALLOON = 7;

/** Returns the distance from the bottom of the scene to the bottom of the sprite. */
export const getAltitude = (balloonCount) =>
  balloonCount === 0
    ? LANDED_ALTITUDE
    : BASE_ALTITUDE + balloonCount * ALTITUDE_PER_BALLOON;
