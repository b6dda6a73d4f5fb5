import { useState } from "react";
import { StyleSheet, View } from "react-native";

import Deferred from "../../components/Deferred";
import DoubleTapGuard from "../../components/DoubleTapGuard";
import FinishButton from "../../components/FinishButton";
import Text from "../../components/Text";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { usePausableTimeout } from "../../hooks/usePausableTimeout";
import Keyboard from "../Keyboard";
import PlayfieldLayout from "../PlayfieldLayout";

import RoundCard from "./RoundCard";

// Keeps a tap that was meant for a key from reaching the Next word button.
const ROUND_CARD_DELAY_MS = 600;

/**
 * The playfield of a `createWordRun` game: a status with Finish, the board
 * (`children`) and the keyboard, which gives way to a card after `isRoundOver`.
 * `game` is the result of `useTurnBasedGame`, and `layout` of `useWordRunLayout`.
 */
const WordRunLayout = ({
  gameId,
  game,
  layout,
  status,
  legend,
  keyboardProps,
  canFinish,
  isRoundOver,
  isPaused,
  children,
}) => {
  const { G, ctx, moves, getState } = game;
  const { title, caption, announcement = title } = status;
  useAnnouncement(announcement);
  const [cardWordNumber, setCardWordNumber] = useState(null);
  const hasRoundCard = cardWordNumber === G.wordNumber;
  usePausableTimeout(
    () => setCardWordNumber(G.wordNumber),
    isRoundOver ? ROUND_CARD_DELAY_MS : null,
    { isPaused }
  );

  // A second tap can arrive before the card unmounts.
  const startNextWord = () => {
    if (getState().G.status === "solved") {
      moves.startNextWord();
    }
  };

  const header = (
    <View style={styles.header}>
      <View style={styles.status}>
        <Text variant="display" size={21 * layout.fontScale} numberOfLines={1}>
          {title}
        </Text>
        <Text size={15 * layout.fontScale} isSecondary numberOfLines={1}>
          {caption}
        </Text>
      </View>
      <FinishButton
        size={layout.fontScale > 1 ? "medium" : "small"}
        isDisabled={!canFinish || Boolean(ctx.gameover)}
        onPress={moves.finish}
      />
    </View>
  );

  // The keyboard stays mounted, so that the next word appears without delay.
  const controls = (
    <Deferred isMountDeferred>
      <View style={hasRoundCard && styles.hidden}>{legend}</View>
      <DoubleTapGuard value={G.wordNumber}>
        <Keyboard
          {...keyboardProps}
          width={layout.controlsWidth}
          keyHeight={layout.keyHeight}
          isHidden={hasRoundCard}
        />
      </DoubleTapGuard>
      {hasRoundCard && (
        <RoundCard
          gameId={gameId}
          G={G}
          layout={layout}
          onNextWord={startNextWord}
        />
      )}
    </Deferred>
  );

  return (
    <PlayfieldLayout layout={layout} header={header} controls={controls}>
      {children}
    </PlayfieldLayout>
  );
};

const styles = StyleSheet.create({
  header: { alignItems: "center", flexDirection: "row", gap: 8 },
  status: { flex: 1, gap: 1 },
  hidden: { display: "none" },
});

export default WordRunLayout;
