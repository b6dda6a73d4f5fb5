import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import CoachMessage, {
  useCoachMessageHeight,
} from "../../components/CoachMessage";
import PlayerBadges, {
  PLAYER_BADGES_HEIGHT,
  PLAYER_EMBLEM_SIZE,
} from "../../components/PlayerBadges";
import PopIn from "../../components/PopIn";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useFeedback } from "../../hooks/useFeedback";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useShake } from "../../hooks/useShake";
import { useStableCallback } from "../../hooks/useStableCallback";
import { formatMessage } from "../../i18n";
import { getPlayfieldLayout } from "../layout";
import PlayfieldLayout from "../PlayfieldLayout";

const ACTION_GAP = 12;
const NO_CELLS = [];
const SIZES = {
  compact: { emblemSize: 28, buttonSize: "small", actionHeight: 46 },
  regular: {
    emblemSize: PLAYER_EMBLEM_SIZE,
    buttonSize: "medium",
    actionHeight: 54,
  },
};

const getCaption = (winCount, turnCaption) =>
  turnCaption ?? formatMessage("common.winCount", { count: winCount });

/**
 * Shows one position of a line game, for solo, two-player and friends play.
 *
 * - `boardKit` is the game's boardKit.js.
 * - `players` lists `{ number, name, winCount }` in display order.
 * - `status` is `{ message, expression }`.
 * - `renderActions(buttonSize)` fills a row of buttons; without it the board takes that room.
 * - `overlay` is drawn with its origin at the centre of the last move.
 *
 * `onMove(move)` is called only with a legal move, and only while `canMove`.
 */
const LineGameView = ({
  boardKit,
  size,
  board,
  lastCell,
  outcome,
  roundNumber,
  turnNumber,
  turnCaption,
  canMove,
  players,
  status,
  renderActions,
  overlay,
  onMove,
}) => {
  const { Board, Piece, rules, aspectRatio, moveFeedback } = boardKit;
  const playFeedback = useFeedback();
  const { shakeStyle, startShake } = useShake();
  const statusHeight = useCoachMessageHeight();
  const { emblemSize, buttonSize, actionHeight } = useScreenSize().isCompact
    ? SIZES.compact
    : SIZES.regular;
  const layout = getPlayfieldLayout(size, {
    aspectRatio,
    headerHeight: PLAYER_BADGES_HEIGHT,
    controlsHeight:
      statusHeight + (renderActions ? ACTION_GAP + actionHeight : 0),
  });

  // This follows CoachMessage's own announcement, which VoiceOver then drops.
  useAnnouncement(
    lastCell !== null &&
      `${boardKit.describeMove(board, lastCell)}. ${status.message}`
  );

  const soundedCellRef = useRef(lastCell);
  useEffect(() => {
    if (lastCell !== null && lastCell !== soundedCellRef.current) {
      playFeedback(moveFeedback);
    }
    soundedCellRef.current = lastCell;
  }, [lastCell, moveFeedback, playFeedback]);

  const handleMove = useStableCallback((move) => {
    if (!canMove) {
      return;
    }
    if (rules.listLegalMoves(board).includes(move)) {
      onMove(move);
    } else {
      playFeedback("invalid");
      startShake();
    }
  });

  const raisedNumber = outcome ? outcome.winnerNumber : turnNumber;
  const header = (
    <PlayerBadges
      activeIndex={players.findIndex(({ number }) => number === raisedNumber)}
      players={players.map(({ number, name, winCount }) => ({
        name,
        caption: getCaption(
          winCount,
          !outcome && number === turnNumber ? turnCaption : null
        ),
        emblem: (
          <View role="img" aria-label={boardKit.getPieceName(number)}>
            <Piece playerNumber={number} size={emblemSize} />
          </View>
        ),
      }))}
    />
  );

  const controls = (
    <View style={styles.controls}>
      <CoachMessage {...status} isHighlighted={Boolean(outcome)} />
      {renderActions && (
        <View style={[styles.actions, { height: actionHeight }]}>
          {renderActions(buttonSize)}
        </View>
      )}
    </View>
  );

  return (
    <PlayfieldLayout layout={layout} header={header} controls={controls}>
      <Animated.View style={[styles.board, shakeStyle]}>
        <PopIn key={roundNumber} fromScale={0.92} style={styles.board}>
          <Board
            board={board}
            lastCell={lastCell}
            winningCells={outcome?.winningCells ?? NO_CELLS}
            turnNumber={turnNumber}
            canMove={canMove}
            width={layout.boardWidth}
            onMove={handleMove}
          />
        </PopIn>
      </Animated.View>
      <View
        style={[
          styles.overlay,
          boardKit.getCellCenter(lastCell ?? 0, layout.boardWidth),
        ]}
      >
        {overlay}
      </View>
    </PlayfieldLayout>
  );
};

const styles = StyleSheet.create({
  board: { flex: 1 },
  overlay: { pointerEvents: "none", position: "absolute" },
  controls: { gap: ACTION_GAP },
  actions: { flexDirection: "row", gap: 12 },
});

export default LineGameView;
