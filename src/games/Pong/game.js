"worklet";

import { COLORS, PLAYER_COLORS } from "../../constants/colors";
import { DIFFICULTY_MULTIPLIERS } from "../../constants/games";
import { moveBall } from "../../engine/collision";
import {
  addScore,
  createBaseState,
  emitEvent,
  emitFeedback,
  endGame,
} from "../../engine/events";
import {
  advancePaddle,
  bounceBall,
  createBall,
  createPaddle,
  createPaddleShape,
  createSideWalls,
  finishBallStep,
  resolvePaddleContact,
  setBallVelocity,
} from "../../engine/paddle";
import {
  advanceParticles,
  createParticlePool,
  emitParticles,
} from "../../engine/particles";
import { getRandomInRange } from "../../engine/random";
import { convertMsToSteps, STEP_SECONDS } from "../../engine/timestep";

import {
  advanceComputer,
  createComputer,
  OPPONENTS,
  startReaction,
} from "./computer";
import {
  COURT,
  PADDLE_HALF_WIDTH,
  PADDLE_INSET,
  WINNING_POINTS,
} from "./court";

/** The `x` that each finger asks for, or null before its first touch. */
export const INITIAL_CONTROLS = { bottomTargetX: null, topTargetX: null };
const MAX_BALL_SPEED = 230;

const SERVE_SPEEDS = { easy: 72, medium: 84, hard: 96 };
const SPEED_GAIN = 1.055;
const MAX_SERVE_ANGLE = 0.45;
const SERVE_DELAY_STEPS = convertMsToSteps(700);
const POINT_DELAY_STEPS = convertMsToSteps(800);
const RETURN_SCORE = 10;
const POINT_SCORE = 50;
const MATCH_SCORE = 300;
const RALLY_MILESTONE = 10;
const WALLS = createSideWalls(COURT);

const createCenteredBall = () => createBall(COURT.width / 2, COURT.height / 2);

/**
 * `phase` is "serve", "rally" or "point", during which `ball` is null.
 * `receiverIndex` is the paddle that gets the next serve.
 */
export const createInitialState = (options) => ({
  ...createBaseState(options),
  isSolo: options.mode === "solo",
  difficulty: options.mode === "solo" ? options.difficulty : "medium",
  phase: "serve",
  delaySteps: SERVE_DELAY_STEPS,
  receiverIndex: 0,
  ball: createCenteredBall(),
  paddles: [
    createPaddle(
      COURT.width / 2,
      COURT.height - PADDLE_INSET,
      PADDLE_HALF_WIDTH,
      -1
    ),
    createPaddle(COURT.width / 2, PADDLE_INSET, PADDLE_HALF_WIDTH, 1),
  ],
  playerScores: [0, 0],
  rallyLength: 0,
  computer: createComputer(),
  particlePool: createParticlePool(),
});

/** Returns the part of `state` that React draws. `scorerIndex` is -1 during play. */
export const getStatus = (state) => ({
  playerScores: state.playerScores.slice(),
  scorerIndex: state.phase === "point" ? 1 - state.receiverIndex : -1,
});

const emitStatus = (state) => {
  emitEvent(state, { type: "status", status: getStatus(state) });
};

const awardScore = (state, playerIndex, baseScore, position) => {
  if (state.isSolo && playerIndex === 0) {
    const points = baseScore * DIFFICULTY_MULTIPLIERS[state.difficulty];
    addScore(state, points);
    emitEvent(state, { type: "points", points, x: position.x, y: position.y });
  }
};

const serveBall = (state) => {
  // The first serve is straight, so that a new player returns it.
  const isFirstServe = state.playerScores[0] + state.playerScores[1] === 0;
  const maxAngle = isFirstServe ? 0 : MAX_SERVE_ANGLE;
  setBallVelocity(
    state.ball,
    SERVE_SPEEDS[state.difficulty],
    getRandomInRange(state, -maxAngle, maxAngle),
    -state.paddles[state.receiverIndex].facingY
  );
  state.phase = "rally";
  state.rallyLength = 0;
  startReaction(state.computer, OPPONENTS[state.difficulty], state);
  emitFeedback(state, "launch");
};

