import { COLORS } from "../../constants/colors";
import { defineGame } from "../defineGame";

export default defineGame({
  id: "sudoku",
  category: "puzzle",
  color: COLORS.blue,
  levelCount: 60,
  scoreUnit: "seconds",
  art: require("./artwork.webp"),
  loadPlayfield: () => import("./Playfield"),
});
