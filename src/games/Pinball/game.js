"worklet";

import { advanceTail, resetTail } from "../../engine/BallTrail/tail";
import {
  createBaseState,
  emitEvent,
  emitFeedback,
  endGame,
} from "../../engine/events";
import { advanceParticles, createParticlePool } from "../../engine/particles";
import { getRandomInRange } from "../../engine/random";
import { convertMsToSteps } from "../../engine/timestep";

import { createFlipper } from "./flippers";
import { advancePhysics } from "./physics";
import {
  BALL_SAVE_STEPS,
  scoreImpact,
  shiftLitLanes,
  showNotice,
  updateSensors,
} from "./scoring";
import { updateStatus } from "./status";
import {
  BALL_RADIUS,
  PLUNGER,
  TABLE_HEIGHT,
  TARGETS,
  TOP_LANES,
} from "./table";

export const BALLS_PER_GAME = 3;
/** `dragPull` is how far a finger has dragged the plunger, from 0 to 1. */
export const INITIAL_CONTROLS = {
  isLeftPressed: false,
  isRightPressed: false,
  dragPull: 0,
};

const TAP_STEPS = convertMsToSteps(75);
const FULL_PULL_STEPS = convertMsToSteps(900);
const MIN_LAUNCH_SPEED = 375;
const MAX_LAUNCH_SPEED = 590;
const LAUNCH_NOISE = 12;
const MIN_AUTOMATIC_PULL = 0.6;
const SERVE_DELAY_STEPS = convertMsToSteps(700);

/** Returns a ball that rests on the plunger. */
export const createBall = () =>
  resetTail({
    x: PLUNGER.x,
    y: PLUNGER.y,
    velocityX: 0,
    velocityY: 0,
    radius: BALL_RADIUS,
    sensorIndex: -1,
    captureStepsLeft: 0,
  });

export const createInitialState = (options) => ({
  ...createBaseState(options),
  stepCount: 0,
  balls: [createBall()],
  ballNumber: 1,
  // Saved and multiball balls, which launch automatically.
  queuedBallCount: 0,
  serveStepsLeft: SERVE_DELAY_STEPS,
  // False until the current ball first leaves the plunger lane.
  hasEnteredTable: false,
  ballSaveStepsLeft: 0,
  flippers: [createFlipper(), createFlipper()],
  isPulling: false,
  plungerPull: 0,
  litLanes: TOP_LANES.map(() => false),
  droppedTargets: TARGETS.map(() => false),
  multiplier: 1,
  multiballCount: 0,
  // The step of the latest hit on each part, keyed by its kind and index.
  hitSteps: {},
  noticeName: null,
  noticeStepsLeft: 0,
  status: { messageName: "launch", ballNumber: 1, multiplier: 1 },
  particlePool: createParticlePool(),
});

const isAtPlunger = (ball) =>
  ball.x > PLUNGER.laneLeft && ball.y > PLUNGER.y - BALL_RADIUS;

/** Returns whether a ball is waiting for the player to launch it. */
export const isBallOnPlunger = ({ balls, hasEnteredTable }) =>
  !hasEnteredTable && balls.some(isAtPlunger);

const launchBall = (state, ball, pull) => {
  ball.velocityY =
    getRandomInRange(state, 0, LAUNCH_NOISE) -
    (MIN_LAUNCH_SPEED + (MAX_LAUNCH_SPEED - MIN_LAUNCH_SPEED) * pull);
  state.isPulling = false;
  state.plungerPull = 0;
  emitFeedback(state, "launch");
};

const updatePlunger = (state, input) => {
  if (!isBallOnPlunger(state)) {
    return;
  }
  // Only a new touch starts a pull: a flipper may still be held from the last ball.
  state.isPulling ||= input.commands.length > 0;
  if (input.commands.includes("launch")) {
    launchBall(state, state.balls[0], 1);
  } else if (state.isPulling) {
    state.plungerPull = Math.min(
      1,
      Math.max(state.plungerPull + 1 / FULL_PULL_STEPS, input.dragPull)
    );
    if (!input.isLeftPressed && !input.isRightPressed) {
      launchBall(state, state.balls[0], state.plungerPull);
    }
  }
};

