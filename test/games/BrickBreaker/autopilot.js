const AIM_OFFSETS = [-7, 3, 8, -2, 5, -9, 0];

const findLowestFallingBall = (balls) =>
  balls.reduce(
    (lowest, ball) =>
      ball.velocityY > 0 && ball.y > (lowest?.y ?? 0) ? ball : lowest,
    null
  );

/** Returns the input of a player who launches at once and tracks the lowest falling ball. */
export const getAutopilotInput = (state) => {
  const ball = findLowestFallingBall(state.balls) ?? state.balls[0];
  const offset = AIM_OFFSETS[state.returnCount % AIM_OFFSETS.length];
  return {
    targetX: state.phase === "play" ? ball.x + offset : null,
    commands: ["launch"],
  };
};
