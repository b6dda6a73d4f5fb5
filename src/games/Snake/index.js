import { COLORS } from "../../constants/colors";
import { defineGame } from "../defineGame";

export default defineGame({
  id: "snake",
  category: "arcade",
  color: COLORS.green,
  isRealTime: true,
  art: require("./artwork.webp"),
  loadPlayfield: () => import("./Playfield"),
});
