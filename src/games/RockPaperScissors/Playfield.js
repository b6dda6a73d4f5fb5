import { useRef } from "react";

import Button from "../../components/Button";
import DoubleTapGuard from "../../components/DoubleTapGuard";
import FloatingLabels from "../../components/FloatingLabels";
import { PLAYER_BADGES_HEIGHT } from "../../components/PlayerBadges";
import { COLORS, PLAYER_COLORS } from "../../constants/colors";
import { getPlayfieldLayout } from "../../engine/layout";
import PlayfieldLayout from "../../engine/PlayfieldLayout";
import { useTurnBasedGame } from "../../engine/useTurnBasedGame";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useFeedback } from "../../hooks/useFeedback";
import { usePausableTimeout } from "../../hooks/usePausableTimeout";
import { useStableCallback } from "../../hooks/useStableCallback";
import { formatMessage } from "../../i18n";

import Arena from "./Arena";
import { BEAT_MS } from "./Arm";
import { canPick, createGame, isMatchOver } from "./game";
import { formatAnnouncement, formatGameMessage } from "./messages";
import Players from "./Players";
import { getWinnerNumber } from "./rules";
import ShapeButtons from "./ShapeButtons";

const CONTROLS_HEIGHT_FRACTION = 0.2;
const SIDE_PANEL_WIDTH = 420;
// Between two players' rounds and picks, one button replaces the three shapes.
const TWO_PLAYER_STEPS = {
  handover: { labelKey: "ready", moveName: "confirmHandover" },
  reveal: { labelKey: "nextRound", moveName: "startRound" },
};

const getRevealFeedback = (G, isSolo) => {
  const winnerNumber = getWinnerNumber(G.picks);
  if (winnerNumber === 0) {
    return "draw";
  }
  if (isSolo && winnerNumber === 2) {
    return "miss";
  }
  return isMatchOver(G) ? "bonus" : "correct";
};

const Playfield = (props) => {
  const { G, ctx, moves, getState } = useTurnBasedGame(createGame, props);
  const playFeedback = useFeedback();
  const labelsRef = useRef(null);
  const { mode } = props.options;
  const isSolo = mode === "solo";
  const layout = getPlayfieldLayout(props.size, {
    headerHeight: PLAYER_BADGES_HEIGHT,
    controlsHeight: Math.round(props.size.height * CONTROLS_HEIGHT_FRACTION),
    sidePanelWidth: SIDE_PANEL_WIDTH,
  });

  const pickShape = useStableCallback((shape) => {
    if (canPick(getState().G, mode) && moves.pickShape(shape)) {
      playFeedback("move");
    }
  });

  const advanceCountdown = () => {
    const next = moves.advanceCountdown();
    if (!next || next.ctx.gameover) {
      return;
    }
    playFeedback(
      next.G.phase === "reveal" ? getRevealFeedback(next.G, isSolo) : "move"
    );
    if (next.G.score > G.score) {
      labelsRef.current.showLabel({
        x: layout.boardWidth / 2,
        y: layout.boardHeight * 0.85,
        text: formatMessage("common.pointsGained", {
          points: next.G.score - G.score,
        }),
      });
    }
  };

  usePausableTimeout(
    advanceCountdown,
    G.phase === "countdown" ? BEAT_MS : null,
    {
      isPaused: props.isPaused,
      restartKey: G.beatIndex,
    }
  );
  useAnnouncement(formatAnnouncement(G, isSolo));

  const step = isSolo ? undefined : TWO_PLAYER_STEPS[G.phase];
  const completeStep = () => {
    if (getState().G.phase === G.phase) {
      moves[step.moveName]();
    }
  };

  const controls = step ? (
    <Button
      label={formatGameMessage(step.labelKey)}
      color={COLORS.yellow}
      size="large"
      feedback="turn"
      isDisabled={Boolean(ctx.gameover)}
      onPress={completeStep}
    />
  ) : (
    <ShapeButtons
      height={layout.controlsHeight}
      cuffColor={PLAYER_COLORS[G.phase === "secondPick" ? 1 : 0]}
      selectedShape={isSolo ? G.picks[0] : undefined}
      isDisabled={!canPick(G, mode) || Boolean(ctx.gameover)}
      onSelect={pickShape}
    />
  );

  return (
    <PlayfieldLayout
      layout={layout}
      header={
        <Players
          phase={G.phase}
          roundWins={G.roundWins}
          winnerNumber={G.phase === "reveal" ? getWinnerNumber(G.picks) : null}
          isSolo={isSolo}
        />
      }
      controls={
        // For two players the shapes and the step button replace each other under the finger.
        <DoubleTapGuard value={isSolo ? null : G.phase}>
          {controls}
        </DoubleTapGuard>
      }
    >
      <Arena
        G={G}
        isSolo={isSolo}
        width={layout.boardWidth}
        height={layout.boardHeight}
      />
      <FloatingLabels ref={labelsRef} />
    </PlayfieldLayout>
  );
};

export default Playfield;
