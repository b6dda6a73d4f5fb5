import { COLORS } from "../../constants/colors";
import { defineGame } from "../defineGame";

export default defineGame({
  id: "hangman",
  category: "word",
  color: COLORS.blue,
  art: require("./artwork.webp"),
  loadPlayfield: () => import("./Playfield"),
});
