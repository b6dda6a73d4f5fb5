"worklet";

import { COLORS } from "../../constants/colors";
import { addScore, emitEvent, emitFeedback } from "../../engine/events";
import { emitParticles } from "../../engine/particles";
import { getRandomInRange } from "../../engine/random";
import { convertMsToSteps } from "../../engine/timestep";

import { BLACK_HOLE, SENSORS } from "./table";

export const POINTS = {
  slingshot: 10,
  lane: 50,
  bumper: 100,
  target: 250,
  spinner: 300,
  blackHole: 500,
  allLanes: 1000,
  allTargets: 1500,
  jackpot: 5000,
};
export const MAX_MULTIPLIER = 5;
export const MAX_BALLS_IN_PLAY = 3;
export const BALL_SAVE_STEPS = convertMsToSteps(10000);
export const CAPTURE_STEPS = convertMsToSteps(800);

const NOTICE_STEPS = convertMsToSteps(2200);
const MIN_LABEL_POINTS = POINTS.bumper;
const MIN_AUDIBLE_SPEED = 160;
// The black hole ejects a ball towards the left flipper.
const EJECT_VELOCITY = { minX: 32, maxX: 40, y: 110 };

/** Replaces the goal on the message line with `messageName` for a moment. */
export const showNotice = (state, messageName) => {
  state.noticeName = messageName;
  state.noticeStepsLeft = NOTICE_STEPS;
};

export const isMultiball = (state) =>
  state.balls.length + state.queuedBallCount > 1;

export const isMultiballLit = (state) => !state.droppedTargets.includes(false);

const awardPoints = (state, { x, y }, basePoints, feedbackName) => {
  const points = basePoints * state.multiplier;
  addScore(state, points);
  emitFeedback(state, feedbackName);
  if (basePoints >= MIN_LABEL_POINTS) {
    emitEvent(state, { type: "points", points, x, y });
  }
};

const emitSparks = (state, { x, y }, color, count) => {
  emitParticles(state.particlePool, { x, y, color, count, speed: 130 });
};

const recordHit = (state, { kind, index }) => {
  state.hitSteps[`${kind}${index}`] = state.stepCount;
};

const dropTarget = (state, ball, index) => {
  state.droppedTargets[index] = true;
  emitSparks(state, ball, COLORS.green, 6);
  if (isMultiballLit(state)) {
    awardPoints(state, ball, POINTS.allTargets, "bonus");
  } else {
    awardPoints(state, ball, POINTS.target, "brick");
  }
};

export const scoreImpact = (state, ball, shape, approachSpeed) => {
  if (shape.kind === "bumper") {
    recordHit(state, shape);
    awardPoints(state, ball, POINTS.bumper, "bumper");
    emitSparks(state, ball, COLORS.yellow, 4);
  } else if (shape.kind === "slingshot") {
    recordHit(state, shape);
    awardPoints(state, ball, POINTS.slingshot, "paddle");
  } else if (shape.kind === "target" && !state.droppedTargets[shape.index]) {
    recordHit(state, shape);
    dropTarget(state, ball, shape.index);
  } else if (approachSpeed > MIN_AUDIBLE_SPEED) {
    emitFeedback(state, "bounce");
  }
};

const lightTopLane = (state, ball, index) => {
  state.litLanes[index] = true;
  if (state.litLanes.includes(false)) {
    awardPoints(state, ball, POINTS.lane, "collect");
    return;
  }
  awardPoints(state, ball, POINTS.allLanes, "bonus");
  emitSparks(state, ball, COLORS.yellow, 10);
  state.litLanes.fill(false);
  state.multiplier = Math.min(MAX_MULTIPLIER, state.multiplier + 1);
  showNotice(state, "multiplier");
};

const captureBall = (state, ball) => {
  ball.x = BLACK_HOLE[0];
  ball.y = BLACK_HOLE[1];
  ball.velocityX = getRandomInRange(
    state,
    EJECT_VELOCITY.minX,
    EJECT_VELOCITY.maxX
  );
  ball.velocityY = EJECT_VELOCITY.y;
  ball.captureStepsLeft = CAPTURE_STEPS;
  emitSparks(state, ball, COLORS.pink, 10);
  if (isMultiball(state)) {
    awardPoints(state, ball, POINTS.jackpot, "clear");
    showNotice(state, "jackpot");
  } else if (isMultiballLit(state)) {
    awardPoints(state, ball, POINTS.blackHole, "explosion");
    state.droppedTargets.fill(false);
    state.queuedBallCount = MAX_BALLS_IN_PLAY - 1;
    state.ballSaveStepsLeft = BALL_SAVE_STEPS;
    state.multiballCount += 1;
    showNotice(state, "multiball");
  } else {
    awardPoints(state, ball, POINTS.blackHole, "drop");
  }
};

const triggerSensor = (state, ball, sensor) => {
  recordHit(state, sensor);
  if (sensor.kind === "topLane") {
    lightTopLane(state, ball, sensor.index);
  } else if (sensor.kind === "spinner") {
    awardPoints(state, ball, POINTS.spinner, "rotate");
  } else if (sensor.kind !== "blackHole") {
    awardPoints(state, ball, POINTS.lane, "tick");
  } else if (state.balls.every((other) => other.captureStepsLeft === 0)) {
    captureBall(state, ball);
  }
};

/** Triggers the sensor that `ball` has just entered, if there is one. */
export const updateSensors = (state, ball) => {
  const sensorIndex = SENSORS.findIndex(
    ({ x, y, radius }) => (ball.x - x) ** 2 + (ball.y - y) ** 2 < radius ** 2
  );
  if (sensorIndex !== -1 && sensorIndex !== ball.sensorIndex) {
    triggerSensor(state, ball, SENSORS[sensorIndex]);
  }
  ball.sensorIndex = sensorIndex;
};

/** Moves the lit top lanes one position towards flipper `flipperIndex`. */
export const shiftLitLanes = ({ litLanes }, flipperIndex) => {
  if (flipperIndex === 0) {
    litLanes.push(litLanes.shift());
  } else {
    litLanes.unshift(litLanes.pop());
  }
};
