export default {
  title: "Reaction Time",
  rules: [
    "Wait for the signal, then tap fast.",
    "Your score is the average of five.",
  ],
  help: [],
  startPrompt: "Tap to start",
};
