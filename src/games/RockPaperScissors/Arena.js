import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Icon from "../../components/Icon";
import Mascot from "../../components/Mascot";
import Panel from "../../components/Panel";
import PopIn from "../../components/PopIn";
import PopOnChange from "../../components/PopOnChange";
import Sunburst from "../../components/Sunburst";
import Text from "../../components/Text";
import { COLORS, PLAYER_COLORS } from "../../constants/colors";
import { OUTLINE_WIDTH } from "../../constants/theme";
import { listIndexes } from "../../engine/grid";
import { formatPlayerName } from "../../engine/labels";
import { useTheme } from "../../hooks/useTheme";

import Arm from "./Arm";
import { WINS_PER_MATCH } from "./game";
import { formatBanner, formatGameMessage } from "./messages";
import { getWinnerNumber } from "./rules";

// The arena's size at a `scale` of 1, and the height of the stars and the banner in it.
const BASE_SIZE = { width: 290, height: 290 };
const HEADER_HEIGHT = 98;
const HAND_X_FRACTIONS = [0.26, 0.74];

const getPoseName = (playerNumber, winnerNumber) => {
  if (winnerNumber === 0) {
    return "idle";
  }
  return playerNumber === winnerNumber ? "winner" : "loser";
};

const WinStars = memo(function WinStars({ winCount, size }) {
  return (
    <View style={styles.stars}>
      {listIndexes(WINS_PER_MATCH).map((index) =>
        index < winCount ? (
          <PopIn key={index} fromScale={2.2}>
            <Icon name="star" size={size} />
          </PopIn>
        ) : (
          <View
            key={index}
            style={[
              styles.emptyStar,
              { height: size * 0.5, margin: size * 0.25, width: size * 0.5 },
            ]}
          />
        )
      )}
    </View>
  );
});

const formatHandsLabel = (picks, isSolo) =>
  picks
    .map((shape, index) =>
      formatGameMessage("handLabel", {
        name: formatPlayerName(index + 1, isSolo),
        shape: formatGameMessage(`shapes.${shape}`),
      })
    )
    .join(" ");

/** Both arms, the round wins and the banner. Until the reveal both hands are fists. */
const Arena = ({ G, isSolo, width, height }) => {
  const theme = useTheme();
  const isRevealed = G.phase === "reveal";
  const winnerNumber = isRevealed ? getWinnerNumber(G.picks) : 0;
  const { title, detail } = formatBanner(G, isSolo);
  const scale = Math.min(width / BASE_SIZE.width, height / BASE_SIZE.height);
  const stageHeight = height - HEADER_HEIGHT * scale;
  const handWidth = Math.min(width * 0.45, stageHeight * 0.64);

  const renderArm = (xFraction, index) => (
    <Arm
      key={index}
      shape={isRevealed ? G.picks[index] : "rock"}
      color={PLAYER_COLORS[index]}
      poseName={getPoseName(index + 1, winnerNumber)}
      isPumping={G.phase === "countdown"}
      isMirrored={index === 1}
      x={(width - 2 * OUTLINE_WIDTH) * xFraction}
      y={height - stageHeight * 0.55}
      width={handWidth}
    />
  );

  return (
    <Panel
      color={theme.getTint(
        G.phase === "handover" ? COLORS.purple : COLORS.blue
      )}
      style={styles.arena}
    >
      <Sunburst />
      {G.phase === "handover" ? (
        <PopIn style={[styles.cover, { height: stageHeight }]}>
          <Mascot expression="sleepy" size={stageHeight * 0.9} />
        </PopIn>
      ) : (
        <View
          accessible
          role="img"
          aria-label={
            isRevealed
              ? formatHandsLabel(G.picks, isSolo)
              : formatGameMessage("hiddenHands")
          }
          style={StyleSheet.absoluteFill}
        >
          {HAND_X_FRACTIONS.map(renderArm)}
        </View>
      )}
      <View style={[styles.tally, { padding: 7 * scale }]}>
        <WinStars winCount={G.roundWins[0]} size={24 * scale} />
        <Text variant="heading" size={13 * scale}>
          {isSolo
            ? formatGameMessage("matchNumber", { number: G.matchNumber })
            : formatGameMessage("matchGoal")}
        </Text>
        <WinStars winCount={G.roundWins[1]} size={24 * scale} />
      </View>
      <PopOnChange
        value={title}
        fromScale={0.7}
        style={[
          styles.banner,
          {
            backgroundColor: theme.card,
            minHeight: 54 * scale,
            paddingHorizontal: 14 * scale,
          },
        ]}
      >
        <Text variant="display" size={(detail ? 19 : 30) * scale} isCentered>
          {title}
        </Text>
        {detail && (
          <Text size={14 * scale} isSecondary isCentered>
            {detail}
          </Text>
        )}
      </PopOnChange>
    </Panel>
  );
};

const styles = StyleSheet.create({
  arena: { flex: 1, overflow: "hidden" },
  cover: {
    alignItems: "center",
    bottom: 0,
    justifyContent: "center",
    left: 0,
    position: "absolute",
    right: 0,
  },
  tally: {
    alignItems: "center",
    flexDirection: "row",
    justifyContent: "space-between",
  },
  stars: { flexDirection: "row", gap: 2 },
  emptyStar: {
    backgroundColor: COLORS.gray,
    borderColor: COLORS.outline,
    borderRadius: 99,
    borderWidth: 2,
  },
  banner: {
    alignSelf: "center",
    borderColor: COLORS.outline,
    borderRadius: 18,
    borderWidth: OUTLINE_WIDTH,
    justifyContent: "center",
    maxWidth: "96%",
  },
});

export default memo(Arena);
