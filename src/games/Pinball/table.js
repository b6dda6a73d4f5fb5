"worklet";

import { createCapsule, createCircle } from "../../engine/collision";
import { listIndexes } from "../../engine/grid";

// The table's geometry in game units, shared by the physics and the drawing.
// A point is [x, y], and y grows downwards.

export const TABLE_WIDTH = 200;
export const TABLE_HEIGHT = 350;
export const BALL_RADIUS = 5.5;
export const RAIL_RADIUS = 1.5;
export const SLINGSHOT_RADIUS = 2.5;
const TARGET_RADIUS = 2.2;
const BUMPER_RADIUS = 12;
/** The axis of symmetry of the lower table, which excludes the plunger lane. */
export const CENTER_X = 92;
export const PLUNGER = { x: 187.5, y: 312, laneLeft: 179.5, travel: 18 };

/** Angles are in radians below the horizontal, for the left flipper. */
export const FLIPPER = {
  pivotXs: [57, 127],
  pivotY: 300,
  length: 28,
  pivotRadius: 4.5,
  tipRadius: 2.6,
  restAngle: 0.49,
  raisedAngle: -0.45,
};
/** The angle between a flipper's axis and its upper face. */
export const FLIPPER_TAPER = Math.asin(
  (FLIPPER.pivotRadius - FLIPPER.tipRadius) / FLIPPER.length
);

export const BUMPERS = [
  [70, 88],
  [122, 88],
  [96, 122],
];
export const TOP_LANES = [73, 95, 117].map((x) => [x, 46]);
export const INLANES = [30, 154].map((x) => [x, 250]);
export const OUTLANES = [13, 171].map((x) => [x, 262]);
export const SPINNER = [14.5, 122];
export const BLACK_HOLE = [48, 146];

const ARCH_CENTER = 100;
const CURVE_SEGMENT_COUNT = 8;

const mirrorPoints = (points) => points.map(([x, y]) => [2 * CENTER_X - x, y]);

/** Returns points on a circle about the arch's centre; 180 degrees is the left. */
const createArc = (radius, startDegrees, endDegrees) =>
  listIndexes((endDegrees - startDegrees) / 5 + 1).map((index) => {
    const angle = ((startDegrees + 5 * index) * Math.PI) / 180;
    return [
      ARCH_CENTER + radius * Math.cos(angle),
      ARCH_CENTER + radius * Math.sin(angle),
    ];
  });

/** Returns points on a quadratic Bézier curve. */
const createCurve = (start, control, end) =>
  listIndexes(CURVE_SEGMENT_COUNT + 1).map((index) => {
    const ratio = index / CURVE_SEGMENT_COUNT;
    return [0, 1].map(
      (axis) =>
        (1 - ratio) ** 2 * start[axis] +
        2 * ratio * (1 - ratio) * control[axis] +
        ratio ** 2 * end[axis]
    );
  });

// The rail's surface is collinear with the face of the resting flipper, so that
// a ball rolls from one to the other without a hop.
const getInlaneRailPoint = (distanceFromPivot) => {
  const angle = FLIPPER.restAngle + FLIPPER_TAPER;
  const offset = FLIPPER.pivotRadius - RAIL_RADIUS;
  const sine = Math.sin(angle);
  const cosine = Math.cos(angle);
  return [
    FLIPPER.pivotXs[0] + offset * sine - distanceFromPivot * cosine,
    FLIPPER.pivotY - offset * cosine - distanceFromPivot * sine,
  ];
};

const INLANE_CORNER = getInlaneRailPoint(43.7);
const LEFT_INLANE_RAIL = [
  [INLANE_CORNER[0], 234],
  ...createCurve(
    [INLANE_CORNER[0], 258],
    INLANE_CORNER,
    getInlaneRailPoint(28)
  ),
  getInlaneRailPoint(0),
];

// From the drain upwards. The bulge steers a falling ball away from the outlane.
const LEFT_WALL = [
  [74, 362],
  [74, 340],
  [6, 298],
  [6, 216],
  ...createCurve([19, 198], [6, 184], [6, 160]),
];
const RIGHT_WALL = mirrorPoints(LEFT_WALL);
const PLUNGER_LANE_TOP = [PLUNGER.laneLeft, 96];

