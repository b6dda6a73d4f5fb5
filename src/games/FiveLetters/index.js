import { COLORS } from "../../constants/colors";
import { defineGame } from "../defineGame";

export default defineGame({
  id: "fiveletters",
  category: "word",
  color: COLORS.coral,
  art: require("./artwork.webp"),
  loadPlayfield: () => import("./Playfield"),
});
