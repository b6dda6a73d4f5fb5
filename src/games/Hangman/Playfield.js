import { startTransition, useRef, useState } from "react";

import FloatingLabels from "../../components/FloatingLabels";
import { useTurnBasedGame } from "../../engine/useTurnBasedGame";
import WordRunLayout from "../../engine/WordRunLayout";
import { useWordRunLayout } from "../../engine/WordRunLayout/layout";
import { useFeedback } from "../../hooks/useFeedback";
import { useShake } from "../../hooks/useShake";
import { useStableCallback } from "../../hooks/useStableCallback";
import { formatMessage } from "../../i18n";

import Board, { getSceneHeight } from "./Board";
import { createGame, getLetterStates, getWordPoints } from "./game";
import { getKeyLabel, getStatus } from "./messages";

const Playfield = (props) => {
  const game = useTurnBasedGame(createGame, props);
  const { G, moves, getState } = game;
  const playFeedback = useFeedback();
  const { shakeStyle, startShake } = useShake();
  const labelsRef = useRef(null);
  const [repeatedLetter, setRepeatedLetter] = useState(null);
  const layout = useWordRunLayout(props.size);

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
      startTransition(() => showPoints(getWordPoints(next.G)));
    } else if (next) {
      playFeedback(answer.includes(letter) ? "collect" : "pop");
    }
  });

  return (
    <WordRunLayout
      gameId="hangman"
      game={game}
      layout={layout}
      status={getStatus(G, repeatedLetter)}
      keyboardProps={{
        letterStates: getLetterStates(G),
        getKeyLabel,
        onKeyPress: guessLetter,
      }}
      canFinish={G.score > 0}
      isRoundOver={G.status !== "playing"}
      isPaused={props.isPaused}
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