const finishMatch = (state, winnerIndex) => {
  const playerScores = state.playerScores.slice();
  if (!state.isSolo) {
    const winnerNumber = winnerIndex + 1;
    endGame(state, { result: "done", winnerNumber, playerScores });
    return;
  }
  const result = winnerIndex === 0 ? "win" : "lose";
  awardScore(state, winnerIndex, MATCH_SCORE, state.paddles[0]);
  endGame(state, {
    result,
    summary: {
      key: `games.pong.summaries.${result}`,
      values: { own: playerScores[0], other: playerScores[1] },
    },
  });
};

const scorePoint = (state, scorerIndex) => {
  const { x, y } = state.ball;
  const color = PLAYER_COLORS[scorerIndex];
  emitParticles(state.particlePool, { x, y, color, count: 14, speed: 130 });
  emitFeedback(state, state.isSolo && scorerIndex === 1 ? "miss" : "correct");
  awardScore(state, scorerIndex, POINT_SCORE, {
    x: COURT.width / 2,
    y: COURT.height / 4,
  });
  state.playerScores[scorerIndex] += 1;
  state.receiverIndex = 1 - scorerIndex;
  state.phase = "point";
  state.delaySteps = POINT_DELAY_STEPS;
  state.ball = null;
  emitStatus(state);
  if (state.playerScores[scorerIndex] === WINNING_POINTS) {
    finishMatch(state, scorerIndex);
  }
};

const recordReturn = (state, paddleIndex) => {
  const { x, y } = state.ball;
  const color = COLORS.white;
  state.rallyLength += 1;
  emitFeedback(state, "paddle");
  emitParticles(state.particlePool, { x, y, color, count: 4, speed: 60 });
  awardScore(state, paddleIndex, RETURN_SCORE, state.ball);
  startReaction(state.computer, OPPONENTS[state.difficulty], state);
  if (state.rallyLength % RALLY_MILESTONE === 0) {
    emitEvent(state, { type: "rally", count: state.rallyLength });
  }
};

const advanceRally = (state) => {
  const { ball } = state;
  // Only the paddle that the ball approaches is solid, so a return cannot repeat.
  const paddleIndex = ball.velocityY > 0 ? 0 : 1;
  const paddle = state.paddles[paddleIndex];
  const paddleShape = createPaddleShape(paddle);
  const shapes = WALLS.concat(paddleShape);
  const returnSpeed = Math.min(
    MAX_BALL_SPEED,
    Math.hypot(ball.velocityX, ball.velocityY) * SPEED_GAIN
  );
  moveBall(ball, shapes, STEP_SECONDS, (contact) => {
    if (contact.shape !== paddleShape) {
      bounceBall(ball, contact);
      emitFeedback(state, "bounce");
      return;
    }
    shapes.pop();
    if (resolvePaddleContact(ball, paddle, contact, returnSpeed)) {
      recordReturn(state, paddleIndex);
    }
  });
  finishBallStep(ball, COURT);
  if (ball.y < 0 || ball.y > COURT.height) {
    scorePoint(state, ball.y < 0 ? 0 : 1);
  }
};

const prepareServe = (state) => {
  state.phase = "serve";
  state.delaySteps = SERVE_DELAY_STEPS;
  state.ball = createCenteredBall();
  const { x, y } = state.ball;
  const color = COLORS.white;
  emitParticles(state.particlePool, { x, y, color, count: 6, speed: 55 });
  emitStatus(state);
};

export const advanceState = (state, input) => {
  const { paddles, computer, difficulty, ball } = state;
  const topTargetX = state.isSolo
    ? advanceComputer(computer, OPPONENTS[difficulty], paddles[1], ball)
    : input.topTargetX;
  advancePaddle(paddles[0], input.bottomTargetX, COURT);
  advancePaddle(paddles[1], topTargetX, COURT);
  advanceParticles(state.particlePool);
  if (state.isOver) {
    return;
  }
  if (state.phase === "rally") {
    advanceRally(state);
  } else if (state.delaySteps > 0) {
    state.delaySteps -= 1;
  } else if (state.phase === "serve") {
    serveBall(state);
  } else {
    prepareServe(state);
  }
};
