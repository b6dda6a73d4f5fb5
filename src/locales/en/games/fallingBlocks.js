export default {
  title: "Falling Blocks",
  rules: [
    "Fit the falling pieces into full rows.",
    "Clear 15 rows to finish the level.",
  ],
  help: [],
  startPrompt: "Tap to start",
};
