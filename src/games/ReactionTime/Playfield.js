import { useCallback, useMemo, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";

import BoardOverlay from "../../engine/BoardOverlay";
import { useGameLoop } from "../../engine/useGameLoop";
import { useTouchGesture } from "../../engine/useTouchGesture";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useScreenSize } from "../../hooks/useScreenSize";
import { formatMessage } from "../../i18n";

import { getAppearance } from "./appearance";
import * as rules from "./game";
import RoundTracker from "./RoundTracker";
import Stage from "./Stage";

const GAP = 12;

const getTrackerHeight = ({ isTablet, isCompact }, isDuel) => {
  if (isTablet) {
    return isDuel ? 92 : 124;
  }
  return isCompact || isDuel ? 64 : 88;
};

const formatAnnouncement = (status, playerIndexes) =>
  playerIndexes
    .map((playerIndex) => {
      const { title, caption } = getAppearance(status, playerIndex);
      const kind = playerIndexes.length === 2 ? "duel" : "solo";
      return formatMessage(`games.reactiontime.announcements.${kind}`, {
        number: playerIndex + 1,
        title,
        caption,
      });
    })
    .join(" ");

/** Returns a worklet that sends a tap of `playerIndex`, timed on the UI thread. */
const useTimedTap = (state, sendCommand) => {
  const signalTime = useSharedValue(null);
  useAnimatedReaction(
    () => state.get().phase === "signal",
    (isShowing, wasShowing) => {
      if (isShowing !== wasShowing) {
        signalTime.set(isShowing ? performance.now() : null);
      }
    }
  );
  return useCallback(
    (playerIndex) => {
      "worklet";
      const startTime = signalTime.get();
      const reactionMs =
        startTime === null ? null : performance.now() - startTime;
      sendCommand({ playerIndex, reactionMs });
    },
    [signalTime, sendCommand]
  );
};

const Playfield = (props) => {
  const screenSize = useScreenSize();
  const { width, height } = props.size;
  const isDuel = props.options.mode === "local2p";
  const playerIndexes = isDuel ? [0, 1] : [0];
  const [latestStatus, setLatestStatus] = useState(null);

  const handleEvent = (event) => {
    if (event.type === "status") {
      setLatestStatus(event.status);
    } else if (event.type === "signal") {
      AccessibilityInfo.announceForAccessibility(
        formatMessage("games.reactiontime.signal")
      );
    }
  };

  const { state, initialState, sendCommand } = useGameLoop(
    rules,
    props,
    handleEvent
  );
  const initialStatus = useMemo(
    () => rules.getStatus(initialState),
    [initialState]
  );
  const status = latestStatus ?? initialStatus;
  // A long announcement during the wait would delay that of the signal.
  useAnnouncement(
    status.phase === "waiting"
      ? formatMessage("games.reactiontime.wait")
      : formatAnnouncement(status, playerIndexes)
  );

  const sendTap = useTimedTap(state, sendCommand);
  const onTouchDown = useCallback(
    ({ y }) => {
      "worklet";
      sendTap(isDuel && y < height / 2 ? 1 : 0);
    },
    [sendTap, isDuel, height]
  );
  const gesture = useTouchGesture({ onTouchDown });

  const trackerHeight = getTrackerHeight(screenSize, isDuel);
  const sideHeight = isDuel ? (height - GAP) / 2 : height;
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} testID="playfield" style={styles.playfield}>
        <View testID="board" style={styles.board}>
          {playerIndexes.map((playerIndex) => (
            <View
              key={playerIndex}
              style={[styles.side, playerIndex === 1 && styles.opposite]}
            >
              <Stage
                state={state}
                status={status}
                playerIndex={playerIndex}
                width={width}
                height={sideHeight - trackerHeight - GAP}
                onTap={sendTap}
              />

              <RoundTracker
                status={status}
                playerIndex={playerIndex}
                height={trackerHeight}
              />
            </View>
          ))}
        </View>
        <BoardOverlay />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  playfield: { flex: 1 },
  board: { flexDirection: "column-reverse", gap: GAP },
  side: { gap: GAP },
  opposite: { transform: [{ rotate: "180deg" }] },
});

export default Playfield;
