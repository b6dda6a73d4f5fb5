import { css } from "react-native-reanimated";

/**
 * Returns `getKeyframes(playIndex)` for `keyframes`, which must have a `to` frame.
 * An animation replays only when its keyframes change, so two equivalent sets alternate.
 */
export const createReplayableKeyframes = (keyframes) => {
  const rules = [
    css.keyframes(keyframes),
    css.keyframes({ ...keyframes, "99.9%": keyframes.to }),
  ];
  return (playIndex) => rules[playIndex % rules.length];
};
