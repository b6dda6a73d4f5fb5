"worklet";

import { advanceTail, resetTail } from "../../engine/BallTrail/tail";
import { addScore, emitEvent, emitFeedback } from "../../engine/events";
import { emitParticles } from "../../engine/particles";
import { convertMsToSteps, STEP_SECONDS } from "../../engine/timestep";

import { getBrickCenter, getBrickColor } from "./bricks";
import { dropPowerUp } from "./powerUps";

const BRICK_POINTS = 10;
const COMBO_PER_MULTIPLIER = 5;
const MAX_MULTIPLIER = 5;
const LINGERING_BRICK_COUNT = 4;
const LINGERING_TIMEOUT_STEPS = convertMsToSteps(4000);
// This also ends a loop between unbreakable bricks.
const STALL_TIMEOUT_STEPS = convertMsToSteps(15_000);
const PROJECTILE_SPEED = 130;

export const getMultiplier = (comboCount) =>
  Math.min(MAX_MULTIPLIER, 1 + Math.floor(comboCount / COMBO_PER_MULTIPLIER));

const breakBrick = (state, cell) => {
  state.brickCount -= 1;
  state.comboCount += 1;
  const points = BRICK_POINTS * getMultiplier(state.comboCount);
  const center = getBrickCenter(cell);
  addScore(state, points);
  emitEvent(state, { type: "points", points, x: center.x, y: center.y });
  dropPowerUp(state, center);
};

/** Takes `damage` hit points from the breakable brick at `cell`. */
export const damageBrick = (state, cell, damage) => {
  state.bricks[cell] = Math.max(0, state.bricks[cell] - damage);
  state.stepsSinceDamage = 0;
  state.hasStatusChanged = true;
  const isBroken = state.bricks[cell] === 0;
  emitFeedback(state, isBroken ? "brick" : "hit");
  emitParticles(state.particlePool, {
    ...getBrickCenter(cell),
    color: getBrickColor(state.stageIndex, cell),
    count: isBroken ? 5 : 2,
    speed: 75,
  });
  if (isBroken) {
    breakBrick(state, cell);
  }
};

const launchProjectile = (state) => {
  const cell = state.bricks.findIndex((hitPoints) => hitPoints > 0);
  state.projectile = resetTail({ x: state.paddle.x, y: state.paddle.y, cell });
  state.hasStatusChanged = true;
  emitFeedback(state, "hint");
  emitEvent(state, { type: "assist", x: state.paddle.x, y: state.paddle.y });
};

const moveProjectile = (state) => {
  const { projectile } = state;
  const target = getBrickCenter(projectile.cell);
  const deltaX = target.x - projectile.x;
  const deltaY = target.y - projectile.y;
  const ratio = (PROJECTILE_SPEED * STEP_SECONDS) / Math.hypot(deltaX, deltaY);
  if (ratio < 1) {
    projectile.x += deltaX * ratio;
    projectile.y += deltaY * ratio;
    advanceTail(projectile);
    return;
  }
  state.projectile = null;
  if (state.bricks[projectile.cell] > 0) {
    damageBrick(state, projectile.cell, Infinity);
  }
};

/** Sends a homing projectile at a brick when none has been hit for a while. */
export const advanceAssist = (state) => {
  state.stepsSinceDamage += 1;
  const timeoutSteps =
    state.brickCount <= LINGERING_BRICK_COUNT
      ? LINGERING_TIMEOUT_STEPS
      : STALL_TIMEOUT_STEPS;
  if (state.projectile) {
    moveProjectile(state);
  } else if (state.stepsSinceDamage >= timeoutSteps) {
    launchProjectile(state);
  }
};
