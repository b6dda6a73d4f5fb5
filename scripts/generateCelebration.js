// Writes the Lottie animation of a new record: turning rays, two expanding
// rings, and bursts of stars and confetti.
import { writeFileSync } from "node:fs";

import { COLORS } from "../src/constants/colors";
import { listIndexes } from "../src/engine/grid";
import { createGenerator, getRandomInRange } from "../src/engine/random";

const SIZE = 1000;
const CENTER = [500, 440];
const FRAME_RATE = 60;
const FRAME_COUNT = 156;
const PALETTE = ["yellow", "coral", "green", "blue", "pink", "purple", "teal"];

const EASINGS = {
  linear: { o: { x: 0.3, y: 0.3 }, i: { x: 0.7, y: 0.7 } },
  out: { o: { x: 0.1, y: 0.8 }, i: { x: 0.4, y: 1 } },
  in: { o: { x: 0.5, y: 0 }, i: { x: 0.9, y: 0.7 } },
};

const generator = createGenerator(2027);
const getInteger = (min, max) =>
  Math.round(getRandomInRange(generator, min, max));

const createConstant = (value) => ({ a: 0, k: value });

/** Each keyframe is `[frame, value, easing to the next keyframe]`. */
const createKeyframes = (...keyframes) => ({
  a: 1,
  k: keyframes.map(([frame, value, easing = "linear"]) => ({
    t: frame,
    s: [value].flat(),
    ...EASINGS[easing],
  })),
});

const createColor = (hexColor) =>
  createConstant([
    ...[1, 3, 5].map((offset) =>
      Number(
        (parseInt(hexColor.slice(offset, offset + 2), 16) / 255).toFixed(3)
      )
    ),
    1,
  ]);

const createFill = (color) => ({
  ty: "fl",
  c: createColor(color),
  o: createConstant(100),
  r: 1,
});

const createStar = (pointCount, innerRadius, outerRadius) => ({
  ty: "sr",
  sy: 1,
  d: 1,
  pt: createConstant(pointCount),
  p: createConstant([0, 0]),
  r: createConstant(0),
  ir: createConstant(innerRadius),
  is: createConstant(0),
  or: createConstant(outerRadius),
  os: createConstant(0),
});

const createLayer = (shapes, transform, startFrame = 0) => ({
  ty: 4,
  ip: startFrame,
  op: FRAME_COUNT,
  st: 0,
  sr: 1,
  shapes,
  ks: {
    a: createConstant([0, 0]),
    p: createConstant(CENTER),
    s: createConstant([100, 100]),
    r: createConstant(0),
    o: createConstant(100),
    ...transform,
  },
});

const createPiece = (index) => {
  const startFrame = (index % 3) * 22;
  const angle = getRandomInRange(generator, 0, 2 * Math.PI);
  const distance = getInteger(170, 460);
  const peakX = Math.round(CENTER[0] + Math.cos(angle) * distance * 0.8);
  const peakY = Math.round(CENTER[1] + Math.sin(angle) * distance - 60);
  const shape =
    index % 4 === 0
      ? createStar(5, 10, 21)
      : {
          ty: "rc",
          d: 1,
          p: createConstant([0, 0]),
          s: createConstant([22, 12]),
          r: createConstant(4),
        };
  return createLayer(
    [shape, createFill(COLORS[PALETTE[index % PALETTE.length]])],
    {
      p: createKeyframes(
        [startFrame, CENTER, "out"],
        [startFrame + 36, [peakX, peakY], "in"],
        [
          FRAME_COUNT,
          [peakX + getInteger(-60, 60), peakY + getInteger(300, 560)],
        ]
      ),
      r: createKeyframes([startFrame, 0], [FRAME_COUNT, getInteger(-720, 720)]),
    },
    startFrame
  );
};

const createRing = (startFrame) =>
  createLayer(
    [
      {
        ty: "el",
        d: 1,
        p: createConstant([0, 0]),
        s: createConstant([SIZE, SIZE]),
      },
      {
        ty: "st",
        c: createColor(COLORS.yellow),
        o: createConstant(100),
        w: createConstant(24),
        lc: 2,
        lj: 2,
      },
    ],
    {
      s: createKeyframes(
        [startFrame, [10, 10], "out"],
        [startFrame + 50, [110, 110]]
      ),
      o: createKeyframes([startFrame, 80], [startFrame + 40, 0]),
    },
    startFrame
  );

const rays = createLayer(
  [createStar(14, 130, 900), createFill(COLORS.purple)],
  {
    s: createKeyframes([0, [0, 0], "out"], [30, [100, 100]]),
    r: createKeyframes([0, 0], [FRAME_COUNT, 50]),
    o: createConstant(18),
  }
);

const layers = [
  ...listIndexes(66).map(createPiece),
  createRing(0),
  createRing(22),
  rays,
];

writeFileSync(
  "src/screens/Result/celebration.json",
  JSON.stringify({
    v: "5.7.0",
    nm: "New record",
    fr: FRAME_RATE,
    ip: 0,
    op: FRAME_COUNT,
    w: SIZE,
    h: SIZE,
    assets: [],
    layers: layers.map((layer, index) => ({ ...layer, ind: index + 1 })),
  })
);
