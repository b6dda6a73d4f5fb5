import { startTransition, useMemo, useRef } from "react";

import Deferred from "../../components/Deferred";
import FloatingLabels from "../../components/FloatingLabels";
import { getPlayfieldLayout } from "../../engine/layout";
import PlayfieldLayout from "../../engine/PlayfieldLayout";
import { useTurnBasedGame } from "../../engine/useTurnBasedGame";
import { useFeedback } from "../../hooks/useFeedback";
import { usePausableTimeout } from "../../hooks/usePausableTimeout";
import { useStableCallback } from "../../hooks/useStableCallback";
import { formatMessage } from "../../i18n";

import Board from "./Board";
import { canFlip, createGame, isMismatchShown, LEVEL_ROWS } from "./game";
import Header, { useHeaderHeight } from "./Header";
import { getBoardAspectRatio, listSlots } from "./slots";

const MISMATCH_DURATION_MS = 1300;
// Keeps the label of an outer card on the screen.
const LABEL_MARGIN = 44;

const Playfield = (props) => {
  const { G, ctx, moves, getState } = useTurnBasedGame(createGame, props);
  const playFeedback = useFeedback();
  const labelsRef = useRef(null);
  const { mode, level } = props.options;
  const isSolo = mode === "solo";
  const rowLengths = LEVEL_ROWS[level - 1];
  const isLandscape = props.size.width > props.size.height;
  const layout = getPlayfieldLayout(props.size, {
    // In portrait the board takes all the room, and its cards grow taller.
    aspectRatio: isLandscape ? getBoardAspectRatio(rowLengths) : undefined,
    headerHeight: useHeaderHeight(isSolo),
  });
  const slots = useMemo(
    () => listSlots(rowLengths, layout.boardWidth, layout.boardHeight),
    [rowLengths, layout.boardWidth, layout.boardHeight]
  );

  const hideMismatch = () => {
    if (isMismatchShown(getState().G)) {
      moves.hideMismatch();
      playFeedback("slide");
    }
  };
  usePausableTimeout(
    hideMismatch,
    isMismatchShown(G) ? MISMATCH_DURATION_MS : null,
    { isPaused: props.isPaused, restartKey: G.score }
  );

  const showMatch = (cardIndex, matchStreak) => {
    const { left, top, width } = slots[cardIndex].box;
    labelsRef.current.showLabel({
      x: Math.max(
        LABEL_MARGIN,
        Math.min(layout.boardWidth - LABEL_MARGIN, left + width / 2)
      ),
      y: top + 12,
      text: formatMessage("games.memorymatch.streak", { count: matchStreak }),
    });
  };

  const flipCard = useStableCallback((cardIndex) => {
    const next = canFlip(getState().G, cardIndex) && moves.flipCard(cardIndex);
    if (!next) {
      return;
    }
    playFeedback("flip");
    if (next.G.cards[cardIndex].ownerIndex !== null) {
      playFeedback(next.G.matchStreak > 1 ? "bonus" : "correct");
      startTransition(() => showMatch(cardIndex, next.G.matchStreak));
    }
  });

  return (
    <PlayfieldLayout
      layout={layout}
      header={
        <Deferred>
          <Header
            G={G}
            ctx={ctx}
            isSolo={isSolo}
            width={layout.controlsWidth}
          />
        </Deferred>
      }
    >
      <Board
        G={G}
        slots={slots}
        layout={layout}
        isSolo={isSolo}
        onFlip={flipCard}
      />
      <FloatingLabels ref={labelsRef} />
    </PlayfieldLayout>
  );
};

export default Playfield;
