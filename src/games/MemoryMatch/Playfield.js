import { useMemo, useRef } from "react";

import Card from "./Card";
import { canFlip, createGame, isMismatchShown, LEVEL_ROWS } from "./game";
import Header, { getHeaderHeight } from "./Header";
import { listSlots } from "./slots";
import FloatingLabels from "../../components/FloatingLabels";
import { getPlayfieldLayout } from "../../engine/layout";
import PlayfieldLayout from "../../engine/PlayfieldLayout";
import { useTurnBasedGame } from "../../engine/useTurnBasedGame";
import { useFeedback } from "../../hooks/useFeedback";
import { usePausableTimeout } from "../../hooks/usePausableTimeout";
import { useStableCallback } from "../../hooks/useStableCallback";
import { formatMessage } from "../../i18n";

const MISMATCH_DURATION_MS = 1300;

const Playfield = (props) => {
  const { G, ctx, moves, getState } = useTurnBasedGame(createGame, props);
  const playFeedback = useFeedback();
  const labelsRef = useRef(null);
  const { mode, level } = props.options;
  const isSolo = mode === "solo";
  const layout = getPlayfieldLayout(props.size, {
    headerHeight: getHeaderHeight(isSolo),
  });
  const slots = useMemo(
    () =>
      listSlots(LEVEL_ROWS[level - 1], layout.boardWidth, layout.boardHeight),
    [level, layout.boardWidth, layout.boardHeight]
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
      x: left + width / 2,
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
      showMatch(cardIndex, next.G.matchStreak);
    }
  });

  return (
    <PlayfieldLayout
      layout={layout}
      header={
        <Header G={G} ctx={ctx} isSolo={isSolo} width={layout.controlsWidth} />
      }
    >
      {G.cards.map(({ pictureId, ownerIndex }, cardIndex) => (
        <Card
          key={cardIndex}
          cardIndex={cardIndex}
          slot={slots[cardIndex]}
          pictureId={pictureId}
          ownerIndex={ownerIndex}
          isSelected={G.faceUpIndexes.includes(cardIndex)}
          isSolo={isSolo}
          onFlip={flipCard}
        />
      ))}
      <FloatingLabels ref={labelsRef} />
    </PlayfieldLayout>
  );
};

export default Playfield;
