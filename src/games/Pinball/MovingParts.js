import { memo } from "react";
import { Circle, G, Path } from "react-native-svg";

import Deferred from "../../components/Deferred";
import { COLORS } from "../../constants/colors";

import { ANIMATIONS } from "./animations";
import {
  Alien,
  BlackHole,
  Flipper,
  formatPath,
  PawButton,
  Planet,
  Rocket,
  Spinner,
} from "./drawings";
import LampFace, { LAMP_RADIUS } from "./LampFace";
import { LAMPS } from "./lamps";
import Sprite from "./Sprite";
import {
  BALL_RADIUS,
  BLACK_HOLE,
  BUMPERS,
  FLIPPER,
  PLUNGER,
  SLINGSHOTS,
  SPINNER,
  TARGETS,
} from "./table";

const ROCKET_RADIUS = 17;
const BUTTON_POSITIONS = [
  [22, 331],
  [162, 331],
];

const getMidpoint = ([startX, startY], [endX, endY]) => [
  (startX + endX) / 2,
  (startY + endY) / 2,
];

const createSlingshotFlash = ([top, , bottom], index) => {
  const position = getMidpoint(top, bottom);
  const bulge = [position[0] + (index === 0 ? 5 : -5), position[1] - 2];
  return {
    position,
    radius: 23,
    animation: ANIMATIONS.flash,
    id: `slingshot${index}`,
    children: (
      <Path
        d={formatPath([top, bulge, bottom])}
        transform={`translate(${-position[0]} ${-position[1]})`}
        stroke={COLORS.yellow}
        strokeWidth={4.5}
      />
    ),
  };
};

// The props of each Sprite, from the back to the front.
const PARTS = [
  ...LAMPS.map((lamp) => ({
    position: lamp.position,
    radius: LAMP_RADIUS,
    animation: lamp.animation,
    id: lamp.id,
    children: <LampFace lamp={lamp} isLit />,
  })),
  ...SLINGSHOTS.map(createSlingshotFlash),
  ...BUMPERS.map((position, index) => ({
    position,
    radius: 20,
    animation: ANIMATIONS.flash,
    id: `bumper${index}`,
    children: <Circle r={20} fill={COLORS.yellow} stroke="none" />,
  })),
  {
    position: BLACK_HOLE,
    radius: 14,
    animation: ANIMATIONS.blackHole,
    children: <BlackHole />,
  },
  {
    position: SPINNER,
    radius: 9,
    animation: ANIMATIONS.spinner,
    children: <Spinner />,
  },
  ...BUMPERS.map((position, index) => ({
    position,
    radius: 14,
    animation: ANIMATIONS.bumper,
    id: index,
    children: <Planet index={index} />,
  })),
  ...TARGETS.map(([start, end], index) => ({
    position: getMidpoint(start, end),
    radius: 10,
    animation: ANIMATIONS.target,
    id: index,
    children: (
      <G transform="rotate(61) translate(0 -1.5) scale(1.05)">
        <Alien />
      </G>
    ),
  })),
  {
    position: [PLUNGER.x, PLUNGER.y + BALL_RADIUS + ROCKET_RADIUS - 1],
    radius: ROCKET_RADIUS,
    animation: ANIMATIONS.plunger,
    children: <Rocket />,
  },
  ...FLIPPER.pivotXs.flatMap((x, index) => [
    {
      position: [x, FLIPPER.pivotY],
      radius: FLIPPER.length + FLIPPER.pivotRadius,
      animation: ANIMATIONS.flipper,
      id: index,
      children: <Flipper />,
    },
    {
      position: BUTTON_POSITIONS[index],
      radius: 12,
      animation: ANIMATIONS.button,
      id: index,
      children: <PawButton />,
    },
  ]),
];

const MovingParts = ({ state, scale }) => (
  <Deferred isMountDeferred>
    {PARTS.map((part, index) => (
      <Sprite key={index} state={state} scale={scale} {...part} />
    ))}
  </Deferred>
);

export default memo(MovingParts);
