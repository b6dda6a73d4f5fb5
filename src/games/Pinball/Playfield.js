import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp } from "react-native-reanimated";

import FloatingLabels from "../../components/FloatingLabels";
import Panel from "../../components/Panel";
import { COLORS } from "../../constants/colors";
import { OUTLINE_WIDTH, RADII } from "../../constants/theme";
import { getPlayfieldLayout } from "../../engine/layout";
import ParticleLayer from "../../engine/ParticleLayer";
import PlayfieldLayout from "../../engine/PlayfieldLayout";
import { useGameLoop } from "../../engine/useGameLoop";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useShake } from "../../hooks/useShake";
import { formatInteger, formatMessage } from "../../i18n";

import Backdrop from "./Backdrop";
import Balls from "./Balls";
import Display from "./Display";
import * as rules from "./game";
import MovingParts from "./MovingParts";
import SidePanels from "./SidePanels";
import { TABLE_HEIGHT, TABLE_WIDTH } from "./table";
import { useFlipperGesture } from "./useFlipperGesture";

const SIDE_GAP = 20;
const MIN_SIDE_PANEL_ASPECT_RATIO = 1.35;
const LABEL_OFFSET = 14;
// Keeps a label inside the table, in game units.
const LABEL_MARGIN = 30;
const ACTION_NAMES = ["launch", "left", "right"];

const getDisplayHeight = ({ isTablet, isCompact }) => {
  if (isTablet) {
    return 62;
  }
  return isCompact ? 36 : 44;
};

const Playfield = (props) => {
  const screenSize = useScreenSize();
  const { shakeStyle, startShake } = useShake();
  const labelsRef = useRef(null);
  const [latestStatus, setLatestStatus] = useState(null);
  const { width, height } = props.size;
  const hasSidePanels = width / height > MIN_SIDE_PANEL_ASPECT_RATIO;
  // A portrait area keeps the table centred, with each flipper on its own half.
  const layout = getPlayfieldLayout(
    { width: Math.min(width, height), height },
    {
      aspectRatio: TABLE_WIDTH / TABLE_HEIGHT,
      headerHeight: hasSidePanels ? 0 : getDisplayHeight(screenSize),
    }
  );
  const scale = layout.boardWidth / TABLE_WIDTH;

  const handleEvent = (event) => {
    if (event.type === "points") {
      labelsRef.current?.showLabel({
        x: clamp(event.x, LABEL_MARGIN, TABLE_WIDTH - LABEL_MARGIN) * scale,
        y: (event.y - LABEL_OFFSET) * scale,
        text: formatMessage("common.pointsGained", {
          points: formatInteger(event.points),
        }),
      });
    } else if (event.type === "status") {
      setLatestStatus(event.status);
    } else if (event.type === "ballLost") {
      startShake();
    }
  };

  const { state, initialState, sendCommand, setControl } = useGameLoop(
    rules,
    props,
    handleEvent
  );
  const gesture = useFlipperGesture(width, sendCommand, setControl);
  const status = latestStatus ?? initialState.status;

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.filling}>
        <PlayfieldLayout
          layout={layout}
          header={
            <View
              style={[
                styles.header,
                { width: layout.boardWidth + 2 * OUTLINE_WIDTH },
              ]}
            >
              <Display status={status} height={layout.headerHeight} />
            </View>
          }
        >
          <Animated.View
            accessible
            role="img"
            aria-label={formatMessage("games.pinball.tableLabel")}
            accessibilityActions={ACTION_NAMES.map((name) => ({
              name,
              label: formatMessage(`games.pinball.actions.${name}`),
            }))}
            onAccessibilityAction={(event) =>
              sendCommand(event.nativeEvent.actionName)
            }
            style={[styles.filling, shakeStyle]}
          >
            <Panel color={COLORS.outline} style={styles.frame} />
            <View style={styles.table}>
              <Backdrop />
              <MovingParts state={state} scale={scale} />
              <ParticleLayer state={state} scale={scale} />
              <FloatingLabels ref={labelsRef} />
              <Balls state={state} scale={scale} />
            </View>
          </Animated.View>
        </PlayfieldLayout>
        {hasSidePanels && (
          <SidePanels
            state={state}
            status={status}
            width={(width - layout.boardWidth) / 2 - SIDE_GAP}
          />
        )}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  filling: { flex: 1 },
  header: { alignSelf: "center" },
  frame: { inset: -OUTLINE_WIDTH, position: "absolute" },
  table: {
    borderRadius: RADII.panel - OUTLINE_WIDTH,
    flex: 1,
    overflow: "hidden",
    pointerEvents: "none",
  },
});

export default Playfield;
