import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { interpolate } from "react-native-reanimated";
import Svg, { Circle, G, Path } from "react-native-svg";

import CatFace from "../../components/CatFace";
import MotionView from "../../components/MotionView";
import { OVERSHOOT_EASING } from "../../components/MotionView/pop";
import { COLORS } from "../../constants/colors";
import { listIndexes } from "../../engine/grid";

import { RATINGS } from "./appearance";

const GAUGE_START_DEGREES = -120;
const SECTOR_DEGREES = 60;
const GAUGE_RADIUS = 37;
// The reaction time at each sector boundary, from the slow end to the fast end.
const GAUGE_TIMES_MS = [
  1000,
  ...RATINGS.slice(0, -1)
    .map(({ maxMs }) => maxMs)
    .reverse(),
  150,
];
const createRotation = (degrees) => ({
  transform: [{ rotate: `${degrees}deg` }],
});

/** Formats the point at `degrees` clockwise from the top. */
export const formatPolarPoint = (radius, degrees) => {
  const angle = (degrees * Math.PI) / 180;
  return `${(radius * Math.sin(angle)).toFixed(1)} ${(-radius * Math.cos(angle)).toFixed(1)}`;
};

const formatPolygon = (cornerCount, getRadius, startDegrees = 0) =>
  `M${listIndexes(cornerCount)
    .map((index) =>
      formatPolarPoint(
        getRadius(index),
        startDegrees + (360 * index) / cornerCount
      )
    )
    .join("L")}z`;

const formatSector = (ratingIndex) => {
  const endDegrees = -GAUGE_START_DEGREES - SECTOR_DEGREES * ratingIndex;
  const start = formatPolarPoint(GAUGE_RADIUS, endDegrees - SECTOR_DEGREES);
  const end = formatPolarPoint(GAUGE_RADIUS, endDegrees);
  return `M0 0L${start}A${GAUGE_RADIUS} ${GAUGE_RADIUS} 0 0 1 ${end}z`;
};

const renderBordered = (path, fill) => (
  <>
    <Path d={path} stroke={COLORS.white} strokeWidth={6} />
    <Path d={path} fill={fill} />
  </>
);

const MOUSE = (
  <>
    <Path
      d="M-31-15a12 12 0 1 0 24 0a12 12 0 1 0-24 0M7-15a12 12 0 1 0 24 0a12 12 0 1 0-24 0"
      fill={COLORS.gray}
    />
    <Path d="M-19-15h.1M19-15h.1" stroke={COLORS.pink} strokeWidth={14} />
    <Path
      d="M0-15q20 0 21 18Q19 19 0 25Q-19 19-21 3q1-18 21-18z"
      fill={COLORS.gray}
    />
    <Path d="M-14 9h.1M14 9h.1" stroke={COLORS.pink} strokeWidth={6} />
    <Path d="M-8 0v2M8 0v2" strokeWidth={5.5} />
    <Path d="M-7-1h.1M9-1h.1" stroke={COLORS.white} strokeWidth={2} />
    <Path
      d="M-3 14.5h6v5h-6zM-7 13q4 3 7-1q3 4 7 1"
      fill={COLORS.white}
      strokeWidth={1.4}
    />
    <Path
      d="M-18 11l-11-1M-17 14l-10 4M18 11l11-1M17 14l10 4"
      strokeWidth={1.4}
    />
    <Circle cy={9} r={3} fill={COLORS.coral} strokeWidth={1.6} />
  </>
);

// Every phase has a different outline, so that none depends on its colour.
const EMBLEMS = {
  stopwatch: {
    catTransform: "translate(0 8) scale(0.72)",
    drawing: (
      <>
        {renderBordered(
          "M-5-34v-6h-5v-7h20v7h-5v6zM26-27l6-7l7 7l-7 6z",
          COLORS.yellow
        )}
        {renderBordered(
          "M-40 6a40 40 0 1 0 80 0a40 40 0 1 0-80 0z",
          COLORS.cobalt
        )}
        <Circle cy={6} r={33} fill={COLORS.surface} />
        <Path d="M0-24v4M0 36v-4M-30 6h3M30 6h-3" />
      </>
    ),
  },
  octagon: {
    catTransform: "translate(0 3) scale(0.88)",
    drawing: (
      <>
        {renderBordered(
          formatPolygon(8, () => 49, 22.5),
          COLORS.coral
        )}
        <Path d={formatPolygon(8, () => 42, 22.5)} stroke={COLORS.white} />
      </>
    ),
  },
  triangle: {
    catTransform: "translate(0 16) scale(0.68)",
    drawing: renderBordered(
      "M-6-41q6-9 12 0L46 32q4 10-7 10h-78q-11 0-7-10z",
      COLORS.yellow
    ),
  },
  gauge: {
    catTransform: "translate(0 6) scale(0.6)",
    drawing: (
      <>
        {renderBordered(
          "M-45 0a45 45 0 1 0 90 0a45 45 0 1 0-90 0z",
          COLORS.surface
        )}
        {RATINGS.map(({ name, color }, index) => (
          <Path
            key={name}
            d={formatSector(index)}
            fill={color}
            strokeWidth={1.6}
          />
        ))}
        <Path
          d="M2 26l-7 8h4.5l-1.5 7l7-9H.5z"
          fill={COLORS.yellow}
          strokeWidth={1.4}
        />
      </>
    ),
  },
  burst: {
    drawing: (
      <>
        {renderBordered(
          formatPolygon(24, (index) => (index % 2 === 0 ? 47 : 36)),
          COLORS.yellow
        )}
        <G transform="scale(0.92)">{MOUSE}</G>
      </>
    ),
  },
};

const Layer = ({ children }) => (
  <Svg
    width="100%"
    height="100%"
    viewBox="-51 -51 102 102"
    style={StyleSheet.absoluteFill}
  >
    <G
      fill="none"
      stroke={COLORS.outline}
      strokeWidth={2.2}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {children}
    </G>
  </Svg>
);

const Needle = ({ reactionMs }) => {
  const sectorCount = interpolate(
    -reactionMs,
    GAUGE_TIMES_MS.map((timeMs) => -timeMs),
    listIndexes(GAUGE_TIMES_MS.length),
    "clamp"
  );
  const degrees = GAUGE_START_DEGREES + SECTOR_DEGREES * sectorCount;
  const style = {
    ...createRotation(GAUGE_START_DEGREES),
    animationDuration: 600,
    animationFillMode: "both",
    animationName: { to: createRotation(degrees) },
    animationTimingFunction: OVERSHOOT_EASING,
  };
  return (
    <MotionView style={[StyleSheet.absoluteFill, style]}>
      <Layer>
        <Path d="M-6 0L0-41L6 0z" fill={COLORS.cobalt} strokeWidth={1.8} />
      </Layer>
    </MotionView>
  );
};

/** `name` is a key of EMBLEMS; only the gauge takes `reactionMs`. */
const Emblem = ({ name, size, expression, reactionMs }) => {
  const { drawing, catTransform } = EMBLEMS[name];
  return (
    <View style={{ width: size, height: size }}>
      <Layer>{drawing}</Layer>
      {name === "gauge" && <Needle reactionMs={reactionMs} />}
      {catTransform && (
        <Layer>
          <G transform={catTransform}>
            <CatFace expression={expression} />
          </G>
        </Layer>
      )}
    </View>
  );
};

export default memo(Emblem);
