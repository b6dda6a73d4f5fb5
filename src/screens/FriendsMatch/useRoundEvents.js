import { useEffect, useRef } from "react";
import uuid from "react-native-uuid";
import { useDispatch } from "react-redux";

import { useFeedback } from "../../hooks/useFeedback";
import { recordSession } from "../../store/thunks";

/** Plays the feedback of each round of `match`, and logs a finished round as one session. */
export const useRoundEvents = (game, match) => {
  const dispatch = useDispatch();
  const playFeedback = useFeedback();
  const startedAtRef = useRef(null);
  const { roundNumber, hasFriendRematchVote } = match;
  const result = match.outcome?.result;

  useEffect(() => {
    startedAtRef.current = new Date().toISOString();
    playFeedback("start");
  }, [roundNumber, playFeedback]);

  useEffect(() => {
    if (!result) {
      return;
    }
    playFeedback(result);
    dispatch(
      recordSession({
        session: {
          id: uuid.v4(),
          gameId: game.id,
          level: null,
          mode: "friends",
          score: 0,
          startedAt: startedAtRef.current,
          result,
        },
        scoreDirection: game.scoreDirection,
        levelCount: game.levelCount,
      })
    );
  }, [result, game, dispatch, playFeedback]);

  useEffect(() => {
    if (hasFriendRematchVote) {
      playFeedback("turn");
    }
  }, [hasFriendRematchVote, playFeedback]);
};
