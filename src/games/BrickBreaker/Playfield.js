import { useCallback, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import FloatingLabels from "../../components/FloatingLabels";
import PopIn from "../../components/PopIn";
import { COLORS } from "../../constants/colors";
import CatPaddle from "../../engine/CatPaddle";
import { getCourtLayout } from "../../engine/courtLayout";
import CourtView from "../../engine/CourtView";
import ParticleLayer from "../../engine/ParticleLayer";
import PlayfieldLayout from "../../engine/PlayfieldLayout";
import { useGameLoop } from "../../engine/useGameLoop";
import { usePaddleGesture } from "../../engine/usePaddleGesture";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useShake } from "../../hooks/useShake";
import { formatMessage } from "../../i18n";

import AimGuide from "./AimGuide";
import Backdrop from "./Backdrop";
import BallLayer from "./BallLayer";
import BrickLayer from "./BrickLayer";
import { COURT } from "./bricks";
import ClearedBanner from "./ClearedBanner";
import * as rules from "./game";
import { POWER_UP_COLORS } from "./PowerUpIcon";
import PowerUpLayer from "./PowerUpLayer";
import StatusHeader from "./StatusHeader";

const ZONE_RANGE = { min: 22, max: 40 };
const LABEL_MARGIN = 60;
const HEADER_FONT_SIZES = { compact: 13, phone: 16, tablet: 23, card: 32 };
const PHASE_EXPRESSIONS = {
  aim: "curious",
  play: "happy",
  lost: "sad",
  cleared: "cheering",
};

const getPaddle = (state) => {
  "worklet";
  return state.paddle;
};

const getHeaderFontSize = ({ isLandscape, isTablet, isCompact }) => {
  if (isTablet) {
    return isLandscape ? HEADER_FONT_SIZES.card : HEADER_FONT_SIZES.tablet;
  }
  return isCompact ? HEADER_FONT_SIZES.compact : HEADER_FONT_SIZES.phone;
};

const Playfield = (props) => {
  const headerFontSize = getHeaderFontSize(useScreenSize());
  const { shakeStyle, startShake } = useShake();
  const labelsRef = useRef(null);
  const [latestStatus, setLatestStatus] = useState(null);
  const layout = getCourtLayout(props.size, {
    court: COURT,
    zoneCount: 1,
    zoneRange: ZONE_RANGE,
    headerHeight: headerFontSize * 2.4,
  });
  const { scale, zoneHeight, boardWidth } = layout;

  const showPaddleLabel = ({ x, y }, key, color) =>
    labelsRef.current?.showLabel({
      x: Math.min(boardWidth - LABEL_MARGIN, Math.max(LABEL_MARGIN, x * scale)),
      y: y * scale - 24,
      text: formatMessage(`games.brickbreaker.${key}`),
      color,
    });

  const handleEvent = (event) => {
    if (event.type === "status") {
      setLatestStatus(event.status);
    } else if (event.type === "points") {
      labelsRef.current?.showLabel({
        x: event.x * scale,
        y: event.y * scale,
        text: formatMessage("common.pointsGained", { points: event.points }),
      });
    } else if (event.type === "powerUp") {
      const { kind } = event;
      showPaddleLabel(event, `powerUps.${kind}`, POWER_UP_COLORS[kind]);
    } else if (event.type === "assist") {
      showPaddleLabel(event, "assist");
    } else if (event.type === "lifeLost") {
      startShake();
    }
  };

  const { state, initialState, sendCommand, setControl } = useGameLoop(
    rules,
    props,
    handleEvent
  );
  const handleDrag = useCallback(
    (paddleIndex, x) => {
      "worklet";
      setControl("targetX", x);
    },
    [setControl]
  );
  const launchBall = useCallback(() => {
    "worklet";
    sendCommand("launch");
  }, [sendCommand]);
  const gesture = usePaddleGesture({
    scale,
    onDrag: handleDrag,
    onRelease: launchBall,
  });

  const status = latestStatus ?? rules.getStatus(initialState);
  const { phase, stageIndex, bricks, brickCount, lifeCount, comboCount } =
    status;

  return (
    <PlayfieldLayout
      layout={layout}
      header={
        <StatusHeader
          stageIndex={stageIndex}
          comboCount={comboCount}
          lifeCount={lifeCount}
          fontSize={headerFontSize}
          isCard={layout.hasSidePanel}
        />
      }
    >
      <CourtView
        gesture={gesture}
        label={formatMessage("games.brickbreaker.boardLabel", {
          count: brickCount,
        })}
        shakeStyle={shakeStyle}
        onActivate={launchBall}
      >
        <Backdrop
          stageIndex={stageIndex}
          scale={scale}
          zoneHeight={zoneHeight}
          isAiming={phase === "aim"}
        />
        <View style={{ height: COURT.height * scale }}>
          <PopIn
            key={stageIndex}
            fromScale={0.7}
            style={StyleSheet.absoluteFill}
          >
            <BrickLayer stageIndex={stageIndex} bricks={bricks} />
          </PopIn>
          <ParticleLayer state={state} scale={scale} />
          <FloatingLabels ref={labelsRef} />
          <PowerUpLayer
            fallingKinds={status.fallingKinds}
            activeKinds={status.activeKinds}
            state={state}
            scale={scale}
          />
          <AimGuide state={state} scale={scale} />
          <CatPaddle
            state={state}
            getPaddle={getPaddle}
            scale={scale}
            color={COLORS.yellow}
            expression={PHASE_EXPRESSIONS[phase]}
          />
          <BallLayer
            ballCount={status.ballCount}
            hasProjectile={status.hasProjectile}
            state={state}
            scale={scale}
          />
          {phase === "cleared" && <ClearedBanner scale={scale} />}
        </View>
      </CourtView>
    </PlayfieldLayout>
  );
};

export default Playfield;
