import { useEffect, useMemo, useRef, useState } from "react";

import FloatingLabels from "../../components/FloatingLabels";
import { COLORS } from "../../constants/colors";
import { useTurnBasedGame } from "../../engine/useTurnBasedGame";
import WordRunLayout from "../../engine/WordRunLayout";
import { useWordRunLayout } from "../../engine/WordRunLayout/layout";
import { useFeedback } from "../../hooks/useFeedback";
import { useShake } from "../../hooks/useShake";
import { useStableCallback } from "../../hooks/useStableCallback";
import { formatMessage } from "../../i18n";

import Board from "./Board";
import { WORD_LENGTH } from "./dictionary";
import {
  canTypeLetter,
  createGame,
  getDraftError,
  getLetterStates,
  GUESS_POINTS,
} from "./game";
import { BOARD_SIZE, getCellOffset, getCellSize } from "./geometry";
import Legend, { LEGEND_HEIGHT } from "./Legend";
import { getKeyLabel, getStatus } from "./messages";
import { useReveal } from "./useReveal";

const Playfield = (props) => {
  const playFeedback = useFeedback();
  const { shakeStyle, startShake } = useShake();
  const labelsRef = useRef(null);
  const [rejectedG, setRejectedG] = useState(null);
  // The score bar gets the points of a word only when its last tile has flipped.
  const game = useTurnBasedGame(createGame, {
    ...props,
    onScoreChange: () => {},
  });
  const { G, moves, getState } = game;
  const layout = useWordRunLayout(props.size, {
    aspectRatio: BOARD_SIZE.width / BOARD_SIZE.height,
    legendHeight: LEGEND_HEIGHT,
  });
  const guessIndex = G.guesses.length - 1;
  const wordPoints = G.status === "solved" ? GUESS_POINTS[guessIndex] : 0;

  const reveal = useReveal(G, props.isPaused, () => {
    playFeedback("correct");
    labelsRef.current.showLabel({
      x: layout.boardWidth / 2,
      y: getCellSize(layout.boardWidth) * getCellOffset(guessIndex),
      text: formatMessage("common.pointsGained", { points: wordPoints }),
    });
  });

  const revealedScore = G.score - (reveal.isFlipping ? wordPoints : 0);
  const { onScoreChange } = props;
  useEffect(() => {
    onScoreChange(revealedScore);
  }, [onScoreChange, revealedScore]);

  const letterStates = useMemo(
    () => getLetterStates(G.guesses, G.answer, reveal.letterCount),
    [G.guesses, G.answer, reveal.letterCount]
  );

  const submitGuess = (currentG) => {
    if (getDraftError(currentG)) {
      setRejectedG(currentG);
      startShake();
      playFeedback("invalid");
    } else if (moves.submitGuess()) {
      playFeedback("tap");
    }
  };

  const handleKeyPress = useStableCallback((name) => {
    const currentG = getState().G;
    if (currentG.status !== "playing") {
      return;
    }
    if (name === "enter") {
      submitGuess(currentG);
      return;
    }
    const next =
      name === "delete"
        ? currentG.draft && moves.deleteLetter()
        : canTypeLetter(currentG) && moves.typeLetter(name);
    if (next) {
      playFeedback("key");
    }
  });

  // A full draft is checked as it is typed, and a short one only by Enter.
  const isDraftFull = G.draft.length === WORD_LENGTH;
  const draftError = isDraftFull || G === rejectedG ? getDraftError(G) : null;

  return (
    <WordRunLayout
      gameId="fiveletters"
      game={game}
      layout={layout}
      status={getStatus(G, reveal.guessCount, draftError)}
      legend={<Legend fontScale={layout.fontScale} />}
      keyboardProps={{
        letterStates,
        enterColor: isDraftFull && !draftError ? COLORS.yellow : COLORS.blue,
        getKeyLabel,
        onKeyPress: handleKeyPress,
      }}
      canFinish={revealedScore > 0}
      isRoundOver={G.status !== "playing" && !reveal.isFlipping}
      isPaused={props.isPaused}
    >
      <Board
        G={G}
        reveal={reveal}
        isDraftRejected={isDraftFull && Boolean(draftError)}
        width={layout.boardWidth}
        shakeStyle={shakeStyle}
      />
      <FloatingLabels ref={labelsRef} />
    </WordRunLayout>
  );
};

export default Playfield;
