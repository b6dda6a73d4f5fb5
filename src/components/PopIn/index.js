import MotionView from "../MotionView";
import { getPopStyle } from "../MotionView/pop";

/** Springs its children up from `fromScale` on mount; a new `key` replays it. */
const PopIn = ({ fromScale = 0.4, delayMs = 0, style, ...viewProps }) => (
  <MotionView
    style={[style, getPopStyle(fromScale), { animationDelay: delayMs }]}
    {...viewProps}
  />
);

export default PopIn;
