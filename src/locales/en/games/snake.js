export default {
  title: "Snake",
  rules: [
    "Swipe to steer and gobble the fruit.",
    "Don't hit the wall or your own tail.",
  ],
  help: [
    "Swipe or use the arrows to turn.",
    "An apple scores 10 and makes you longer and faster.",
    "A golden pear scores 50, but it doesn't wait.",
  ],
  startPrompt: "Swipe to start",
  boardLabel: "The snake's garden",
  appleCount: { one: "1 apple", other: "%{count} apples" },
  summary: { one: "You ate 1 apple.", other: "You ate %{count} apples." },
};
