import { COLORS } from "../../constants/colors";
import { defineGame } from "../defineGame";

export default defineGame({
  id: "reactiontime",
  category: "brain",
  color: COLORS.teal,
  scoreUnit: "milliseconds",
  isRealTime: true,
  supportsLocal2P: true,
  art: require("./artwork.webp"),
  loadPlayfield: () => import("./Playfield"),
});
