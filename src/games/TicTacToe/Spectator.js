import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg from "react-native-svg";

import CatFace from "../../components/CatFace";
import Drawing from "../../components/Drawing";
import {
  createShape,
  createStroke,
  formatEllipsePair,
} from "../../components/Drawing/layers";
import { COLORS } from "../../constants/colors";

const SIZE = 78;
const PAW_LAYERS = [
  createShape(formatEllipsePair(0, 28, 23, 10, 7.5), COLORS.gray),
  createStroke("M-26 30v5M-20 30v5M20 30v5M26 30v5", 2),
];

/** A cat that rests its chin and paws on the top of the tray. */
const Spectator = ({ expression, scale }) => (
  <Svg
    width={SIZE * scale}
    height={SIZE * scale}
    viewBox="-39 -38 78 78"
    style={[styles.spectator, { right: 7 * scale }]}
  >
    <CatFace expression={expression} furColor={COLORS.gray} />
    <Drawing layers={PAW_LAYERS} />
  </Svg>
);

const styles = StyleSheet.create({ spectator: { position: "absolute" } });

export default memo(Spectator);
