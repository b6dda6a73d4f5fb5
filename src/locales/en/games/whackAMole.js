export default {
  title: "Whack-a-Mole",
  rules: ["Tap the moles as they pop up.", "Leave your friend the cat alone!"],
  help: [
    "You have 45 seconds. A mole scores 10 and a golden mole 50.",
    "Every 5 hits in a row multiply your points, up to ×4.",
    "Tapping an empty hole ends your combo.",
    "Bonking the cat ends it too, and costs 30 points.",
  ],
  startPrompt: "Tap the moles,\nnot the cat!",
  holes: {
    empty: "%{position}, empty",
    mole: "%{position}, mole",
    golden: "%{position}, golden mole",
    friend: "%{position}, cat, don't tap",
    hit: "%{position}, bonked",
  },
  secondsLeft: { one: "1 second left", other: "%{count} seconds left" },
  multiplier: "×%{multiplier}",
  comboLabel: "Points times %{multiplier}",
  miss: "Missed!",
  friendHit: { zero: "Ouch!", other: "Ouch! -%{count}" },
  timeUp: "Time's up!",
  summary: {
    zero: "The moles all got away.",
    one: "You bonked 1 mole.",
    other: "You bonked %{count} moles.",
  },
};
