import LineGamePlayfield from "../../engine/LineGamePlayfield";

import { BOARD_KIT } from "./boardKit";
import { DEFINITION } from "./game";

const Playfield = (props) => (
  <LineGamePlayfield definition={DEFINITION} boardKit={BOARD_KIT} {...props} />
);

export default Playfield;
