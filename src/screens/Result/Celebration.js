import LottieView from "lottie-react-native";
import { useEffect } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import Mascot from "../../components/Mascot";
import PopIn from "../../components/PopIn";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { useFeedback } from "../../hooks/useFeedback";
import { usePausableTimeout } from "../../hooks/usePausableTimeout";
import { useScreenSize } from "../../hooks/useScreenSize";
import { formatMessage } from "../../i18n";

import animation from "./celebration.json";

const DURATION_MS = (animation.op / animation.fr) * 1000;

const Celebration = ({ score, onFinish }) => {
  const playFeedback = useFeedback();
  const isMotionReduced = useReducedMotion();
  const { width, height, insets, isTablet } = useScreenSize();
  useEffect(() => {
    playFeedback("record");
  }, [playFeedback]);
  usePausableTimeout(onFinish, DURATION_MS);

  // The animation is square, and is cropped to the screen.
  const side = Math.max(width, height + insets.top + insets.bottom);
  const animationSize = { width: side, height: side };
  return (
    <Pressable
      testID="celebration"
      role="button"
      aria-label={formatMessage("result.skipCelebration")}
      android_disableSound
      onPress={onFinish}
      style={styles.layer}
    >
      {!isMotionReduced && (
        <View style={styles.layer}>
          <LottieView
            source={animation}
            autoPlay
            loop={false}
            style={animationSize}
            webStyle={animationSize}
          />
        </View>
      )}
      <PopIn fromScale={0.1} style={styles.content}>
        <Mascot expression="cheering" hasCrown size={isTablet ? 300 : 190} />
        <Text
          variant="heading"
          size={isTablet ? 64 : 40}
          color={COLORS.yellow}
          isCentered
        >
          {formatMessage("result.titles.record")}
        </Text>
        <Text
          variant="display"
          size={isTablet ? 104 : 64}
          color={COLORS.white}
          isCentered
        >
          {score}
        </Text>
      </PopIn>
      <Text
        color={COLORS.white}
        style={[styles.skipHint, { bottom: insets.bottom + 16 }]}
      >
        {formatMessage("result.tapToSkip")}
      </Text>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  layer: {
    alignItems: "center",
    inset: 0,
    justifyContent: "center",
    position: "absolute",
  },
  content: { alignItems: "center" },
  skipHint: { position: "absolute" },
});

export default Celebration;
