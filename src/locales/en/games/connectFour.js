export default {
  title: "Connect Four",
  rules: ["Take turns dropping discs.", "The first to line up four wins."],
  help: [],
};
