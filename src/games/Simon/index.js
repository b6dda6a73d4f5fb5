import { COLORS } from "../../constants/colors";
import { defineGame } from "../defineGame";

export default defineGame({
  id: "simon",
  category: "brain",
  color: COLORS.purple,
  scoreUnit: "rounds",
  isRealTime: true,
  art: require("./artwork.webp"),
  loadPlayfield: () => import("./Playfield"),
});
