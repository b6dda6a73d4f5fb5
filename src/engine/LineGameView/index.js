import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import CoachMessage, {
  useCoachMessageHeight,
} from "../../components/CoachMessage";
import Deferred from "../../components/Deferred";
import PlayerBadges, {
  PLAYER_BADGES_HEIGHT,
  PLAYER_EMBLEM_SIZE,
} from "../../components/PlayerBadges";
import { useFeedback } from "../../hooks/useFeedback";
import { useShake } from "../../hooks/useShake";
import { useSizeClass } from "../../hooks/useSizeClass";
import { useStableCallback } from "../../hooks/useStableCallback";
import { formatMessage } from "../../i18n";
import { getPlayfieldLayout } from "../layout";
import PlayfieldLayout from "../PlayfieldLayout";

const ACTION_GAP = 12;
const SIDE_PANEL_WIDTH = 420;
const SIZES = {
  compact: {
    badgeHeight: 50,
    emblemSize: 28,
    buttonSize: "small",
    actionHeight: 46,
  },
  regular: {
    badgeHeight: PLAYER_BADGES_HEIGHT,
    emblemSize: PLAYER_EMBLEM_SIZE,
    buttonSize: "medium",
    actionHeight: 54,
  },
  tablet: {
    badgeHeight: 80,
    emblemSize: 54,
    buttonSize: "medium",
    actionHeight: 64,
  },
};

const getCaption = (winCount, turnCaption) =>
  turnCaption ?? formatMessage("common.winCount", { count: winCount });

/**
 * Shows one position of a line game, for solo, two-player and friends play.
 *
 * - `boardKit` is the game's boardKit.js.
 * - `players` lists `{ number, name, winCount }` in display order.
 * - `recentWinnerNumbers` optionally lists the latest rounds' winners, oldest first.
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
  recentWinnerNumbers,
  turnNumber,
  turnCaption,
  canMove,
  players,
  status,
  renderActions,
  overlay,
  onMove,
}) => {
  const { Board, Piece, rules, viewSize, moveFeedback } = boardKit;
  const playFeedback = useFeedback();
  const { shakeStyle, startShake } = useShake();
  const statusHeight = useCoachMessageHeight();
  const { badgeHeight, emblemSize, buttonSize, actionHeight } =
    SIZES[useSizeClass()];
  const layout = getPlayfieldLayout(size, {
    aspectRatio: viewSize.width / viewSize.height,
    headerHeight: badgeHeight,
    sidePanelWidth: SIDE_PANEL_WIDTH,
    controlsHeight:
      statusHeight + (renderActions ? ACTION_GAP + actionHeight : 0),
  });

  const soundedCellRef = useRef(lastCell);
  useEffect(() => {
    if (lastCell !== null && lastCell !== soundedCellRef.current) {
      playFeedback(moveFeedback);
    }
    soundedCellRef.current = lastCell;
  }, [lastCell, moveFeedback, playFeedback]);

  const shownRoundRef = useRef(roundNumber);
  useEffect(() => {
    if (roundNumber !== shownRoundRef.current) {
      startShake();
    }
    shownRoundRef.current = roundNumber;
  }, [roundNumber, startShake]);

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
  // The header and the controls render after the frame that shows a move.
  const header = (
    <Deferred>
      <PlayerBadges
        height={badgeHeight}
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
    </Deferred>
  );

  const controls = (
    <Deferred isMountDeferred>
      <View style={styles.controls}>
        <CoachMessage
          {...status}
          isHighlighted={Boolean(outcome)}
          announcement={
            lastCell === null
              ? status.message
              : `${boardKit.describeMove(board, lastCell)}. ${status.message}`
          }
        />
        {renderActions && (
          <View style={[styles.actions, { height: actionHeight }]}>
            {renderActions(buttonSize)}
          </View>
        )}
      </View>
    </Deferred>
  );

  const { x, y } = boardKit.getCellPoint(lastCell ?? 0);
  const scale = layout.boardWidth / viewSize.width;

  return (
    <PlayfieldLayout layout={layout} header={header} controls={controls}>
      <Animated.View style={[styles.board, shakeStyle]}>
        <Board
          board={board}
          lastCell={lastCell}
          outcome={outcome}
          roundNumber={roundNumber}
          recentWinnerNumbers={recentWinnerNumbers}
          turnNumber={turnNumber}
          canMove={canMove}
          width={layout.boardWidth}
          onMove={handleMove}
        />
      </Animated.View>
      <View style={[styles.overlay, { left: x * scale, top: y * scale }]}>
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
