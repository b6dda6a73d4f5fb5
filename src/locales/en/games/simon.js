export default {
  title: "Simon",
  rules: ["Watch the pads light up.", "Then tap them in the same order."],
  help: [],
  startPrompt: "Tap to start",
};
