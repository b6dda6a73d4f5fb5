import { COLORS } from "../../constants/colors";
import { defineGame } from "../defineGame";

export default defineGame({
  id: "minesweeper",
  category: "puzzle",
  color: COLORS.teal,
  levelCount: 20,
  scoreUnit: "seconds",
  art: require("./artwork.webp"),
  loadPlayfield: () => import("./Playfield"),
});
