import { COLORS } from "../../constants/colors";
import { defineGame } from "../defineGame";

export default defineGame({
  id: "connect4",
  category: "classic",
  color: COLORS.blue,
  hasDifficulty: true,
  supportsLocal2P: true,
  supportsFriends: true,
  art: require("./artwork.webp"),
  loadPlayfield: () => import("./Playfield"),
});
