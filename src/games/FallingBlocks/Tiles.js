import { memo } from "react";
import Animated, {
  useAnimatedProps,
  useDerivedValue,
} from "react-native-reanimated";
import Svg, { G, Path } from "react-native-svg";

import Drawing from "../../components/Drawing";
import { COLORS } from "../../constants/colors";

import { TILE_COLORS } from "./effects";
import {
  getCollapseLag,
  getTilePaths,
  listFallingCells,
  listPreviewCells,
  listStackCells,
} from "./tilePaths";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const STROKE_WIDTH = 1.7;
/** The props of each path of `getTilePaths`, from back to front. */
const LAYERS = [
  ...Object.entries(TILE_COLORS).map(([name, fill]) => [name, { fill }]),
  ["emblems", { fill: COLORS.outline, fillOpacity: 0.22, stroke: "none" }],
  ["shines", { fill: "none", stroke: COLORS.white, strokeOpacity: 0.8 }],
  ["faces", { fill: "none" }],
];

const AnimatedLayer = ({ paths, name, ...pathProps }) => (
  <AnimatedPath
    animatedProps={useAnimatedProps(() => ({ d: paths.get()[name] }))}
    {...pathProps}
  />
);

const AnimatedTiles = ({ paths }) => (
  <G stroke={COLORS.outline} strokeWidth={STROKE_WIDTH} strokeLinecap="round">
    {LAYERS.map(([name, pathProps]) => (
      <AnimatedLayer key={name} paths={paths} name={name} {...pathProps} />
    ))}
  </G>
);

// The paths below are derived values, not the result of a reaction: Reanimated
// orders only derived values before their readers, within the same frame.

/** The rules replace `rows` and `clearedRowIndexes` on change, so identity detects it. */
export const StackTiles = ({ state }) => {
  const rows = useDerivedValue(() => state.get().rows);
  const clearedRowIndexes = useDerivedValue(
    () => state.get().effects.clearedRowIndexes
  );
  const lag = useDerivedValue(() => getCollapseLag(state.get().effects));
  const paths = useDerivedValue(() =>
    getTilePaths(listStackCells(rows.get(), clearedRowIndexes.get(), lag.get()))
  );
  return <AnimatedTiles paths={paths} />;
};

export const FallingTiles = ({ state }) => {
  const type = useDerivedValue(() => state.get().piece?.type ?? "");
  const rotation = useDerivedValue(() => state.get().piece?.rotation ?? 0);
  const paths = useDerivedValue(() =>
    getTilePaths(listFallingCells(type.get(), rotation.get()))
  );
  return <AnimatedTiles paths={paths} />;
};

export const PiecePreview = memo(function PiecePreview({ type, width }) {
  const paths = getTilePaths(listPreviewCells(type));
  const layers = LAYERS.filter(
    ([name]) => name === type || !TILE_COLORS[name]
  ).map(([name, pathProps]) => ({ d: paths[name], ...pathProps }));
  const viewBox = type === "I" ? "-42 -21 84 42" : "-32 -21 64 42";
  return (
    <Svg width={width} height={width * 0.56} viewBox={viewBox}>
      <Drawing layers={layers} strokeWidth={STROKE_WIDTH} />
    </Svg>
  );
});
