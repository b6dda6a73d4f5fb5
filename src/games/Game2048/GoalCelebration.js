import { StyleSheet } from "react-native";
import Svg from "react-native-svg";

import Callout from "../../components/Callout";
import Drawing from "../../components/Drawing";
import { createShape } from "../../components/Drawing/layers";
import PopIn from "../../components/PopIn";
import Sunburst from "../../components/Sunburst";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { formatMessage } from "../../i18n";

import { GOAL_VALUE } from "./game";
import TileFace from "./TileFace";
import { STAGE_COLORS } from "./tileLayers";

const STAR_LAYERS = STAGE_COLORS.map((color, index) => {
  const angle = Math.PI * (0.85 + index * 0.13);
  const radius = index % 2 === 0 ? 42 : 35;
  const x = (radius * Math.cos(angle)).toFixed(1);
  const y = (radius * Math.sin(angle)).toFixed(1);
  return createShape(
    `M${x} ${y}m0-5q1 4 5 5q-4 1-5 5q-1-4-5-5q4-1 5-5z`,
    color
  );
});

/** The crowned tile in a burst of stars, over a board of `boardSize`. */
const GoalCelebration = ({ boardSize }) => {
  const size = boardSize * 0.8;
  return (
    <Callout
      testID="goal-celebration"
      color={COLORS.purple}
      style={[
        styles.card,
        {
          height: size,
          width: size,
          gap: size * 0.05,
          paddingTop: size * 0.16,
        },
      ]}
    >
      <Sunburst />
      <PopIn fromScale={0} delayMs={250} style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
          <Drawing layers={STAR_LAYERS} strokeWidth={0.8} />
        </Svg>
      </PopIn>
      <PopIn delayMs={120}>
        <TileFace value={GOAL_VALUE} size={size * 0.44} />
      </PopIn>
      <Text variant="heading" size={size * 0.12} color={COLORS.textPrimary}>
        {formatMessage("games.2048.goalReached")}
      </Text>
    </Callout>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});

export default GoalCelebration;
