import { memo } from "react";
import { Pressable, StyleSheet } from "react-native";

import { formatMessage } from "../../i18n";

import { RADIUS_RATIO } from "./CardBacks";
import { OwnerBadge } from "./CardFaces";
import FlippingCard from "./FlippingCard";

const getLabelKey = (isFaceUp, isMatched, isSolo) => {
  if (isMatched) {
    return isSolo ? "matched" : "owned";
  }
  return isFaceUp ? "faceUp" : "faceDown";
};

/** `slot` comes from slots.js. Until `hasFlipped`, the board draws the card's back. */
const Card = ({
  cardIndex,
  slot,
  pictureId,
  ownerIndex,
  isSelected,
  isSolo,
  hasFlipped,
  onFlip,
}) => {
  const isMatched = ownerIndex !== null;
  const isFaceUp = isMatched || isSelected;
  const { row, column, box } = slot;
  const width = box.width - 2 * box.padding;
  const label = formatMessage(
    `games.memorymatch.cards.${getLabelKey(isFaceUp, isMatched, isSolo)}`,
    {
      position: formatMessage("common.cellPosition", { row, column }),
      name:
        isFaceUp && formatMessage(`games.memorymatch.pictures.${pictureId}`),
      number: ownerIndex + 1,
    }
  );
  return (
    <Pressable
      role="button"
      aria-label={label}
      android_disableSound
      disabled={isMatched}
      onPress={() => onFlip(cardIndex)}
      style={({ pressed }) => [
        styles.card,
        box,
        pressed && [styles.pressed, { borderRadius: box.width * RADIUS_RATIO }],
      ]}
    >
      {hasFlipped && (
        <FlippingCard
          pictureId={pictureId}
          isFaceUp={isFaceUp}
          isMatched={isMatched}
          width={width}
          height={box.height - 2 * box.padding}
        >
          {isMatched && (
            <OwnerBadge
              playerIndex={isSolo ? null : ownerIndex}
              size={Math.max(19, width * 0.25)}
              style={styles.badge}
            />
          )}
        </FlippingCard>
      )}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  card: { position: "absolute" },
  pressed: { backgroundColor: "#FFFFFF66" },
  badge: { position: "absolute", right: -3, top: -3 },
});

export default memo(Card);
