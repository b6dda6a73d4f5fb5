import { COLORS } from "../../constants/colors";
import { defineGame } from "../defineGame";

export default defineGame({
  id: "catnumbers",
  category: "puzzle",
  color: COLORS.pink,
  levelCount: 60,
  scoreUnit: "seconds",
  art: require("./artwork.webp"),
  loadPlayfield: () => import("./Playfield"),
});
