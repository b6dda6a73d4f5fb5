export default {
  title: "Whack-a-Mole",
  rules: ["Tap the moles as they pop up.", "Leave your friend alone!"],
  help: [],
  startPrompt: "Tap to start",
};
