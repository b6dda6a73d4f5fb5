export default {
  title: "Simon",
  rules: ["Watch the pads light up.", "Then tap them in the same order."],
  help: [
    "Wait for “Your turn”, then take as long as you like.",
    "Every round adds one more pad and plays a little faster.",
    "Try saying the shapes out loud: star, heart, star!",
    "After a pause you get to watch again.",
  ],
  startPrompt: "Tap to start",
  phases: {
    playback: "Watch",
    input: "Your turn",
    success: "Well done!",
    mistake: "Oops!",
  },
  pads: {
    clover: "Green clover",
    heart: "Red heart",
    star: "Yellow star",
    drop: "Blue drop",
  },
  round: "Round %{number}",
  progress: "Round %{sequenceLength}: %{completedCount} of %{sequenceLength}",
  summary: {
    zero: "Watch first, then tap the same pad.",
    one: "You remembered 1 pad.",
    other: "You remembered %{count} pads in a row.",
  },
};
