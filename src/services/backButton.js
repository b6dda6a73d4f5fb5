import { BackHandler } from "react-native";

export const backButton = {
  subscribe: (onPress) => {
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        onPress();
        return true;
      }
    );
    return () => subscription.remove();
  },
};
