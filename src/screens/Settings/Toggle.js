import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import Icon from "../../components/Icon";
import { COLORS } from "../../constants/colors";
import { OUTLINE_WIDTH } from "../../constants/theme";

const KNOB_SIZE = 34;
const TRAVEL = 24;

const Toggle = ({ isOn }) => {
  const knobStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? TRAVEL : 0, { duration: 140 }) },
    ],
  }));
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: isOn ? COLORS.green : COLORS.gray },
      ]}
    >
      <Animated.View style={[styles.knob, knobStyle]}>
        <Icon name={isOn ? "check" : "close"} size={15} />
      </Animated.View>
    </View>
  );
};

const outlined = {
  borderColor: COLORS.outline,
  borderRadius: KNOB_SIZE / 2,
  borderWidth: OUTLINE_WIDTH,
  height: KNOB_SIZE,
};

const styles = StyleSheet.create({
  track: { ...outlined, width: KNOB_SIZE + TRAVEL },
  knob: {
    ...outlined,
    alignItems: "center",
    backgroundColor: COLORS.white,
    justifyContent: "center",
    margin: -OUTLINE_WIDTH,
    width: KNOB_SIZE,
  },
});

export default Toggle;
