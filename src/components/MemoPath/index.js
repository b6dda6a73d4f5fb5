import { memo } from "react";
import { Path } from "react-native-svg";

/** An SVG path that is skipped while its props stay the same. */
const MemoPath = memo(Path);

export default MemoPath;
