import { memo, useEffect, useReducer, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";

import Button from "../../components/Button";
import Panel from "../../components/Panel";
import Text from "../../components/Text";
import { useScreenSize } from "../../hooks/useScreenSize";
import { formatDuration, formatInteger, formatMessage } from "../../i18n";

import Counter from "./Counter";

export const SCORE_BAR_HEIGHT = 50;

const MIN_INLINE_COUNTER_WIDTH = 190;

const ScoreCounter = ({ game, session, isStacked }) => {
  const score = useSyncExternalStore(session.subscribe, session.getScore);
  return (
    <Counter
      label={formatMessage(`play.scoreLabels.${game.scoreUnit}`)}
      value={
        score === 0 && game.scoreUnit === "milliseconds"
          ? formatMessage("play.noAverage")
          : formatInteger(score)
      }
      isStacked={isStacked}
    />
  );
};

const TimeCounter = ({ session, isRunning, isStacked }) => {
  const [tickCount, countTick] = useReducer((count) => count + 1, 0);
  const seconds = useSyncExternalStore(
    session.subscribe,
    session.getElapsedSeconds
  );
  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const delayMs = Math.ceil(1000 - (session.stopwatch.getElapsedMs() % 1000));
    const timeoutId = setTimeout(countTick, delayMs);
    return () => clearTimeout(timeoutId);
  }, [session, isRunning, tickCount]);
  return (
    <Counter
      label={formatMessage("play.time")}
      value={formatDuration(seconds)}
      isStacked={isStacked}
    />
  );
};

const ScoreBar = ({ game, session, phase, onPause }) => {
  const { width } = useScreenSize();
  const { mode, level } = session.options;
  const isSolo = mode === "solo";
  const hasLevel = isSolo && game.hasLevels;
  const hasScore = isSolo && game.scoreUnit !== "seconds";
  const counterCount = 1 + Number(hasLevel) + Number(hasScore);
  const isStacked =
    (hasScore || !isSolo) &&
    width / Math.max(2, counterCount) < MIN_INLINE_COUNTER_WIDTH;
  return (
    <View style={styles.bar}>
      <Panel style={styles.counters}>
        {!isSolo && (
          <Text variant="display" size={18} style={styles.title}>
            {game.title}
          </Text>
        )}
        {hasLevel && (
          <Counter
            label={formatMessage("play.level")}
            value={String(level)}
            isStacked={isStacked}
          />
        )}
        {hasScore && (
          <ScoreCounter game={game} session={session} isStacked={isStacked} />
        )}
        <TimeCounter
          session={session}
          isRunning={phase === "running"}
          isStacked={isStacked}
        />
      </Panel>
      <Button
        label={formatMessage("play.pause")}
        icon="pause"
        size="small"
        isIconOnly
        isDisabled={phase === "ended"}
        onPress={onPause}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    alignItems: "center",
    alignSelf: "center",
    flexDirection: "row",
    gap: 12,
    maxWidth: 720,
    width: "100%",
  },
  counters: {
    alignItems: "center",
    borderRadius: SCORE_BAR_HEIGHT / 2,
    flex: 1,
    flexDirection: "row",
    height: SCORE_BAR_HEIGHT,
    justifyContent: "space-between",
    paddingHorizontal: 17,
  },
  title: { flexShrink: 1 },
});

export default memo(ScoreBar);
