import { useRef, useState } from "react";

import Board, { getSceneHeight } from "./Board";
import { createGame, getLetterStates, getWordPoints } from "./game";
import { getKeyLabel, getStatus } from "./messages";
import FloatingLabels from "../../components/FloatingLabels";
import Keyboard from "../../components/Keyboard";
import { useTurnBasedGame } from "../../engine/useTurnBasedGame";
import WordRunLayout from "../../engine/WordRunLayout";
import { getWordRunLayout } from "../../engine/WordRunLayout/layout";
import { useFeedback } from "../../hooks/useFeedback";
import { usePausableTimeout } from "../../hooks/usePausableTimeout";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useShake } from "../../hooks/useShake";
import { useStableCallback } from "../../hooks/useStableCallback";
import { formatMessage } from "../../i18n";

// Keeps a tap that was meant for a key from reaching the Next word button.
const ROUND_CARD_DELAY_MS = 600;

const Playfield = (props) => {
  const game = useTurnBasedGame(createGame, props);
  const { G, moves, getState } = game;
  const playFeedback = useFeedback();
  const { shakeStyle, startShake } = useShake();
  const labelsRef = useRef(null);
  const [repeatedLetter, setRepeatedLetter] = useState(null);
  const [cardWordNumber, setCardWordNumber] = useState(null);
  const layout = getWordRunLayout(props.size, useScreenSize());

  usePausableTimeout(
    () => setCardWordNumber(G.wordNumber),
    G.status === "playing" ? null : ROUND_CARD_DELAY_MS,
    { isPaused: props.isPaused }
  );

  const showPoints = (points) =>
    labelsRef.current.showLabel({
      x: layout.boardWidth / 2,
      y: getSceneHeight(layout),
      text: formatMessage("common.pointsGained", { points }),
    });

  const guessLetter = useStableCallback((letter) => {
    const { status, guessedLetters, answer } = getState().G;
    if (status !== "playing") {
      return;
    }
    if (guessedLetters.includes(letter)) {
      setRepeatedLetter(letter);
      startShake();
      playFeedback("invalid");
      return;
    }
    setRepeatedLetter(null);
    const next = moves.guessLetter(letter);
    if (next?.G.status === "solved") {
      playFeedback("correct");
      showPoints(getWordPoints(next.G));
    } else if (next) {
      playFeedback(answer.includes(letter) ? "collect" : "pop");
    }
  });

  const keyboard = (
    <Keyboard
      width={layout.controlsWidth}
      keyHeight={layout.keyHeight}
      letterStates={getLetterStates(G)}
      getKeyLabel={getKeyLabel}
      onLetterPress={guessLetter}
    />
  );

  return (
    <WordRunLayout
      gameId="hangman"
      game={game}
      layout={layout}
      status={getStatus(G, repeatedLetter)}
      keyboard={keyboard}
      hasRoundCard={cardWordNumber === G.wordNumber}
    >
      <Board
        G={G}
        layout={layout}
        shakeStyle={shakeStyle}
        isPaused={props.isPaused}
      />
      <FloatingLabels ref={labelsRef} />
    </WordRunLayout>
  );
};

export default Playfield;
