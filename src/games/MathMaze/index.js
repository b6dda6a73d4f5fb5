import { COLORS } from "../../constants/colors";
import { defineGame } from "../defineGame";

export default defineGame({
  id: "mathmaze",
  category: "puzzle",
  color: COLORS.orange,
  levelCount: 60,
  scoreUnit: "seconds",
  art: require("./artwork.webp"),
  loadPlayfield: () => import("./Playfield"),
});
