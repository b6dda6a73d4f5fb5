import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Circle } from "react-native-svg";

import Panel from "../../components/Panel";
import PopOnChange from "../../components/PopOnChange";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { listIndexes } from "../../engine/grid";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { formatMessage } from "../../i18n";

import { Ball } from "./drawings";
import { BALLS_PER_GAME } from "./game";
import { Drawing } from "./Sprite";

const BallIcon = memo(function BallIcon({ isLeft, size }) {
  return (
    <Drawing radius={6} size={size}>
      {isLeft ? (
        <Ball />
      ) : (
        <Circle r={4} stroke={COLORS.gray} strokeWidth={1} />
      )}
    </Drawing>
  );
});

/** The message line and the balls that are left, in a panel `height` points high. */
const Display = ({ status, height }) => {
  const { messageName, ballNumber, multiplier } = status;
  const message = formatMessage(`games.pinball.messages.${messageName}`, {
    multiplier,
  });
  const ballsLeft =
    messageName === "gameOver" ? 0 : BALLS_PER_GAME + 1 - ballNumber;
  const ballLabel = formatMessage("games.pinball.ballNumber", {
    ballNumber,
    ballCount: BALLS_PER_GAME,
  });
  useAnnouncement(ballLabel);
  useAnnouncement(message);
  return (
    <Panel color={COLORS.outline} style={[styles.panel, { height }]}>
      <PopOnChange value={message} style={styles.message}>
        <Text
          variant="display"
          size={Math.round(height * 0.38)}
          color={COLORS.yellow}
          isCentered
          numberOfLines={2}
        >
          {message}
        </Text>
      </PopOnChange>
      <View accessible role="img" aria-label={ballLabel} style={styles.balls}>
        {listIndexes(BALLS_PER_GAME).map((index) => (
          <BallIcon
            key={index}
            isLeft={index < ballsLeft}
            size={height * 0.38}
          />
        ))}
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: {
    alignItems: "center",
    borderRadius: 14,
    flexDirection: "row",
    gap: 4,
    paddingHorizontal: 6,
  },
  message: { flex: 1 },
  balls: { flexDirection: "row" },
});

export default memo(Display);
