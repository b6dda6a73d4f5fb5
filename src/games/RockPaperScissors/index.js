import { COLORS } from "../../constants/colors";
import { defineGame } from "../defineGame";

export default defineGame({
  id: "rockpaperscissors",
  category: "classic",
  color: COLORS.pink,
  hasDifficulty: true,
  supportsLocal2P: true,
  art: require("./artwork.webp"),
  loadPlayfield: () => import("./Playfield"),
});
