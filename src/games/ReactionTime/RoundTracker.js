import { memo } from "react";
import { StyleSheet, View } from "react-native";

import Icon from "../../components/Icon";
import Panel from "../../components/Panel";
import PopIn from "../../components/PopIn";
import Text from "../../components/Text";
import { COLORS, PLAYER_COLORS } from "../../constants/colors";
import { listIndexes } from "../../engine/grid";
import { useTheme } from "../../hooks/useTheme";
import { createScopedFormatter, formatMessage } from "../../i18n";

import {
  isRoundWinner,
  MAX_FALSE_STARTS,
  ROUND_COUNT,
  TIMEOUT_MS,
} from "./game";

const CHIP_HEIGHT_RATIO = 0.56;

const formatGameMessage = createScopedFormatter("games.reactiontime.tracker");

const RoundChip = ({ number, times, playerIndex, isCurrent, height }) => {
  const theme = useTheme();
  const fontSize = Math.round(height * 0.42);
  if (!times) {
    return (
      <View
        accessible
        role="img"
        aria-label={formatGameMessage("emptyRound", { number })}
        style={[
          styles.chip,
          { height, backgroundColor: theme.translucentCard },
          isCurrent && [theme.outlined, { backgroundColor: theme.card }],
        ]}
      >
        <Text variant="display" size={fontSize} isSecondary={!isCurrent}>
          {number}
        </Text>
      </View>
    );
  }
  const milliseconds = times[playerIndex];
  const isWon = isRoundWinner(times, playerIndex);
  const isDuelMiss = times.length === 2 && milliseconds === TIMEOUT_MS;
  return (
    <PopIn>
      <Panel
        accessible
        role="img"
        aria-label={formatGameMessage(isWon ? "wonRound" : "round", {
          number,
          milliseconds,
        })}
        color={isWon ? PLAYER_COLORS[playerIndex] : COLORS.blue}
        style={[styles.chip, { height }]}
      >
        {isDuelMiss ? (
          <Icon name="clock" size={fontSize} />
        ) : (
          <Text variant="display" size={fontSize} color={COLORS.textPrimary}>
            {milliseconds}
          </Text>
        )}
      </Panel>
      {isWon && (
        <View style={styles.star}>
          <Icon name="star" size={height * 0.5} />
        </View>
      )}
    </PopIn>
  );
};

const FalseStartMarks = ({ count, fontSize }) => {
  const theme = useTheme();
  const markSize = { width: fontSize * 1.3, height: fontSize * 1.3 };
  return (
    <View
      accessible
      role="img"
      aria-label={formatGameMessage("falseStartCount", {
        count,
        limit: MAX_FALSE_STARTS,
      })}
      style={styles.marks}
    >
      <Text size={fontSize} isSecondary>
        {formatGameMessage("falseStarts")}
      </Text>
      {listIndexes(MAX_FALSE_STARTS).map((index) =>
        index < count ? (
          <PopIn key={index} style={[styles.mark, styles.usedMark, markSize]}>
            <Icon name="close" size={fontSize * 0.85} />
          </PopIn>
        ) : (
          <View
            key={index}
            style={[
              styles.mark,
              markSize,
              { borderColor: theme.textSecondary },
            ]}
          />
        )
      )}
    </View>
  );
};

/** One player's times and false starts, in `height` points. */
const RoundTracker = ({ status, playerIndex, height }) => {
  const { phase, rounds, falseStartCounts } = status;
  const fontSize = Math.max(14, Math.round(height * 0.18));
  const currentIndex = rounds.length - Number(phase === "result");
  return (
    <View style={[styles.tracker, { height }]}>
      <View style={styles.heading}>
        <Text variant="display" size={fontSize + 3}>
          {falseStartCounts.length === 2
            ? formatMessage("common.playerNumber", { number: playerIndex + 1 })
            : formatGameMessage("progress", {
                number: currentIndex + 1,
                total: ROUND_COUNT,
              })}
        </Text>
        <FalseStartMarks
          count={falseStartCounts[playerIndex]}
          fontSize={fontSize}
        />
      </View>
      <View style={styles.chips}>
        {listIndexes(ROUND_COUNT).map((index) => (
          <View key={index} style={styles.slot}>
            <RoundChip
              number={index + 1}
              times={rounds[index]}
              playerIndex={playerIndex}
              isCurrent={index === currentIndex}
              height={Math.round(height * CHIP_HEIGHT_RATIO)}
            />
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  tracker: { justifyContent: "space-between" },
  heading: {
    alignItems: "center",
    flexDirection: "row",
    justifyContent: "space-between",
  },
  marks: { alignItems: "center", flexDirection: "row", gap: 4 },
  mark: {
    alignItems: "center",
    borderRadius: 20,
    borderWidth: 2,
    justifyContent: "center",
  },
  usedMark: { backgroundColor: COLORS.coral, borderColor: COLORS.outline },
  chips: { flexDirection: "row", gap: 9 },
  slot: { flex: 1 },
  chip: { alignItems: "center", borderRadius: 14, justifyContent: "center" },
  star: { position: "absolute", right: -6, top: -8 },
});

export default memo(RoundTracker);
