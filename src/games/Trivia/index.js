import { COLORS } from "../../constants/colors";
import { defineGame } from "../defineGame";

export default defineGame({
  id: "trivia",
  category: "brain",
  color: COLORS.green,
  levelCount: 30,
  art: require("./artwork.webp"),
  loadPlayfield: () => import("./Playfield"),
});
