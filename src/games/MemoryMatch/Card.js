import { memo, useEffect, useMemo } from "react";
import { Pressable, StyleSheet } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import Deferred from "../../components/Deferred";
import { formatMessage } from "../../i18n";

import CardBacks, { RADIUS_RATIO } from "./CardBacks";
import { CardFront, OwnerBadge } from "./CardFaces";

const FLIP_TIMING = { duration: 260, easing: Easing.out(Easing.quad) };
const MATCH_SCALE = 1.14;
const MATCH_SPRING = { damping: 9, stiffness: 260, mass: 0.6 };

const FlippingCard = ({
  pictureId,
  isFaceUp,
  isMatched,
  width,
  height,
  children,
}) => {
  const boxes = useMemo(
    () => [{ left: 0, top: 0, width, height, padding: 0 }],
    [width, height]
  );
  const flipProgress = useSharedValue(0);
  const scale = useSharedValue(1);
  useEffect(() => {
    flipProgress.set(withTiming(isFaceUp ? 1 : 0, FLIP_TIMING));
  }, [flipProgress, isFaceUp]);
  useEffect(() => {
    if (isMatched) {
      const pulse = withSequence(
        withTiming(MATCH_SCALE, { duration: 110 }),
        withSpring(1, MATCH_SPRING)
      );
      scale.set(withDelay(FLIP_TIMING.duration / 2, pulse));
    }
  }, [scale, isMatched]);

  const flipStyle = useAnimatedStyle(() => {
    const angle = Math.PI * flipProgress.get();
    return {
      transform: [
        { scale: scale.get() + 0.1 * Math.sin(angle) },
        { scaleX: Math.abs(Math.cos(angle)) },
      ],
    };
  });
  const frontStyle = useAnimatedStyle(() => ({
    opacity: flipProgress.get() > 0.5 ? 1 : 0,
  }));

  return (
    <Animated.View style={[styles.content, flipStyle]}>
      <CardBacks boxes={boxes} width={width} height={height} />
      <Animated.View style={[StyleSheet.absoluteFill, frontStyle]}>
        <Deferred isMountDeferred>
          <CardFront pictureId={pictureId} width={width} />
          {children}
        </Deferred>
      </Animated.View>
    </Animated.View>
  );
};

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
  content: { flex: 1 },
  badge: { position: "absolute", right: -3, top: -3 },
});

export default memo(Card);
