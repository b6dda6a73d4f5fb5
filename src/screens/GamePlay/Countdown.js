import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";

import Callout from "../../components/Callout";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useFeedback } from "../../hooks/useFeedback";
import { usePausableTimeout } from "../../hooks/usePausableTimeout";

const START_COUNT = 3;
const BEAT_MS = 700;
const DIAMETER = 84;

const Countdown = ({ onComplete }) => {
  const playFeedback = useFeedback();
  const [count, setCount] = useState(START_COUNT);
  useAnnouncement(String(count));
  useEffect(() => {
    playFeedback("tick");
  }, [count, playFeedback]);
  usePausableTimeout(
    () => (count > 1 ? setCount(count - 1) : onComplete()),
    BEAT_MS,
    { restartKey: count }
  );
  return (
    <Callout key={count} testID="countdown" style={styles.disc}>
      <Text variant="display" size={54} color={COLORS.textPrimary}>
        {count}
      </Text>
    </Callout>
  );
};

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    borderRadius: DIAMETER / 2,
    height: DIAMETER,
    justifyContent: "center",
    // The player needs to see the position that is about to resume.
    opacity: 0.7,
    width: DIAMETER,
  },
});

export default Countdown;
