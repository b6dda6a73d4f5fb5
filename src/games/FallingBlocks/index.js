import { COLORS } from "../../constants/colors";
import { defineGame } from "../defineGame";

export default defineGame({
  id: "fallingblocks",
  category: "puzzle",
  color: COLORS.purple,
  levelCount: 15,
  isRealTime: true,
  art: require("./artwork.webp"),
  loadPlayfield: () => import("./Playfield"),
});