const updateFlipper = (state, index, isHeld, isTapped) => {
  const flipper = state.flippers[index];
  flipper.tapStepsLeft = isTapped
    ? TAP_STEPS
    : Math.max(0, flipper.tapStepsLeft - 1);
  const isPressed = !state.isOver && (isHeld || flipper.tapStepsLeft > 0);
  if (isPressed && !flipper.isPressed) {
    emitFeedback(state, "flipper");
    shiftLitLanes(state, index);
  }
  flipper.isPressed = isPressed;
};

const updateBall = (state, ball) => {
  advanceTail(ball);
  if (ball.captureStepsLeft > 0) {
    ball.captureStepsLeft -= 1;
    if (ball.captureStepsLeft === 0) {
      emitFeedback(state, "pop");
    }
    return;
  }
  updateSensors(state, ball);
  if (state.hasEnteredTable) {
    // This also frees a ball that another has knocked back down the lane.
    if (isAtPlunger(ball) && ball.velocityY >= 0) {
      launchBall(state, ball, getRandomInRange(state, MIN_AUTOMATIC_PULL, 1));
    }
  } else if (ball.x < PLUNGER.laneLeft) {
    state.hasEnteredTable = true;
    state.ballSaveStepsLeft = BALL_SAVE_STEPS;
    state.noticeStepsLeft = 0;
  } else if (ball.velocityY > 0 && !isAtPlunger(ball)) {
    showNotice(state, "weakLaunch");
  }
};

const loseBall = (state) => {
  emitEvent(state, { type: "ballLost" });
  if (state.ballNumber === BALLS_PER_GAME) {
    endGame(state, {
      result: "done",
      summary: {
        key: "games.pinball.summary",
        values: { count: state.multiballCount },
      },
    });
    return;
  }
  emitFeedback(state, "miss");
  state.ballNumber += 1;
  state.multiplier = 1;
  state.hasEnteredTable = false;
  state.noticeStepsLeft = 0;
};

const drainBall = (state, ballIndex) => {
  state.balls.splice(ballIndex, 1);
  const isLastBall = state.balls.length + state.queuedBallCount === 0;
  if (state.ballSaveStepsLeft > 0) {
    state.queuedBallCount += 1;
    if (isLastBall) {
      state.ballSaveStepsLeft = 0;
    }
    emitFeedback(state, "meow");
    showNotice(state, "ballSaved");
  } else if (isLastBall) {
    loseBall(state);
  }
};

const serveBall = (state) => {
  if (state.isOver || (state.balls.length > 0 && state.queuedBallCount === 0)) {
    return;
  }
  state.serveStepsLeft -= 1;
  if (state.serveStepsLeft > 0) {
    return;
  }
  state.balls.push(createBall());
  state.serveStepsLeft = SERVE_DELAY_STEPS;
  state.queuedBallCount = Math.max(0, state.queuedBallCount - 1);
};

/** Each of `input.commands` is a touch-down ("left" or "right") or "launch". */
export const advanceState = (state, input) => {
  state.stepCount += 1;
  state.noticeStepsLeft = Math.max(0, state.noticeStepsLeft - 1);
  state.ballSaveStepsLeft = Math.max(0, state.ballSaveStepsLeft - 1);
  advanceParticles(state.particlePool);
  updateFlipper(state, 0, input.isLeftPressed, input.commands.includes("left"));
  updateFlipper(
    state,
    1,
    input.isRightPressed,
    input.commands.includes("right")
  );
  updatePlunger(state, input);
  advancePhysics(state, scoreImpact);
  for (let index = state.balls.length - 1; index >= 0; index -= 1) {
    updateBall(state, state.balls[index]);
    if (state.balls[index].y > TABLE_HEIGHT + BALL_RADIUS) {
      drainBall(state, index);
    }
  }
  serveBall(state);
  updateStatus(state);
};

/** Drops the flippers, and releases the plunger without a launch. */
export const pauseState = (state) => {
  state.flippers = [createFlipper(), createFlipper()];
  state.isPulling = false;
  state.plungerPull = 0;
};
