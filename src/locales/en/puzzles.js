export default {
  hint: "Hint",
  hintLabel: "Hint, adds 30 seconds",
  hintPenalty: "+30 s",
};
