import { memo, useMemo } from "react";
import { StyleSheet } from "react-native";
import { css } from "react-native-reanimated";

import Deferred from "../../components/Deferred";
import MotionView from "../../components/MotionView";

import CardBacks from "./CardBacks";
import { CardFront } from "./CardFaces";

const FLIP_DURATION_MS = 260;
const PULSE_DURATION_MS = 420;

const createFrame = (scale, scaleX) => ({ transform: [{ scale }, { scaleX }] });
const FLAT = createFrame(1, 1);
const EDGE_ON = createFrame(1.1, 0);

const PULSE_KEYFRAMES = css.keyframes({
  from: FLAT,
  "30%": createFrame(1.14, 1),
  "70%": createFrame(0.97, 1),
  to: FLAT,
});

/** The front's opacity switches at `edgeRatio` of the flip, when the card is edge-on. */
const createFlip = (edgeRatio, frontOpacity) => ({
  cardKeyframes: css.keyframes({ from: FLAT, [edgeRatio]: EDGE_ON, to: FLAT }),
  frontStyle: {
    animationDuration: edgeRatio * FLIP_DURATION_MS,
    animationFillMode: "both",
    animationName: css.keyframes({
      from: { opacity: 1 - frontOpacity },
      to: { opacity: frontOpacity },
    }),
    animationTimingFunction: "step-end",
    opacity: 1 - frontOpacity,
  },
});

const FLIP_UP = createFlip(0.35, 1);
const FLIP_DOWN = createFlip(0.5, 0);

/** Turns over on mount and whenever `isFaceUp` changes, and pulses once it `isMatched`. */
const FlippingCard = ({
  isFaceUp,
  isMatched,
  width,
  height,
  pictureId,
  children,
}) => {
  const boxes = useMemo(
    () => [{ left: 0, top: 0, width, height, padding: 0 }],
    [width, height]
  );
  const { cardKeyframes, frontStyle } = isFaceUp ? FLIP_UP : FLIP_DOWN;
  const flipStyle = {
    animationDelay: [0, FLIP_DURATION_MS],
    animationDuration: [FLIP_DURATION_MS, PULSE_DURATION_MS],
    animationName: isMatched ? [cardKeyframes, PULSE_KEYFRAMES] : cardKeyframes,
    animationTimingFunction: "ease-out",
  };
  return (
    <MotionView style={[styles.card, flipStyle]}>
      <CardBacks boxes={boxes} width={width} height={height} />
      <MotionView style={[StyleSheet.absoluteFill, frontStyle]}>
        <Deferred isMountDeferred>
          <CardFront pictureId={pictureId} width={width} />
          {children}
        </Deferred>
      </MotionView>
    </MotionView>
  );
};

const styles = StyleSheet.create({ card: { flex: 1 } });

export default memo(FlippingCard);
