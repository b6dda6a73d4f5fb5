import { memo } from "react";
import Svg, { G, Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";
import { useTheme } from "../../hooks/useTheme";

import {
  BALLOONS,
  SPRITE_SIZE,
  SPRITE_VIEW_BOX,
  STRING_ANCHOR,
} from "./geometry";

const BALLOON_PATH =
  "M0 17C-8 15-14.5 7-14.5-2a14.5 15 0 0 1 29 0C14.5 7 8 15 0 17l3 4h-6z";
const HIGHLIGHT_PATH = "M-9-4q1-6 6-8";
const KNOT_DISTANCE = 20;

// A balloon leans along the line from STRING_ANCHOR to its centre.
const getLeanRadians = ({ x, y }) =>
  Math.atan2(x - STRING_ANCHOR.x, STRING_ANCHOR.y - y) * 0.6;

const getStringPath = (balloon) => {
  const radians = getLeanRadians(balloon);
  const knotX = balloon.x - KNOT_DISTANCE * Math.sin(radians);
  const knotY = balloon.y + KNOT_DISTANCE * Math.cos(radians);
  return `M${knotX} ${knotY}L${STRING_ANCHOR.x} ${STRING_ANCHOR.y}`;
};

const getTransform = (balloon) =>
  `translate(${balloon.x} ${balloon.y}) rotate(${(getLeanRadians(balloon) * 180) / Math.PI})`;

const Balloon = memo(function Balloon({ balloon }) {
  return (
    <G
      transform={getTransform(balloon)}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path
        d={BALLOON_PATH}
        fill={balloon.color}
        stroke={COLORS.outline}
        strokeWidth={2}
      />
      <Path
        d={HIGHLIGHT_PATH}
        fill="none"
        stroke={COLORS.white}
        strokeWidth={2.5}
      />
    </G>
  );
});

const Balloons = ({ count, scale }) => {
  const theme = useTheme();
  const balloons = BALLOONS.slice(0, count);
  return (
    <Svg
      width={SPRITE_SIZE.width * scale}
      height={SPRITE_SIZE.height * scale}
      viewBox={SPRITE_VIEW_BOX}
    >
      <Path
        d={balloons.map(getStringPath).join("")}
        stroke={theme.text}
        strokeWidth={1}
      />
      {balloons.map((balloon) => (
        <Balloon key={balloon.color} balloon={balloon} />
      ))}
    </Svg>
  );
};

export default memo(Balloons);
