import { useEffect, useState } from "react";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { useRenderError } from "../engine/useRenderError";

const loadedModules = new Map();

/** Evaluates the parts of Reanimated that only playfields use, by reading an export of each. */
export const preloadReanimated = () => [
  Animated.View,
  useAnimatedStyle,
  withTiming,
];

export const preloadPlayfield = async (game) => {
  const playfieldModule =
    loadedModules.get(game.id) ?? (await game.loadPlayfield());
  loadedModules.set(game.id, playfieldModule);
  return playfieldModule;
};

/**
 * Loads the playfield module of `game` and returns it, or undefined until then.
 * React.lazy is not used: React keeps a Suspense fallback up for 300 ms.
 */
export const usePlayfieldModule = (game) => {
  const throwInRender = useRenderError();
  const [playfieldModule, setPlayfieldModule] = useState(() =>
    loadedModules.get(game.id)
  );
  useEffect(() => {
    preloadPlayfield(game).then(setPlayfieldModule, throwInRender);
  }, [game, throwInRender]);
  return playfieldModule;
};
