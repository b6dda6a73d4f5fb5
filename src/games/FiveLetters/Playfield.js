import { useRef, useState } from "react";

import Board from "./Board";
import { ROW_FLIP_DURATION_MS } from "./FlipTransition";
import {
  canTypeLetter,
  createGame,
  getDraftError,
  getLetterStates,
  GUESS_POINTS,
} from "./game";
import { BOARD_SIZE, getCellOffset, getCellSize } from "./geometry";
import Legend, { LEGEND_HEIGHT } from "./Legend";
import { formatGameMessage, getLetterLabel, getStatus } from "./messages";
import FloatingLabels from "../../components/FloatingLabels";
import Keyboard from "../../components/Keyboard";
import { COLORS } from "../../constants/colors";
import { useTurnBasedGame } from "../../engine/useTurnBasedGame";
import WordRunLayout from "../../engine/WordRunLayout";
import { getWordRunLayout } from "../../engine/WordRunLayout/layout";
import { useFeedback } from "../../hooks/useFeedback";
import { usePausableTimeout } from "../../hooks/usePausableTimeout";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useShake } from "../../hooks/useShake";
import { useStableCallback } from "../../hooks/useStableCallback";
import { formatMessage } from "../../i18n";

const Playfield = (props) => {
  const game = useTurnBasedGame(createGame, props);
  const { G, moves, getState } = game;
  const playFeedback = useFeedback();
  const { shakeStyle, startShake } = useShake();
  const labelsRef = useRef(null);
  const [draftError, setDraftError] = useState(null);
  // The G whose guesses have finished flipping; keys and status follow it.
  const [revealedG, setRevealedG] = useState(G);
  const layout = getWordRunLayout(props.size, useScreenSize(), {
    aspectRatio: BOARD_SIZE.width / BOARD_SIZE.height,
    legendHeight: LEGEND_HEIGHT,
  });
  const revealedGuesses =
    revealedG.wordNumber === G.wordNumber ? revealedG.guesses : [];
  const revealedCount = revealedGuesses.length;
  const isFlipping = revealedCount < G.guesses.length;

  const completeFlip = () => {
    setRevealedG(G);
    if (G.status === "solved") {
      const guessIndex = G.guesses.length - 1;
      playFeedback("correct");
      labelsRef.current.showLabel({
        x: layout.boardWidth / 2,
        y: getCellSize(layout.boardWidth) * getCellOffset(guessIndex),
        text: formatMessage("common.pointsGained", {
          points: GUESS_POINTS[guessIndex],
        }),
      });
    }
  };
  usePausableTimeout(completeFlip, isFlipping ? ROW_FLIP_DURATION_MS : null, {
    isPaused: props.isPaused,
    restartKey: G.guesses.length,
  });

  const typeLetter = useStableCallback((letter) => {
    if (canTypeLetter(getState().G) && moves.typeLetter(letter)) {
      setDraftError(null);
      playFeedback("key");
    }
  });

  const deleteLetter = () => {
    if (getState().G.draft && moves.deleteLetter()) {
      setDraftError(null);
      playFeedback("key");
    }
  };

  const submitGuess = () => {
    const currentG = getState().G;
    if (currentG.status !== "playing") {
      return;
    }
    const error = getDraftError(currentG);
    setDraftError(error);
    if (error) {
      startShake();
      playFeedback("invalid");
    } else if (moves.submitGuess()) {
      playFeedback("flip");
    }
  };

  const keyboard = (
    <>
      <Legend fontScale={layout.fontScale} />
      <Keyboard
        width={layout.controlsWidth}
        keyHeight={layout.keyHeight}
        letterStates={getLetterStates(revealedGuesses, G.answer)}
        getKeyLabel={getLetterLabel}
        onLetterPress={typeLetter}
        leftKey={{
          label: formatGameMessage("delete"),
          icon: "backspace",
          color: COLORS.pink,
          onPress: deleteLetter,
        }}
        rightKey={{
          label: formatGameMessage("enter"),
          icon: "right",
          color: canTypeLetter(G) ? COLORS.blue : COLORS.yellow,
          onPress: submitGuess,
        }}
      />
    </>
  );

  return (
    <WordRunLayout
      gameId="fiveletters"
      game={game}
      layout={layout}
      status={getStatus(G, revealedCount, draftError)}
      keyboard={keyboard}
      hasRoundCard={G.status !== "playing" && !isFlipping}
    >
      <Board
        G={G}
        revealedCount={revealedCount}
        layout={layout}
        shakeStyle={shakeStyle}
      />
      <FloatingLabels ref={labelsRef} />
    </WordRunLayout>
  );
};

export default Playfield;
