import { memo } from "react";
import Svg, { G, Path } from "react-native-svg";

import { COLORS, PLAYER_COLORS } from "../../constants/colors";

import { formatCircles, HOLE_RADIUS } from "./geometry";

/** The side of a Disc's square, in drawing units. */
export const DISC_SIZE = 42;

const formatStars = (points) =>
  points
    .map(
      ({ x, y }) =>
        `M${x} ${y - 12}q2 10 12 12q-10 2-12 12q-2-10-12-12q10-2 12-12z`
    )
    .join("");

const formatShines = (points) =>
  points.map(({ x, y }) => `M${x - 13} ${y - 5}q2-6 8-8`).join("");

/** One player's discs at `points`, as three paths. A ring or a star tells the players apart. */
export const DiscPaths = ({ playerNumber, points }) => (
  <G stroke={COLORS.outline} strokeWidth={2.6} strokeLinecap="round">
    <Path
      d={formatCircles(points, HOLE_RADIUS)}
      fill={PLAYER_COLORS[playerNumber - 1]}
    />
    {playerNumber === 1 ? (
      <Path d={formatCircles(points, 9)} fill="none" opacity={0.5} />
    ) : (
      <Path
        d={formatStars(points)}
        fill={COLORS.outline}
        stroke="none"
        opacity={0.5}
      />
    )}
    <Path
      d={formatShines(points)}
      fill="none"
      stroke={COLORS.white}
      opacity={0.8}
    />
  </G>
);

const Disc = ({ playerNumber, size }) => (
  <Svg width={size} height={size} viewBox={`0 0 ${DISC_SIZE} ${DISC_SIZE}`}>
    <DiscPaths
      playerNumber={playerNumber}
      points={[{ x: DISC_SIZE / 2, y: DISC_SIZE / 2 }]}
    />
  </Svg>
);

export default memo(Disc);
