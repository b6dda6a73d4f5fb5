export default {
  title: "Math Maze",
  rules: ["Walk from Start to Exit.", "Arrive with exactly the target number."],
  help: [],
};
