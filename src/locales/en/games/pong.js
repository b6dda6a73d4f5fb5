export default {
  title: "Pong",
  rules: ["Drag your paddle to hit the ball back.", "The first to 7 wins."],
  help: [],
  startPrompt: "Tap to start",
};
