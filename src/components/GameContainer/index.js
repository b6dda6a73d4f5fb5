import { GestureHandlerRootView } from "react-native-gesture-handler";

import { FontScalingContext } from "../Text";

/**
 * Surrounds a playfield and its bar: gestures work inside it, and text keeps a
 * fixed size. The gesture root is here so that launch does not evaluate the library.
 */
const GameContainer = ({ style, children }) => (
  <FontScalingContext value={false}>
    <GestureHandlerRootView testID="game-play" style={style}>
      {children}
    </GestureHandlerRootView>
  </FontScalingContext>
);

export default GameContainer;
