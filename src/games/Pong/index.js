import { COLORS } from "../../constants/colors";
import { defineGame } from "../defineGame";

export default defineGame({
  id: "pong",
  category: "arcade",
  color: COLORS.coral,
  isRealTime: true,
  hasDifficulty: true,
  supportsLocal2P: true,
  art: require("./artwork.webp"),
  loadPlayfield: () => import("./Playfield"),
});
