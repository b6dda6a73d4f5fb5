import { useRef } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import DirectionPad from "./DirectionPad";
import Fruit from "./Fruit";
import * as rules from "./game";
import Lawn from "./Lawn";
import SnakeBody from "./SnakeBody";
import SnakeHead from "./SnakeHead";
import FloatingLabels from "../../components/FloatingLabels";
import { getPlayfieldLayout } from "../../engine/layout";
import ParticleLayer from "../../engine/ParticleLayer";
import PlayfieldLayout from "../../engine/PlayfieldLayout";
import { useGameLoop } from "../../engine/useGameLoop";
import { useSwipeGesture } from "../../engine/useSwipeGesture";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useShake } from "../../hooks/useShake";
import { formatMessage } from "../../i18n";

const { GRID } = rules;

const Playfield = (props) => {
  const { isCompact } = useScreenSize();
  const { shakeStyle, startShake } = useShake();
  const labelsRef = useRef(null);
  const layout = getPlayfieldLayout(props.size, {
    aspectRatio: GRID.columnCount / GRID.rowCount,
    controlsHeight: isCompact ? 100 : 156,
  });
  const cellSize = layout.boardWidth / GRID.columnCount;

  const handleEvent = (event) => {
    if (event.type === "points") {
      labelsRef.current?.showLabel({
        x: event.x * cellSize,
        y: (event.y - 0.5) * cellSize,
        text: formatMessage("common.pointsGained", { points: event.points }),
      });
    } else if (event.type === "end" && event.outcome.result === "lose") {
      startShake();
    }
  };

  const { state, sendCommand } = useGameLoop(rules, props, handleEvent);
  const swipeGesture = useSwipeGesture(sendCommand, { isContinuous: true });

  return (
    <PlayfieldLayout
      layout={layout}
      gesture={swipeGesture}
      controls={
        <DirectionPad height={layout.controlsHeight} onSelect={sendCommand} />
      }
    >
      <Animated.View
        accessible
        role="img"
        aria-label={formatMessage("games.snake.boardLabel")}
        style={[styles.board, shakeStyle]}
      >
        <Lawn />
        <Fruit state={state} cellField="fruitCell" cellSize={cellSize} />
        <Fruit state={state} cellField="bonusCell" cellSize={cellSize} />
        <SnakeBody state={state} cellSize={cellSize} />
        <SnakeHead state={state} cellSize={cellSize} />
        <ParticleLayer state={state} scale={cellSize} />
      </Animated.View>
      <FloatingLabels ref={labelsRef} />
    </PlayfieldLayout>
  );
};

const styles = StyleSheet.create({ board: { flex: 1 } });

export default Playfield;
