import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import DirectionPad from "../../components/DirectionPad";
import FloatingLabels from "../../components/FloatingLabels";
import { COLORS } from "../../constants/colors";
import { getPlayfieldLayout } from "../../engine/layout";
import ParticleLayer from "../../engine/ParticleLayer";
import PlayfieldLayout from "../../engine/PlayfieldLayout";
import { useGameLoop } from "../../engine/useGameLoop";
import { useSwipeGesture } from "../../engine/useSwipeGesture";
import { useShake } from "../../hooks/useShake";
import { useSizeClass } from "../../hooks/useSizeClass";
import { formatMessage } from "../../i18n";

import AppleCounter from "./AppleCounter";
import Fruit from "./Fruit";
import * as rules from "./game";
import Garden from "./Garden";
import { CELL_UNITS, VIEW_BOX } from "./gardenLayers";
import SnakeBody from "./SnakeBody";
import SnakeHead from "./SnakeHead";

const { GRID } = rules;
const PAD_HEIGHTS = { compact: 106, regular: 140, tablet: 170 };

const Playfield = (props) => {
  const { shakeStyle, startShake } = useShake();
  const labelsRef = useRef(null);
  const [latestFruitCount, setLatestFruitCount] = useState(null);
  const layout = getPlayfieldLayout(props.size, {
    aspectRatio: VIEW_BOX.width / VIEW_BOX.height,
    controlsHeight: PAD_HEIGHTS[useSizeClass()],
  });
  const scale = layout.boardWidth / VIEW_BOX.width;
  const cellSize = CELL_UNITS * scale;
  const gridFrame = {
    position: "absolute",
    left: -VIEW_BOX.x * scale,
    top: -VIEW_BOX.y * scale,
    width: GRID.columnCount * cellSize,
    height: GRID.rowCount * cellSize,
  };

  const handleEvent = (event) => {
    if (event.type === "points") {
      setLatestFruitCount(event.fruitCount);
      labelsRef.current?.showLabel({
        x: event.x * cellSize,
        y: (event.y - 0.5) * cellSize,
        text: formatMessage("common.pointsGained", { points: event.points }),
      });
    } else if (event.type === "end" && event.outcome.result === "lose") {
      startShake();
    }
  };

  const { state, initialState, sendCommand } = useGameLoop(
    rules,
    props,
    handleEvent
  );
  const swipeGesture = useSwipeGesture(sendCommand, { isContinuous: true });

  return (
    <PlayfieldLayout
      layout={layout}
      gesture={swipeGesture}
      controls={
        <DirectionPad
          height={layout.controlsHeight}
          color={COLORS.emerald}
          onSelect={sendCommand}
        />
      }
    >
      <Animated.View style={[styles.board, shakeStyle]}>
        <Garden />
        <AppleCounter
          count={latestFruitCount ?? initialState.fruitCount}
          cellSize={cellSize}
        />
        <View
          accessible
          role="img"
          aria-label={formatMessage("games.snake.boardLabel")}
          style={gridFrame}
        >
          <Fruit state={state} cellField="fruitCell" cellSize={cellSize} />
          <Fruit state={state} cellField="bonusCell" cellSize={cellSize} />
          <SnakeBody state={state} cellSize={cellSize} />
          <SnakeHead state={state} cellSize={cellSize} />
          <ParticleLayer state={state} scale={cellSize} />
          <FloatingLabels ref={labelsRef} />
        </View>
      </Animated.View>
    </PlayfieldLayout>
  );
};

const styles = StyleSheet.create({ board: { flex: 1 } });

export default Playfield;
