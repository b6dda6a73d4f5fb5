import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import Drawing from "../../components/Drawing";
import {
  createFill,
  createShape,
  createStroke,
} from "../../components/Drawing/layers";
import Panel from "../../components/Panel";
import { COLORS } from "../../constants/colors";
import { OUTLINE_WIDTH, RADII } from "../../constants/theme";
import { getColumn, listIndexes } from "../../engine/grid";
import { useTheme } from "../../hooks/useTheme";

import { GRID, HOLE_INDEXES } from "./game";
import { getHoleCenter, HOLE_UNITS } from "./geometry";

const SOIL_COLOR = "#D6A273";
const SOIL_SHADOW_COLOR = "#A9764F";
const OPENING_COLOR = "#4A3030";
const PICKET_SPACING = 24;

// Every path is relative, in hole units, so that copies merge into one path.
const MOUND = "m-48 29a48 21 0 0 1 96 0z";
const OPENING = "m-36 26a36 12 0 1 0 72 0a36 12 0 1 0-72 0";
const MOUND_FRONT =
  "m-48 28q-2 12 11 13q5 8 17 5q9 6 20 2q11 4 20-2q12 3 17-5q13-1 11-13l-12-2a36 12 0 0 1-72 0z";
const MOUND_FRONT_OUTLINE =
  "m-48 28q-2 12 11 13q5 8 17 5q9 6 20 2q11 4 20-2q12 3 17-5q13-1 11-13m-12-2a36 12 0 0 1-72 0";
const PEBBLES = "m-40 35h2m14 6h3m25 2h3m17-3h2m11-5h1";
const TUFT = "m-4 0l-3-6m7 6v-9m4 9l3-6";
const PETALS =
  "m-3-4a4 4 0 1 1 6 0a4 4 0 1 1 2 6a4 4 0 1 1-5 3a4 4 0 1 1-5-3a4 4 0 1 1 2-6z";
const CLOUD = "m0 0a6 6 0 0 1 3-11a9 9 0 0 1 17-1a6 6 0 0 1 4 12z";

const repeatPath = (points, path) =>
  points.map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}${path}`).join("");

const convertToHoleUnits = (metrics) =>
  Object.fromEntries(
    Object.entries(metrics).map(([name, value]) => [
      name,
      (value * HOLE_UNITS) / metrics.holeSize,
    ])
  );

const listHoleCenters = (units) =>
  HOLE_INDEXES.map((holeIndex) => getHoleCenter(units, holeIndex));

const listFenceLayers = ({ width, top }, theme) => {
  const woodColor = theme.isDark ? COLORS.gray : COLORS.surface;
  const picketHeight = top * 0.5;
  const picketCount = Math.round(width / PICKET_SPACING);
  const pickets = listIndexes(picketCount).map((index) => ({
    x: ((index + 0.5) * width) / picketCount,
    y: top,
  }));
  const clouds = [0.1, 0.48, 0.8].map((ratio, index) => ({
    x: width * ratio,
    y: top * (index === 1 ? 0.44 : 0.36),
  }));
  return [
    createFill(`M0 0H${width}V${top - 4}H0z`, theme.getTint(COLORS.blue)),
    createFill(repeatPath(clouds, CLOUD), theme.isDark ? "#FFFFFF33" : "#FFF"),
    createShape(`M-5 ${top * 0.66}H${width + 5}v7H-5z`, woodColor, 2),
    createShape(
      repeatPath(pickets, `m-7 0v${-picketHeight}l7-7l7 7v${picketHeight}z`),
      woodColor,
      2
    ),
  ];
};

const listLawnLayers = (units, theme) => {
  const { width, top, cellWidth, cellHeight } = units;
  const centers = listHoleCenters(units);
  const stripes = [0, 2].map((row) => ({
    x: 0,
    y: top - 4 + row * cellHeight,
  }));
  const gaps = centers
    .filter((_, index) => getColumn(GRID, index) > 0)
    .map(({ x, y }, index) => ({
      x: x - cellWidth / 2,
      y: y - (index % 3) * 13,
    }));
  const flowers = gaps.filter((_, index) => [0, 3, 4, 7].includes(index));
  const tufts = [
    ...gaps.filter((gap) => !flowers.includes(gap)),
    ...centers.map(({ x, y }, index) => ({
      x: x + (index % 2 === 0 ? -36 : 34),
      y: y - 30 + (index % 4) * 6,
    })),
  ];
  return [
    createFill(
      repeatPath(stripes, `h${width}v${cellHeight}h${-width}z`),
      theme.isDark ? "#FFFFFF0D" : "#FFFFFF38"
    ),
    createStroke(repeatPath(tufts, TUFT), 2, COLORS.emerald),
    createStroke(repeatPath(flowers, "v17m0-2l5-4"), 2.4, COLORS.emerald),
    createShape(repeatPath(flowers, PETALS), COLORS.pink, 1.8),
    createStroke(repeatPath(flowers, "h.1"), 5, COLORS.yellow),
    createShape(repeatPath(centers, MOUND), SOIL_COLOR),
    createShape(repeatPath(centers, OPENING), OPENING_COLOR),
  ];
};

const listFrontLayers = (units) => {
  const centers = listHoleCenters(units);
  return [
    createFill(repeatPath(centers, MOUND_FRONT), SOIL_COLOR),
    createStroke(repeatPath(centers, MOUND_FRONT_OUTLINE), 3),
    createStroke(repeatPath(centers, PEBBLES), 3, SOIL_SHADOW_COLOR),
  ];
};

const renderLayers = ({ width, height }, layers) => (
  <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
    <Drawing layers={layers} />
  </Svg>
);

/** Everything behind the occupants. */
export const GardenBack = memo(function GardenBack({ metrics }) {
  const theme = useTheme();
  const units = convertToHoleUnits(metrics);
  return (
    <Panel
      color={theme.isDark ? theme.getTint(COLORS.green) : COLORS.green}
      style={styles.panel}
    >
      <View style={styles.clip}>
        {renderLayers(units, [
          ...listLawnLayers(units, theme),
          ...listFenceLayers(units, theme),
        ])}
      </View>
    </Panel>
  );
});

/** The near side of each mound, which covers its occupant. */
export const GardenFront = memo(function GardenFront({ metrics }) {
  const units = convertToHoleUnits(metrics);
  return (
    <View style={styles.front}>
      {renderLayers(units, listFrontLayers(units))}
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { inset: -OUTLINE_WIDTH, position: "absolute" },
  clip: {
    borderRadius: RADII.panel - OUTLINE_WIDTH,
    flex: 1,
    overflow: "hidden",
  },
  front: { inset: 0, pointerEvents: "none", position: "absolute" },
});