/** The face behind the drop targets, from top to bottom. */
const TARGET_BANK = [
  [150, 122],
  [177, 172],
];

/** The boundary of the area in which a ball can be, clockwise from the drain. */
export const BOUNDARY = [
  ...LEFT_WALL,
  ...createArc(94, 180, 360),
  [194, 362],
  [181, 362],
  [181, 97],
  PLUNGER_LANE_TOP,
  ...TARGET_BANK,
  ...RIGHT_WALL.slice(0, -3).reverse(),
];

export const RAILS = [
  [[24, 148], ...createArc(76, 180, 240), [62, 54]],
  ...[84, 106, 128].map((x) => [
    [x, 37],
    [x, 54],
  ]),
  LEFT_INLANE_RAIL,
  mirrorPoints(LEFT_INLANE_RAIL),
];

/** The last and first points of each triangle bound the side that kicks. */
const LEFT_SLINGSHOT = [
  [39.5, 236],
  [39.5, 263],
  [57, 274],
];
export const SLINGSHOTS = [LEFT_SLINGSHOT, mirrorPoints(LEFT_SLINGSHOT)];

/** A gate stops only a ball on its left, looking from its start to its end. */
export const GATES = [
  [PLUNGER_LANE_TOP, [192.5, 83]],
  [
    [53, 18.6],
    [62, 34.2],
  ],
];

const getBankPoint = (ratio) => {
  const [[topX, topY], [bottomX, bottomY]] = TARGET_BANK;
  return [
    topX + (bottomX - topX) * ratio - 2.6,
    topY + (bottomY - topY) * ratio + 1.4,
  ];
};

export const TARGETS = [0.12, 0.35, 0.58, 0.81].map((ratio) => [
  getBankPoint(ratio),
  getBankPoint(ratio + 0.12),
]);

const createSegment = ([start, end], radius, kind, index) => ({
  ...createCapsule(start[0], start[1], end[0], end[1], radius),
  kind,
  index,
  left: Math.min(start[0], end[0]) - radius,
  right: Math.max(start[0], end[0]) + radius,
  top: Math.min(start[1], end[1]) - radius,
  bottom: Math.max(start[1], end[1]) + radius,
});

const createWalls = (points, radius) =>
  points
    .slice(1)
    .map((end, index) =>
      createSegment([points[index], end], radius, "wall", 0)
    );

const createBumper = ([x, y], index) => ({
  ...createCircle(x, y, BUMPER_RADIUS),
  kind: "bumper",
  index,
  left: x - BUMPER_RADIUS,
  right: x + BUMPER_RADIUS,
  top: y - BUMPER_RADIUS,
  bottom: y + BUMPER_RADIUS,
});

const PLUNGER_TIP = [181, 194].map((x) => [x, PLUNGER.y + BALL_RADIUS]);

/** Every fixed collision shape, with its `kind`, `index` and bounding box. */
export const SHAPES = [
  ...createWalls(BOUNDARY, 0),
  ...RAILS.flatMap((points) => createWalls(points, RAIL_RADIUS)),
  ...SLINGSHOTS.flatMap((points, index) => [
    ...createWalls(points, SLINGSHOT_RADIUS),
    createSegment([points[2], points[0]], SLINGSHOT_RADIUS, "slingshot", index),
  ]),
  ...GATES.map((points, index) => createSegment(points, 0, "gate", index)),
  ...TARGETS.map((points, index) =>
    createSegment(points, TARGET_RADIUS, "target", index)
  ),
  ...BUMPERS.map(createBumper),
  createSegment(PLUNGER_TIP, 0, "plunger", 0),
];

const createSensors = (points, kind, radius) =>
  points.map(([x, y], index) => ({ x, y, radius, kind, index }));

/** Circles that react when the centre of a ball enters them. */
export const SENSORS = [
  ...createSensors(TOP_LANES, "topLane", 7),
  ...createSensors(INLANES, "inlane", 6),
  ...createSensors(OUTLANES, "outlane", 6),
  ...createSensors([SPINNER], "spinner", 6),
  ...createSensors([BLACK_HOLE], "blackHole", 10),
];
