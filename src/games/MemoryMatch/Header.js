import { memo } from "react";
import { StyleSheet, View } from "react-native";

import CoachMessage, {
  useCoachMessageHeight,
} from "../../components/CoachMessage";
import Icon from "../../components/Icon";
import PlayerBadges, {
  PLAYER_BADGES_HEIGHT,
  PLAYER_EMBLEM_SIZE,
} from "../../components/PlayerBadges";
import PopIn from "../../components/PopIn";
import { listIndexes } from "../../engine/grid";
import { useSizeClass } from "../../hooks/useSizeClass";
import { useTheme } from "../../hooks/useTheme";
import { createScopedFormatter, formatMessage } from "../../i18n";

import { OwnerBadge } from "./CardFaces";
import { countPairs, countRemainingPairs, isMismatchShown } from "./game";

const STAR_SIZES = { compact: 20, regular: 30, tablet: 46 };
const GAP = 8;

export const useHeaderHeight = (isSolo) => {
  const starSize = STAR_SIZES[useSizeClass()];
  return (
    useCoachMessageHeight() + GAP + (isSolo ? starSize : PLAYER_BADGES_HEIGHT)
  );
};

const getExpression = (G) => {
  if (G.faceUpIndexes.length > 0) {
    return isMismatchShown(G) ? "surprised" : "curious";
  }
  return G.matchStreak > 0 ? "cheering" : "happy";
};

const formatGameMessage = createScopedFormatter("games.memorymatch");

const getStatusMessage = (G, ctx, isSolo) => {
  const count = countRemainingPairs(G);
  const number = ctx.playOrderPos + 1;
  if (count === 0) {
    return formatGameMessage("allFound");
  }
  if (G.faceUpIndexes.length > 0) {
    const { pictureId } = G.cards[G.faceUpIndexes.at(-1)];
    return formatGameMessage(isMismatchShown(G) ? "mismatch" : "firstCard", {
      name: formatGameMessage(`pictures.${pictureId}`),
    });
  }
  if (!isSolo) {
    return formatGameMessage(G.matchStreak > 0 ? "extraTurn" : "turn", {
      number,
    });
  }
  if (G.score === 0) {
    return formatGameMessage("prompt");
  }
  return formatGameMessage(G.matchStreak > 0 ? "match" : "remaining", {
    count,
  });
};

/** A star for each pair found and a dot for each pair left. */
const PairProgress = memo(function PairProgress({
  foundCount,
  pairCount,
  width,
}) {
  const theme = useTheme();
  const height = STAR_SIZES[useSizeClass()];
  const size = Math.min(height, Math.floor(width / pairCount));
  const dotStyle = {
    backgroundColor: theme.textSecondary,
    height: size * 0.34,
    margin: size * 0.33,
    width: size * 0.34,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={formatGameMessage("progress", { foundCount, pairCount })}
      style={[styles.progress, { height }]}
    >
      {listIndexes(pairCount).map((index) => {
        if (index >= foundCount) {
          return <View key={index} style={[styles.dot, dotStyle]} />;
        }
        const StarBox = index === foundCount - 1 ? PopIn : View;
        return (
          <StarBox key={index}>
            <Icon name="star" size={size} />
          </StarBox>
        );
      })}
    </View>
  );
});

const Header = ({ G, ctx, isSolo, width }) => (
  <View style={styles.header}>
    {isSolo ? (
      <PairProgress
        foundCount={countPairs(G, 0)}
        pairCount={G.cards.length / 2}
        width={width}
      />
    ) : (
      <PlayerBadges
        activeIndex={ctx.playOrderPos}
        players={[0, 1].map((index) => ({
          name: formatMessage("common.playerNumber", { number: index + 1 }),
          caption: formatGameMessage("pairCount", {
            count: countPairs(G, index),
          }),
          emblem: <OwnerBadge playerIndex={index} size={PLAYER_EMBLEM_SIZE} />,
        }))}
      />
    )}
    <CoachMessage
      message={getStatusMessage(G, ctx, isSolo)}
      expression={getExpression(G)}
    />
  </View>
);

const styles = StyleSheet.create({
  header: { gap: GAP },
  progress: {
    alignItems: "center",
    flexDirection: "row",
    justifyContent: "center",
  },
  dot: { borderRadius: 99, opacity: 0.45 },
});

export default Header;
