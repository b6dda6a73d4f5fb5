import { memo } from "react";
import Animated, {
  useAnimatedProps,
  useAnimatedReaction,
  useSharedValue,
} from "react-native-reanimated";
import Svg, { G, Path } from "react-native-svg";

import { TILE_COLORS } from "./effects";
import { getTilePaths, listPreviewCells } from "./tilePaths";
import Drawing from "../../components/Drawing";
import { COLORS } from "../../constants/colors";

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

/** An SVG group of `listCells(state)`, rebuilt only when `getKey(state)` changes. */
export const AnimatedTiles = ({ state, getKey, listCells }) => {
  const paths = useSharedValue(() => getTilePaths([]));
  useAnimatedReaction(
    () => getKey(state.get()),
    (key, previousKey) => {
      if (key !== previousKey) {
        paths.set(getTilePaths(listCells(state.get())));
      }
    }
  );
  return (
    <G stroke={COLORS.outline} strokeWidth={STROKE_WIDTH} strokeLinecap="round">
      {LAYERS.map(([name, pathProps]) => (
        <AnimatedLayer key={name} paths={paths} name={name} {...pathProps} />
      ))}
    </G>
  );
};

export const PiecePreview = memo(function PiecePreview({ type, width }) {
  const paths = getTilePaths(listPreviewCells(type));
  const layers = LAYERS.filter(
    ([name]) => name === type || !TILE_COLORS[name]
  ).map(([name, pathProps]) => ({ d: paths[name], ...pathProps }));
  return (
    <Svg width={width} height={width / 2} viewBox="-42 -21 84 42">
      <Drawing layers={layers} strokeWidth={STROKE_WIDTH} />
    </Svg>
  );
});
