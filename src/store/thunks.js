import uuid from "react-native-uuid";

import { sessionRecorded } from "./actions";
import { isNewBest, selectBestScore } from "./bestScores";
import { formatLocalDate } from "./dates";
import { playerNamed, selectPreferences } from "./preferences";
import { resultReached } from "./transient";

/**
 * Records a session that ends now, and keeps what the Result screen shows.
 * `details` reaches that screen unchanged.
 */
export const recordSession =
  ({ session: openSession, scoreDirection, levelCount, details }) =>
  (dispatch, getState) => {
    const endedAt = new Date().toISOString();
    const session = { ...openSession, endedAt };
    const previousBest = selectBestScore(
      getState(),
      session.gameId,
      session.level
    );
    dispatch(
      sessionRecorded({
        session,
        playedDate: formatLocalDate(endedAt),
        scoreDirection,
        levelCount,
      })
    );
    dispatch(
      resultReached({
        ...details,
        session,
        previousBestValue: previousBest?.value ?? null,
        isNewBest: isNewBest(session, scoreDirection, previousBest),
      })
    );
  };

/** Stores `playerName`, and creates the player ID on first use. */
export const savePlayerName = (playerName) =>
  playerNamed({ playerName, playerId: uuid.v4() });

export const triggerFeedback =
  (eventName) =>
  (dispatch, getState, { audio, haptics }) => {
    const { sound, vibration } = selectPreferences(getState());
    if (sound) {
      audio.playSound(eventName);
    }
    if (vibration) {
      haptics.playHaptic(eventName);
    }
  };
