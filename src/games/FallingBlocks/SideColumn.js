import { memo, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import CatFace from "../../components/CatFace";
import Drawing from "../../components/Drawing";
import {
  createShape,
  createStroke,
  formatEllipse,
  formatEllipsePair,
} from "../../components/Drawing/layers";
import Icon from "../../components/Icon";
import PopIn from "../../components/PopIn";
import PopOnChange from "../../components/PopOnChange";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { OUTLINE_WIDTH } from "../../constants/theme";
import { createScopedFormatter } from "../../i18n";

import { SKY_COLORS } from "./Scenery";
import { getSpeed, GOAL_LINE_COUNT } from "./scoring";
import { PiecePreview } from "./Tiles";

const RING_PATH = "M50 11a39 39 0 0 1 0 78a39 39 0 0 1 0-78";
const RING_LENGTH = 2 * Math.PI * 39;
const DIAL_LAYERS = [
  createShape(formatEllipse(50, 50, 48), COLORS.outline),
  createStroke(RING_PATH, 13, SKY_COLORS[2]),
  createShape(formatEllipse(50, 50, 31), COLORS.surface),
];
const POCKET_LAYERS = [
  createShape("M2 62h96v54q0 9-9 12l-39 10l-39-10q-9-3-9-12z", COLORS.cobalt),
  {
    ...createStroke("M9 76v39q0 5 5 7l36 9l36-9q5-2 5-7V76z", 2, COLORS.white),
    strokeDasharray: [4, 5],
  },
  createShape(formatEllipsePair(50, 63, 29, 10, 7.5), COLORS.orange),
];

const formatGameMessage = createScopedFormatter("games.fallingblocks");

const formatType = (type) => formatGameMessage(`pieces.${type}`);

const NextWindow = memo(function NextWindow({ nextTypes, width }) {
  return (
    <View
      accessible
      role="img"
      aria-label={formatGameMessage("nextLabel", {
        pieces: nextTypes.map(formatType).join(", "),
      })}
      style={styles.window}
    >
      <View style={styles.title}>
        <Text variant="heading" size={width * 0.2} color={COLORS.textPrimary}>
          {formatGameMessage("next")}
        </Text>
      </View>
      <View style={styles.queue}>
        <PopIn key={nextTypes.join("")} fromScale={0.7}>
          <PiecePreview type={nextTypes[0]} width={width * 0.88} />
        </PopIn>
        {nextTypes.slice(1).map((type, index) => (
          <PiecePreview key={index} type={type} width={width * 0.62} />
        ))}
      </View>
    </View>
  );
});

const GoalDial = memo(function GoalDial({ lineCount, level, width }) {
  const isComplete = lineCount >= GOAL_LINE_COUNT;
  const speed = getSpeed({ level, lineCount });
  const values = { lineCount, goal: GOAL_LINE_COUNT, speed };
  const arcLength = (RING_LENGTH * lineCount) / GOAL_LINE_COUNT;
  return (
    <View
      accessible
      role="img"
      aria-label={formatGameMessage(
        isComplete ? "goalDoneLabel" : "goalLabel",
        values
      )}
      style={{ gap: width * 0.06 }}
    >
      <Svg width={width} height={width} viewBox="0 0 100 100">
        <Drawing layers={DIAL_LAYERS} />
        <Path
          d={RING_PATH}
          fill="none"
          stroke={isComplete ? COLORS.yellow : COLORS.green}
          strokeWidth={13}
          strokeDasharray={[Math.max(1, arcLength), RING_LENGTH]}
        />
      </Svg>
      <PopOnChange
        value={lineCount}
        fromScale={1.4}
        style={[styles.overlay, { height: width, top: 0 }]}
      >
        <Text
          variant="display"
          size={width * (isComplete ? 0.28 : 0.19)}
          color={COLORS.textPrimary}
        >
          {isComplete ? lineCount : formatGameMessage("goalProgress", values)}
        </Text>
        <Text
          variant="heading"
          size={width * 0.14}
          color={COLORS.textSecondary}
        >
          {formatGameMessage("rows")}
        </Text>
      </PopOnChange>
      <View style={styles.speed}>
        <Icon name="lightning" size={width * 0.19} color={COLORS.yellow} />
        <Text variant="display" size={width * 0.16} color={COLORS.surface}>
          {formatGameMessage("speed", values)}
        </Text>
      </View>
    </View>
  );
});

const Pocket = memo(function Pocket({ heldType, expression, width }) {
  return (
    <View
      accessible
      role="img"
      aria-label={
        heldType
          ? formatGameMessage("heldLabel", { piece: formatType(heldType) })
          : formatGameMessage("emptyPocketLabel")
      }
    >
      <Svg width={width} height={width * 1.4} viewBox="0 0 100 140">
        <G transform="translate(50 39) scale(1.08)">
          <CatFace expression={expression} />
        </G>
        <Drawing layers={POCKET_LAYERS} />
      </Svg>
      {heldType && (
        <PopIn key={heldType} style={[styles.overlay, { top: width * 0.79 }]}>
          <PiecePreview type={heldType} width={width * 0.72} />
        </PopIn>
      )}
    </View>
  );
});

const getExpression = ({ isNearTop, hasCleared }, isOver) => {
  if (isOver) {
    return "sad";
  }
  if (hasCleared) {
    return "cheering";
  }
  return isNearTop ? "surprised" : "happy";
};

const SideColumn = ({ preview, lineCount, level, isOver, width }) =>
  // Only the mount is deferred: a deferred update would cost a second commit.
  useDeferredValue(true, false) && (
    <View style={{ width, gap: width * 0.1 }}>
      <NextWindow nextTypes={preview.nextTypes} width={width} />
      <GoalDial lineCount={lineCount} level={level} width={width} />
      <Pocket
        heldType={preview.heldType}
        expression={getExpression(preview, isOver)}
        width={width}
      />
    </View>
  );

const styles = StyleSheet.create({
  window: {
    backgroundColor: SKY_COLORS[1],
    borderColor: COLORS.outline,
    borderRadius: 13,
    borderWidth: OUTLINE_WIDTH,
    flex: 1,
    marginTop: -OUTLINE_WIDTH,
    overflow: "hidden",
  },
  title: {
    alignItems: "center",
    backgroundColor: COLORS.yellow,
    borderBottomWidth: OUTLINE_WIDTH,
    borderColor: COLORS.outline,
    paddingVertical: 2,
  },
  queue: { alignItems: "center", flex: 1, justifyContent: "space-evenly" },
  overlay: {
    alignItems: "center",
    justifyContent: "center",
    position: "absolute",
    width: "100%",
  },
  speed: {
    alignItems: "center",
    backgroundColor: COLORS.outline,
    borderRadius: 30,
    flexDirection: "row",
    gap: 1,
    justifyContent: "center",
    paddingVertical: 4,
  },
});

export default SideColumn;
