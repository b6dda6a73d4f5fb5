import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import Deferred from "../../components/Deferred";
import { COLORS } from "../../constants/colors";
import BallTrail from "../../engine/BallTrail";
import { listIndexes } from "../../engine/grid";

import { getPlungerOffset } from "./animations";
import { Ball } from "./drawings";
import { CAPTURE_STEPS, MAX_BALLS_IN_PLAY } from "./scoring";
import { Drawing } from "./Sprite";
import { BALL_RADIUS } from "./table";

const DRAWING_RADIUS = BALL_RADIUS + 1;
const BALL_INDEXES = listIndexes(MAX_BALLS_IN_PLAY);

const getBall = (state, ballIndex) => {
  "worklet";
  return state.balls[ballIndex];
};

const MovingBall = ({ state, ballIndex, scale }) => {
  const style = useAnimatedStyle(() => {
    const ball = getBall(state.get(), ballIndex);
    if (!ball) {
      return { opacity: 0 };
    }
    const y = ball.y + getPlungerOffset(state.get());
    const captureAngle = (Math.PI * ball.captureStepsLeft) / CAPTURE_STEPS;
    return {
      opacity: 1,
      transform: [
        { translateX: (ball.x - DRAWING_RADIUS) * scale },
        { translateY: (y - DRAWING_RADIUS) * scale },
        { scale: 1 - 0.7 * Math.sin(captureAngle) },
      ],
    };
  });
  return (
    <Animated.View style={[styles.ball, style]}>
      <Drawing radius={DRAWING_RADIUS} size={2 * DRAWING_RADIUS * scale}>
        <Ball />
      </Drawing>
    </Animated.View>
  );
};

const Balls = ({ state, scale }) => {
  const renderTrail = (ballIndex) => (
    <BallTrail
      key={ballIndex}
      state={state}
      getBall={getBall}
      ballIndex={ballIndex}
      radius={BALL_RADIUS - 1}
      scale={scale}
      color={COLORS.blue}
    />
  );
  const renderBall = (ballIndex) => (
    <MovingBall
      key={ballIndex}
      state={state}
      ballIndex={ballIndex}
      scale={scale}
    />
  );
  return (
    <>
      <Deferred isMountDeferred>
        {BALL_INDEXES.map(renderTrail)}
        {BALL_INDEXES.slice(1).map(renderBall)}
      </Deferred>
      {renderBall(0)}
    </>
  );
};

const styles = StyleSheet.create({
  ball: { left: 0, position: "absolute", top: 0 },
});

export default memo(Balls);
