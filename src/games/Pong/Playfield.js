import { useCallback, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import FloatingLabels from "../../components/FloatingLabels";
import { COLORS } from "../../constants/colors";
import BallTrail from "../../engine/BallTrail";
import CatPaddle from "../../engine/CatPaddle";
import { getCourtLayout } from "../../engine/courtLayout";
import CourtView from "../../engine/CourtView";
import { BALL_RADIUS } from "../../engine/paddle";
import ParticleLayer from "../../engine/ParticleLayer";
import PlayfieldLayout from "../../engine/PlayfieldLayout";
import { useGameLoop } from "../../engine/useGameLoop";
import { usePaddleGesture } from "../../engine/usePaddleGesture";
import YarnBall from "../../engine/YarnBall";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useShake } from "../../hooks/useShake";
import { formatMessage } from "../../i18n";

import { COURT } from "./court";
import * as rules from "./game";
import HalfScore from "./HalfScore";
import { listPlayers } from "./players";
import Scoreboard from "./Scoreboard";
import Table from "./Table";

const ZONE_RANGE = { min: 17, max: 30 };
const SCOREBOARD_HEIGHT = 560;

const getBall = (state) => {
  "worklet";
  return state.ball;
};

const getPaddle = (state, paddleIndex) => {
  "worklet";
  return state.paddles[paddleIndex];
};

const Playfield = (props) => {
  const { options, size } = props;
  const isSolo = options.mode === "solo";
  const { shakeStyle, startShake } = useShake();
  const labelsRef = useRef(null);
  const [latestStatus, setLatestStatus] = useState(null);
  const layout = getCourtLayout(size, {
    court: COURT,
    zoneCount: 2,
    zoneRange: ZONE_RANGE,
    headerHeight: size.width > size.height ? SCOREBOARD_HEIGHT : 0,
  });
  const { scale, zoneHeight } = layout;

  const handleEvent = (event) => {
    if (event.type === "status") {
      setLatestStatus(event.status);
      if (event.status.scorerIndex !== -1) {
        startShake();
      }
    } else if (event.type === "points") {
      labelsRef.current?.showLabel({
        x: event.x * scale,
        y: event.y * scale - 20,
        text: formatMessage("common.pointsGained", { points: event.points }),
      });
    } else if (event.type === "rally") {
      labelsRef.current?.showLabel({
        x: (COURT.width / 2) * scale,
        y: (COURT.height / 2) * scale,
        text: formatMessage("games.pong.rally", { count: event.count }),
        color: COLORS.pink,
      });
    }
  };

  const { state, initialState, setControl } = useGameLoop(
    rules,
    props,
    handleEvent
  );
  const handleDrag = useCallback(
    (paddleIndex, x) => {
      "worklet";
      setControl(paddleIndex === 0 ? "bottomTargetX" : "topTargetX", x);
    },
    [setControl]
  );
  const gesture = usePaddleGesture({
    scale,
    dividerY: isSolo ? undefined : layout.boardHeight / 2,
    onDrag: handleDrag,
  });

  const players = listPlayers(
    options,
    latestStatus ?? rules.getStatus(initialState)
  );
  const scoreLabel = players
    .map((player) => formatMessage("games.pong.playerScore", player))
    .join(" ");
  useAnnouncement(latestStatus && scoreLabel);

  return (
    <PlayfieldLayout layout={layout} header={<Scoreboard players={players} />}>
      <CourtView
        gesture={gesture}
        label={formatMessage("games.pong.boardLabel", { scoreLabel })}
        shakeStyle={shakeStyle}
      >
        <Table scale={scale} zoneHeight={zoneHeight} isSolo={isSolo} />
        <View style={[styles.court, { marginVertical: zoneHeight }]}>
          {players.map(({ name, points }, index) => (
            <HalfScore
              key={name}
              name={name}
              points={points}
              scale={scale}
              isInverted={index === 1 && !isSolo}
            />
          ))}
          <FloatingLabels ref={labelsRef} />
          <BallTrail
            state={state}
            getBall={getBall}
            radius={BALL_RADIUS}
            scale={scale}
            color={COLORS.coral}
          />
          {players.map((player, index) => (
            <CatPaddle
              key={player.name}
              state={state}
              getPaddle={getPaddle}
              paddleIndex={index}
              scale={scale}
              color={player.color}
              furColor={player.furColor}
              expression={player.expression}
              hasCrown={player.hasCrown}
              isHeadInverted={index === 1 && isSolo}
            />
          ))}
          <YarnBall state={state} getBall={getBall} scale={scale} />
          <ParticleLayer state={state} scale={scale} />
        </View>
      </CourtView>
    </PlayfieldLayout>
  );
};

const styles = StyleSheet.create({
  court: { flex: 1, flexDirection: "column-reverse" },
});

export default Playfield;
