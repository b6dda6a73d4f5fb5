import { COLORS } from "../../constants/colors";
import { defineGame } from "../defineGame";

export default defineGame({
  id: "whackamole",
  category: "arcade",
  color: COLORS.orange,
  isRealTime: true,
  art: require("./artwork.webp"),
  loadPlayfield: () => import("./Playfield"),
});
