import { startTransition, useRef } from "react";
import { StyleSheet } from "react-native";

import Button from "../../components/Button";
import FinishButton from "../../components/FinishButton";
import FloatingLabels from "../../components/FloatingLabels";
import { COLORS } from "../../constants/colors";
import { useFeedback } from "../../hooks/useFeedback";
import { usePausableTimeout } from "../../hooks/usePausableTimeout";
import { useStableCallback } from "../../hooks/useStableCallback";
import { formatMessage } from "../../i18n";
import { formatPlayerName } from "../labels";
import { COMPUTER_NUMBER, createLineGame, getTurnNumber } from "../lineGame";
import LineGameView from "../LineGameView";
import { useTurnBasedGame } from "../useTurnBasedGame";

import { getRoundStatus } from "./status";

const COMPUTER_DELAY_MS = 650;
const PLAYER_NUMBERS = [1, 2];

/** The playfield of a line game; `definition` is the first argument of `createLineGame`. */
const LineGamePlayfield = ({ definition, boardKit, ...props }) => {
  const { G, ctx, moves, getState } = useTurnBasedGame(
    (options) => createLineGame(definition, options),
    props
  );
  const playFeedback = useFeedback();
  const labelsRef = useRef(null);
  const isSolo = props.options.mode === "solo";
  const scope = boardKit.messageScope;
  const isOver = Boolean(ctx.gameover);
  const outcome = G.roundOutcome;
  const turnNumber = getTurnNumber(ctx);
  const isComputerTurn = isSolo && !outcome && turnNumber === COMPUTER_NUMBER;

  // A second tap can arrive before React has rendered the first.
  const isRenderCurrent = () => getState().G === G;

  const playTurn = (dispatchMove) => {
    const next = isRenderCurrent() ? dispatchMove() : null;
    if (!next?.G.roundOutcome) {
      return;
    }
    const points = next.G.score - G.score;
    if (points > 0) {
      const text = formatMessage("common.pointsGained", { points });
      startTransition(() => labelsRef.current.showLabel({ x: 0, y: 0, text }));
    }
    if (!next.ctx.gameover) {
      playFeedback(next.G.roundOutcome.winnerNumber === 0 ? "draw" : "bonus");
    }
  };

  usePausableTimeout(
    () => playTurn(moves.playComputerMove),
    isComputerTurn && !isOver ? COMPUTER_DELAY_MS : null,
    { isPaused: props.isPaused }
  );

  const startNextRound = useStableCallback(() => {
    if (getState().G.roundOutcome) {
      moves.startNextRound();
    }
  });

  const hasRounds = !isSolo || definition.hasSoloRounds;
  const renderActions = (buttonSize) => (
    <>
      <FinishButton
        size={buttonSize}
        isDisabled={isOver || (G.roundNumber === 1 && !outcome)}
        onPress={moves.finish}
        style={styles.finish}
      />
      <Button
        label={formatMessage(`${scope}.nextRound`)}
        icon="play"
        color={COLORS.yellow}
        size={buttonSize}
        feedback="start"
        isDisabled={isOver || !outcome}
        onPress={startNextRound}
        style={styles.nextRound}
      />
    </>
  );

  return (
    <LineGameView
      boardKit={boardKit}
      size={props.size}
      board={G.board}
      lastCell={G.lastCell}
      outcome={outcome}
      roundNumber={G.roundNumber}
      recentWinnerNumbers={G.recentWinnerNumbers}
      turnNumber={turnNumber}
      turnCaption={formatMessage(
        isComputerTurn ? `${scope}.thinking` : "common.yourTurn"
      )}
      canMove={!outcome && !isComputerTurn && !isOver}
      players={PLAYER_NUMBERS.map((number) => ({
        number,
        name: formatPlayerName(number, isSolo),
        winCount: G.resultCounts[number],
      }))}
      status={getRoundStatus({
        definition,
        options: props.options,
        G,
        turnNumber,
        scope,
      })}
      renderActions={hasRounds ? renderActions : null}
      overlay={<FloatingLabels ref={labelsRef} />}
      onMove={(move) => playTurn(() => moves.playMove(move))}
    />
  );
};

const styles = StyleSheet.create({
  finish: { flex: 2 },
  nextRound: { flex: 3 },
});

export default LineGamePlayfield;
