export default {
  title: "Pinball",
  rules: [
    "Tap left and right to flip.",
    "Hit the targets and keep the ball up.",
  ],
  help: [],
  startPrompt: "Tap to start",
};
