import { COLORS } from "../../constants/colors";
import { defineGame } from "../defineGame";

export default defineGame({
  id: "tictactoe",
  category: "classic",
  color: COLORS.teal,
  hasDifficulty: true,
  supportsLocal2P: true,
  supportsFriends: true,
  art: require("./artwork.webp"),
  loadPlayfield: () => import("./Playfield"),
});
