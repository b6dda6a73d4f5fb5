import { startTransition, useDeferredValue, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import Button from "../../components/Button";
import DoubleTapGuard from "../../components/DoubleTapGuard";
import FloatingLabels from "../../components/FloatingLabels";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import PlayfieldLayout from "../../engine/PlayfieldLayout";
import { useTurnBasedGame } from "../../engine/useTurnBasedGame";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useFeedback } from "../../hooks/useFeedback";
import { useShake } from "../../hooks/useShake";
import { useStableCallback } from "../../hooks/useStableCallback";
import { formatMessage } from "../../i18n";

import Choices from "./Choices";
import { applyKey } from "./entry";
import {
  countCorrect,
  createGame,
  isMathsLevel,
  parseIntegerAnswer,
  PASS_COUNT,
  QUESTION_COUNT,
} from "./game";
import Host, { HOST_HEIGHT } from "./Host";
import Keypad from "./Keypad";
import { getQuizLayout } from "./layout";
import {
  formatAnnouncement,
  formatGameMessage,
  getHostReaction,
} from "./messages";
import ProgressTrack from "./ProgressTrack";
import QuestionCard from "./QuestionCard";

const ACTION_HEIGHT = 46;
const MAX_ACTION_HEIGHT = 76;
const MIN_LARGE_BUTTON_SCALE = 1.4;

const Playfield = (props) => {
  const { G, moves, getState } = useTurnBasedGame(createGame, props);
  const playFeedback = useFeedback();
  const { shakeStyle, startShake } = useShake();
  const labelsRef = useRef(null);
  const [typedText, setTypedText] = useState("");
  const hasKeypad = isMathsLevel(props.options.level);
  const layout = getQuizLayout(props.size, hasKeypad);
  const { scale, controlsScale } = layout;
  const isAnswered = G.response !== null;
  // The host, the track and the Next button follow the answer itself by a frame.
  const deferredG = useDeferredValue(G);
  const canAdvance = deferredG.response !== null;
  useAnnouncement(formatAnnouncement(G));

  const submitResponse = (dispatchMove, response) => {
    const next = getState().G.response === null && dispatchMove(response);
    if (!next) {
      return;
    }
    if (!next.G.results.at(-1)) {
      playFeedback("incorrect");
      startShake();
      return;
    }
    const hasJustPassed = countCorrect(next.G.results) === PASS_COUNT;
    if (hasJustPassed) {
      props.onLevelComplete();
    }
    playFeedback(hasJustPassed ? "bonus" : "correct");
    startTransition(() =>
      labelsRef.current.showLabel({
        x: layout.boardWidth / 2,
        y: layout.boardHeight,
        text: formatMessage("common.pointsGained", {
          points: next.G.score - G.score,
        }),
      })
    );
  };

  const selectChoice = useStableCallback((choice) =>
    submitResponse(moves.selectChoice, choice)
  );

  const submitTypedText = useStableCallback(() => {
    if (parseIntegerAnswer(typedText) === null) {
      playFeedback("invalid");
      startShake();
    } else {
      submitResponse(moves.submitText, typedText);
    }
  });

  const advanceQuestion = useStableCallback(() => {
    if (getState().G.response !== null && moves.advanceQuestion()) {
      playFeedback("flip");
      setTypedText("");
    }
  });

  const handleKeyPress = useStableCallback((key) => {
    playFeedback("key");
    setTypedText((text) => applyKey(text, key));
  });

  const nextLabelKey =
    G.results.length === QUESTION_COUNT ? "seeScore" : "next";
  const controls = (
    <View style={{ gap: 12 * controlsScale, height: layout.controlsHeight }}>
      {hasKeypad ? (
        <Keypad
          scale={controlsScale}
          isDisabled={canAdvance}
          onKeyPress={handleKeyPress}
        />
      ) : (
        <Choices
          question={G.question}
          response={G.response}
          scale={controlsScale}
          onSelect={selectChoice}
        />
      )}
      {/* On the keypad, Next replaces Check under the same finger. */}
      <DoubleTapGuard
        value={hasKeypad && isAnswered}
        style={[
          styles.action,

          {
            height: Math.min(ACTION_HEIGHT * controlsScale, MAX_ACTION_HEIGHT),
          },
        ]}
      >
        {canAdvance || hasKeypad ? (
          <Button
            label={formatGameMessage(canAdvance ? nextLabelKey : "check")}
            icon={canAdvance ? "right" : "check"}
            color={COLORS.yellow}
            size={controlsScale >= MIN_LARGE_BUTTON_SCALE ? "large" : "medium"}
            feedback={null}
            onPress={canAdvance ? advanceQuestion : submitTypedText}
            style={styles.button}
          />
        ) : (
          <Text size={15 * controlsScale} isSecondary isCentered>
            {formatGameMessage("prompt")}
          </Text>
        )}
      </DoubleTapGuard>
    </View>
  );

  return (
    <PlayfieldLayout
      layout={layout}
      header={
        <ProgressTrack
          results={deferredG.results}
          isAnswered={canAdvance}
          size={layout.headerHeight}
        />
      }
      controls={controls}
    >
      <Host
        {...getHostReaction(deferredG)}
        hasCrown={countCorrect(deferredG.results) >= PASS_COUNT}
        scale={scale}
      />
      <Animated.View style={[styles.card, shakeStyle]}>
        <QuestionCard
          question={G.question}
          response={G.response}
          typedText={typedText}
          height={layout.boardHeight - HOST_HEIGHT * scale}
          scale={scale}
        />
      </Animated.View>
      <FloatingLabels ref={labelsRef} />
    </PlayfieldLayout>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1 },
  action: { justifyContent: "center" },
  button: { flex: 1, minHeight: ACTION_HEIGHT },
});

export default Playfield;
