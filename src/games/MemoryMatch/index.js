import { COLORS } from "../../constants/colors";
import { defineGame } from "../defineGame";

export default defineGame({
  id: "memorymatch",
  category: "puzzle",
  color: COLORS.yellow,
  levelCount: 12,
  scoreUnit: "moves",
  supportsLocal2P: true,
  art: require("./artwork.webp"),
  loadPlayfield: () => import("./Playfield"),
});
