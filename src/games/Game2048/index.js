import { COLORS } from "../../constants/colors";
import { defineGame } from "../defineGame";

export default defineGame({
  id: "2048",
  category: "brain",
  color: COLORS.yellow,
  art: require("./artwork.webp"),
  loadPlayfield: () => import("./Playfield"),
});
