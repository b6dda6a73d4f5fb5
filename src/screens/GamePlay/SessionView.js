import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import GameContainer from "../../components/GameContainer";
import KeepAwake from "../../components/KeepAwake";
import Screen from "../../components/Screen";
import { SCREEN_PADDING } from "../../constants/theme";
import { BoardOverlayContext } from "../../engine/BoardOverlay";
import { useBackButton } from "../../hooks/useBackButton";
import { useFeedback } from "../../hooks/useFeedback";
import { usePausableTimeout } from "../../hooks/usePausableTimeout";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useStableCallback } from "../../hooks/useStableCallback";
import { formatMessage } from "../../i18n";

import Countdown from "./Countdown";
import PauseMenu from "./PauseMenu";
import ScoreBar, { SCORE_BAR_HEIGHT } from "./ScoreBar";
import StartPrompt from "./StartPrompt";
import { usePhase } from "./usePhase";

const DEFAULT_RESULT_DELAY_MS = 1400;
const BAR_GAP = 14;
// Room for the outer border and the shadow of the lowest control.
const BOTTOM_MARGIN = 4;
const END_FEEDBACK = { win: "win", lose: "lose", draw: "draw", done: "win" };

const SessionView = ({ game, session, Playfield, onRestart }) => {
  const screenSize = useScreenSize();
  const playFeedback = useFeedback();
  const { phase, setPhase, startGame, pauseGame, resumeGame } = usePhase(
    game,
    session
  );
  const [ending, setEnding] = useState(null);
  const isPaused = phase !== "running" && phase !== "ended";

  useBackButton(pauseGame);
  usePausableTimeout(
    () => playFeedback(END_FEEDBACK[ending.result]),
    ending && ending.feedbackDelayMs
  );
  usePausableTimeout(
    () => router.replace("/result"),
    ending && ending.resultDelayMs
  );

  const handleEnd = useStableCallback(
    ({
      feedbackDelayMs = 0,
      resultDelayMs = DEFAULT_RESULT_DELAY_MS,
      ...outcome
    }) => {
      if (session.endSession(outcome)) {
        setPhase("ended");
        setEnding({ result: outcome.result, feedbackDelayMs, resultDelayMs });
      }
    }
  );

  // Returning false leaves the touch to the playfield.
  const handleTouchStart = () => {
    if (phase === "ready") {
      startGame();
    }
    return false;
  };

  const boardOverlays = {
    ready: (
      <StartPrompt
        message={formatMessage(`games.${game.id}.startPrompt`)}
        onStart={startGame}
      />
    ),
    countdown: <Countdown onComplete={startGame} />,
  };

  const pauseMenu = phase === "paused" && (
    <PauseMenu
      game={game}
      session={session}
      onResume={resumeGame}
      onRestart={onRestart}
    />
  );

  return (
    <Screen color={game.color} overlay={pauseMenu}>
      <GameContainer style={styles.content}>
        <ScoreBar
          game={game}
          session={session}
          phase={phase}
          onPause={pauseGame}
        />
        <View
          onStartShouldSetResponderCapture={handleTouchStart}
          style={[styles.playArea, phase === "paused" && styles.hidden]}
        >
          <BoardOverlayContext value={boardOverlays[phase] ?? null}>
            <Playfield
              options={session.options}
              savedState={session.savedState}
              contentCursor={session.contentCursor}
              isPaused={isPaused}
              size={{
                width: screenSize.width - 2 * SCREEN_PADDING,
                height:
                  screenSize.height -
                  SCORE_BAR_HEIGHT -
                  BAR_GAP -
                  BOTTOM_MARGIN,
              }}
              onScoreChange={session.setScore}
              onSave={session.saveState}
              onTimePenalty={session.addTimePenalty}
              onLevelComplete={session.completeLevel}
              onCursorChange={session.setContentCursor}
              onEnd={handleEnd}
            />
          </BoardOverlayContext>
        </View>
      </GameContainer>
      {game.isRealTime && phase === "running" && <KeepAwake />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: BAR_GAP,
    paddingBottom: BOTTOM_MARGIN,
    paddingHorizontal: SCREEN_PADDING,
  },
  playArea: { flex: 1 },
  hidden: { opacity: 0 },
});

export default SessionView;
