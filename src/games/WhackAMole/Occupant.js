import { memo } from "react";
import Svg, { G } from "react-native-svg";

import CatFace from "../../components/CatFace";
import Drawing from "../../components/Drawing";
import {
  createFill,
  createShape,
  createStroke,
  formatEllipse,
  formatEllipsePair,
} from "../../components/Drawing/layers";
import { COLORS } from "../../constants/colors";

const MUZZLE_COLOR = "#F3D9BE";
const BODY_PATH = "M-28 100V46a28 30 0 0 1 56 0V100z";
const PAWS_PATH = formatEllipsePair(0, 76, 21, 8.5, 6.5);

const formatStar = (x, y) =>
  `M${x} ${y - 8}q1.5 6.5 8 8q-6.5 1.5-8 8q-1.5-6.5-8-8q6.5-1.5 8-8z`;

const OPEN_EYES = [
  createFill(formatEllipsePair(0, 41, 12, 4, 5), COLORS.outline),
  createFill(formatEllipsePair(1.4, 39, 12, 1.5), COLORS.white),
];

const FACES = {
  smiling: [...OPEN_EYES, createStroke("M-17 32q4-3 8-1M9 31q4-2 8 1", 2.2)],
  winking: [
    createFill(formatEllipse(-12, 41, 4, 5), COLORS.outline),
    createFill(formatEllipse(-10.6, 39, 1.5), COLORS.white),
    createStroke("M17 38l-9 3.5l9 2M-17 31q4-4 9-1", 2.6),
  ],
  bespectacled: [
    createShape(formatEllipsePair(0, 40, 12, 8.5), COLORS.white, 2.4),
    createStroke("M-3.5 39h7M-27 38h6M21 38h6", 2.4),
    ...OPEN_EYES,
  ],
  dizzy: [
    createStroke("M-17 36l9 5l-9 4M17 36l-9 5l9 4", 2.8),
    createShape(formatStar(-32, 22) + formatStar(31, 15), COLORS.yellow, 2),
  ],
};
const AWAKE_FACES = [FACES.smiling, FACES.winking, FACES.bespectacled];

const HAIR = [createStroke("M0 16V9M-4 16l-4-5M4 16l4-5", 2.6)];
const CROWN = [
  createShape("M-13 21l-3-15l9 6l7-9l7 9l9-6l-3 15z", COLORS.orange, 2.6),
  createShape(formatStar(-38, 46) + formatStar(38, 36), COLORS.white, 1.8),
];

const listMoleLayers = (isGolden, face) => [
  createShape(BODY_PATH, isGolden ? COLORS.yellow : COLORS.brown),
  createFill(
    formatEllipse(0, 57, 15, 11) + formatEllipse(0, 88, 15, 15),
    isGolden ? COLORS.surface : MUZZLE_COLOR
  ),
  createFill(formatEllipsePair(0, 53, 20.5, 4, 3), COLORS.coral),
  createShape("M-4.5 60v7h9v-7M0 60v7", COLORS.white, 1.8),
  createStroke("M-10 57q5 5 10 1q5 4 10-1", 2.2),
  createShape(formatEllipse(0, 51, 6.5, 4.5), COLORS.coral, 2.4),
  createShape(PAWS_PATH, MUZZLE_COLOR, 2.6),
  createStroke("M-23 77v4M-19 77v4M19 77v4M23 77v4", 1.6),
  ...(isGolden ? CROWN : HAIR),
  ...face,
];

const CAT_BODY = [createShape("M-22 100V62h44v38z", COLORS.cobalt)];
const CAT_FRONT = [
  createShape(PAWS_PATH, COLORS.white, 2.6),
  createShape("M0 18c-13-8-8-18 0-12c8-6 13 4 0 12z", COLORS.coral, 2.2),
];

/** A mole, a golden mole or the cat. `variant` selects among the moles' faces. */
const Occupant = ({ kind, isHit, variant }) => (
  <Svg width="100%" height="100%" viewBox="-50 0 100 100">
    {kind === "friend" ? (
      <>
        <Drawing layers={CAT_BODY} />
        <G transform="translate(0 46)">
          <CatFace
            expression={isHit ? "sad" : "cheering"}
            furColor={COLORS.white}
          />
        </G>
        <Drawing layers={CAT_FRONT} />
      </>
    ) : (
      <Drawing
        layers={listMoleLayers(
          kind === "golden",
          isHit ? FACES.dizzy : AWAKE_FACES[variant % AWAKE_FACES.length]
        )}
      />
    )}
  </Svg>
);

export default memo(Occupant);
