import { COLORS } from "../../constants/colors";
import { defineGame } from "../defineGame";

export default defineGame({
  id: "pinball",
  category: "arcade",
  color: COLORS.purple,
  isRealTime: true,
  art: require("./artwork.webp"),
  loadPlayfield: () => import("./Playfield"),
});
