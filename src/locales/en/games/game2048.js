export default {
  title: "2048",
  rules: [
    "Swipe to slide all the tiles.",
    "Join matching numbers to reach 2048.",
  ],
  help: [
    "Two equal tiles join into one, and you score its number.",
    "Keep your biggest tile in a corner.",
    "You get three undos a game.",
    "Tap Finish to stop and keep your score.",
  ],
  prompt: "Swipe to join numbers",
  nextGoal: "Next goal: make %{nextValue}",
  pastGoal: "%{value}! Keep going!",
  goalReached: "You did it!",
  progress: "%{message}. Biggest tile %{value}",
  stuck: "No moves left",
  undo: "Undo (%{remainingUndoCount})",
  summary: "Your biggest tile was %{value}.",
};
