import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { COLORS } from "../../constants/colors";
import { listIndexes } from "../../engine/grid";
import { createGenerator, getRandomInRange } from "../../engine/random";

const PIECE_COLORS = [
  COLORS.coral,
  COLORS.yellow,
  COLORS.green,
  COLORS.blue,
  COLORS.pink,
];

const generator = createGenerator(7);
const PIECES = listIndexes(110).map((index) => {
  const x = getRandomInRange(generator, 0, 1000);
  const y = getRandomInRange(generator, 0, 27) ** 2;
  const angle = getRandomInRange(generator, 0, 180);
  return {
    fill: PIECE_COLORS[index % PIECE_COLORS.length],
    transform: `translate(${x} ${y}) rotate(${angle})`,
  };
});

/** Still confetti behind the card of a record or a win. */
const Confetti = () => (
  <View style={styles.layer}>
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 1000 1000"
      preserveAspectRatio="xMidYMin slice"
    >
      {PIECES.map((piece, index) => (
        <Rect key={index} width={18} height={10} rx={3} {...piece} />
      ))}
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  layer: { inset: 0, pointerEvents: "none", position: "absolute" },
});

export default memo(Confetti);
