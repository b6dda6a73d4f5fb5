export default {
  title: "Brick Breaker",
  rules: [
    "Drag the paddle to bounce the ball.",
    "Break every brick in the picture.",
  ],
  help: [],
  startPrompt: "Tap to start",
};
