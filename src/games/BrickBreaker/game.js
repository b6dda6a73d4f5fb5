"worklet";

import { resetTail } from "../../engine/BallTrail/tail";
import {
  addScore,
  createBaseState,
  emitEvent,
  emitFeedback,
  endGame,
} from "../../engine/events";
import {
  advancePaddle,
  BALL_RADIUS,
  createBall,
  createPaddle,
  PADDLE_RADIUS,
  setBallVelocity,
} from "../../engine/paddle";
import { advanceParticles, createParticlePool } from "../../engine/particles";
import { convertMsToSteps } from "../../engine/timestep";

import { advanceBalls, getBallSpeed } from "./balls";
import { countBricks, COURT, createBricks } from "./bricks";
import { advanceAssist } from "./damage";
import {
  advancePowerUps,
  createPowerUpFields,
  PADDLE_HALF_WIDTH,
  resizePaddle,
} from "./powerUps";
import { STAGES } from "./stages";

/** The `x` that the finger asks for, or null before its first touch. */
export const INITIAL_CONTROLS = { targetX: null };
export const INITIAL_LIFE_COUNT = 3;
export const STAGE_POINTS = 200;

const LIFE_POINTS = 1000;
const PADDLE_Y = COURT.height - 9;
const DOCKED_BALL_Y = PADDLE_Y - PADDLE_RADIUS - BALL_RADIUS;
const MAX_AIM_ANGLE = 0.8;
const AIM_PERIOD_STEPS = convertMsToSteps(3600);
// A finger lifted just after a lost ball, or the tap that starts the game, is not a launch.
const MIN_AIM_STEPS = convertMsToSteps(400);
const LOST_STEPS = convertMsToSteps(800);
const CLEARED_STEPS = convertMsToSteps(1500);

const createTurnFields = (paddleX) => ({
  ...createPowerUpFields(),
  phase: "aim",
  phaseSteps: 0,
  balls: [createBall(paddleX, DOCKED_BALL_Y)],
  projectile: null,
  returnCount: 0,
  stepsSinceDamage: 0,
});

export const createStageFields = (stageIndex) => {
  const bricks = createBricks(stageIndex);
  return { stageIndex, bricks, brickCount: countBricks(bricks) };
};

/** `phase` is "aim", "play", "lost" (a life) or "cleared" (a stage). */
export const createInitialState = (options) => ({
  ...createBaseState(options),
  ...createStageFields(0),
  ...createTurnFields(COURT.width / 2),
  paddle: createPaddle(COURT.width / 2, PADDLE_Y, PADDLE_HALF_WIDTH, -1),
  lifeCount: INITIAL_LIFE_COUNT,
  comboCount: 0,
  hasStatusChanged: false,
  particlePool: createParticlePool(),
});

/**
 * Returns the part of `state` that React draws. It is reported when a ball or
 * power-up appears, so that its view mounts; a view hides itself afterwards.
 */
export const getStatus = (state) => ({
  phase: state.phase,
  stageIndex: state.stageIndex,
  bricks: state.bricks.slice(),
  brickCount: state.brickCount,
  lifeCount: state.lifeCount,
  comboCount: state.comboCount,
  ballCount: state.balls.length,
  hasProjectile: state.projectile !== null,
  fallingKinds: state.powerUps.map((powerUp) => powerUp.kind),
  activeKinds: Object.keys(state.effectSteps).filter(
    (kind) => state.effectSteps[kind] > 0
  ),
});

/** Returns the launch angle in radians from vertical, which oscillates during "aim". */
export const getAimAngle = (state) =>
  MAX_AIM_ANGLE * Math.sin((2 * Math.PI * state.phaseSteps) / AIM_PERIOD_STEPS);

const setPhase = (state, phase) => {
  state.phase = phase;
  state.phaseSteps = 0;
  state.hasStatusChanged = true;
};

const advanceAim = (state, input) => {
  const ball = state.balls[0];
  ball.x = state.paddle.x;
  resetTail(ball);
  if (input.commands.includes("launch") && state.phaseSteps >= MIN_AIM_STEPS) {
    setBallVelocity(ball, getBallSpeed(state), getAimAngle(state), -1);
    state.paddle.recoil = 1;
    emitFeedback(state, "launch");
    setPhase(state, "play");
  }
};

const endTurn = (state, phase) => {
  Object.assign(state, createPowerUpFields(), { balls: [], projectile: null });
  setPhase(state, phase);
};

const finishGame = (state, result) => {
  endGame(state, {
    result,
    summary: {
      key: `games.brickbreaker.summaries.${result}`,
      values: { number: state.stageIndex + 1, total: STAGES.length },
    },
  });
};

const clearStage = (state) => {
  endTurn(state, "cleared");
  addScore(state, STAGE_POINTS);
  if (state.stageIndex === STAGES.length - 1) {
    addScore(state, LIFE_POINTS * state.lifeCount);
    finishGame(state, "win");
  } else {
    emitFeedback(state, "clear");
  }
};

const loseLife = (state) => {
  endTurn(state, "lost");
  state.lifeCount -= 1;
  state.comboCount = 0;
  emitFeedback(state, "miss");
  emitEvent(state, { type: "lifeLost" });
  if (state.lifeCount === 0) {
    finishGame(state, "lose");
  }
};

const advancePlay = (state) => {
  advanceAssist(state);
  advancePowerUps(state);
  advanceBalls(state);
  if (state.brickCount === 0) {
    clearStage(state);
  } else if (state.balls.length === 0) {
    loseLife(state);
  }
};

const startTurn = (state) => {
  Object.assign(state, createTurnFields(state.paddle.x));
  state.hasStatusChanged = true;
  emitFeedback(state, "turn");
};

/** `input.commands` may hold "launch". */
export const advanceState = (state, input) => {
  resizePaddle(state);
  advancePaddle(state.paddle, input.targetX, COURT);
  advanceParticles(state.particlePool);
  if (state.isOver) {
    return;
  }
  state.phaseSteps += 1;
  if (state.phase === "aim") {
    advanceAim(state, input);
  } else if (state.phase === "play") {
    advancePlay(state);
  } else if (state.phase === "lost" && state.phaseSteps >= LOST_STEPS) {
    startTurn(state);
  } else if (state.phase === "cleared" && state.phaseSteps >= CLEARED_STEPS) {
    Object.assign(state, createStageFields(state.stageIndex + 1));
    startTurn(state);
  }
  if (state.hasStatusChanged) {
    state.hasStatusChanged = false;
    emitEvent(state, { type: "status", status: getStatus(state) });
  }
};
