import { Fragment, memo } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import Icon from "../../components/Icon";
import { COLORS } from "../../constants/colors";
import BallTrail from "../../engine/BallTrail";
import { listIndexes } from "../../engine/grid";
import { BALL_RADIUS } from "../../engine/paddle";
import YarnBall from "../../engine/YarnBall";

const PROJECTILE_SIZE = 11;

const getBall = (state, ballIndex) => {
  "worklet";
  return state.balls[ballIndex];
};

const getProjectile = (state) => {
  "worklet";
  return state.projectile;
};

const Projectile = ({ state, scale }) => {
  const size = PROJECTILE_SIZE * scale;
  const motionStyle = useAnimatedStyle(() => {
    const { projectile } = state.get();
    if (!projectile) {
      return { opacity: 0 };
    }
    return {
      opacity: 1,
      transform: [
        { translateX: projectile.x * scale - size / 2 },
        { translateY: projectile.y * scale - size / 2 },
        { rotate: `${Math.round(projectile.y * 5)}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[styles.projectile, motionStyle]}>
      <Icon name="star" size={size} />
    </Animated.View>
  );
};

/** Draws the balls and the homing projectile, each with its trail. */
const BallLayer = ({ state, scale, ballCount, hasProjectile }) => {
  const trailProps = { state, scale, radius: BALL_RADIUS };
  return (
    <>
      {listIndexes(ballCount).map((ballIndex) => (
        <Fragment key={ballIndex}>
          <BallTrail
            {...trailProps}
            getBall={getBall}
            ballIndex={ballIndex}
            color={COLORS.coral}
          />
          <YarnBall
            state={state}
            getBall={getBall}
            ballIndex={ballIndex}
            scale={scale}
          />
        </Fragment>
      ))}
      {hasProjectile && (
        <>
          <BallTrail
            {...trailProps}
            getBall={getProjectile}
            color={COLORS.yellow}
          />
          <Projectile state={state} scale={scale} />
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  projectile: { left: 0, position: "absolute", top: 0 },
});

export default memo(BallLayer);
