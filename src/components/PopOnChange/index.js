import { useState } from "react";

import MotionView from "../MotionView";
import { getPopStyle } from "../MotionView/pop";

/**
 * Springs its children from `fromScale` whenever `value` changes, without
 * remounting them. With `isMountAnimated` it also does so on mount.
 */
const PopOnChange = ({
  value,
  fromScale = 0.8,
  isMountAnimated = false,
  style,
  ...viewProps
}) => {
  const [pop, setPop] = useState({ value, count: Number(isMountAnimated) });
  if (pop.value !== value) {
    setPop({ value, count: pop.count + 1 });
  }
  return (
    <MotionView
      style={[style, pop.count > 0 && getPopStyle(fromScale, pop.count)]}
      {...viewProps}
    />
  );
};

export default PopOnChange;
