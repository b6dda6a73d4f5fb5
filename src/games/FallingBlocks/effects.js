"worklet";

import { COLORS } from "../../constants/colors";
import {
  advanceParticles,
  createParticlePool,
  emitParticles,
} from "../../engine/particles";
import { convertMsToSteps } from "../../engine/timestep";

import { COLUMN_COUNT, listPieceCells } from "./well";

// `state.effects` holds what only the drawing reads. Lengths are in cells.

export const TILE_COLORS = {
  I: COLORS.pink,
  O: COLORS.yellow,
  T: COLORS.coral,
  S: COLORS.blue,
  Z: COLORS.green,
  J: COLORS.orange,
  L: COLORS.teal,
};
export const CLEAR_STEPS = convertMsToSteps(400);
export const TRAIL_STEPS = convertMsToSteps(220);

const LAG_DECAY = 0.7;
const MIN_LAG = 0.01;

export const createEffectFields = () => ({
  effects: {
    // How far the drawn piece trails the real one, in cells and quarter turns.
    lag: { x: 0, y: 0, rotation: 0 },
    trail: { left: 0, width: 0, top: 0, height: 0, stepsLeft: 0 },
    clearedRowIndexes: [],
    clearStepsLeft: 0,
  },
  particlePool: createParticlePool(),
});

export const startMoveEffect = ({ effects: { lag } }, fromPiece, toPiece) => {
  lag.x += fromPiece.x - toPiece.x;
  lag.y += fromPiece.y - toPiece.y;
  lag.rotation -= fromPiece.rotation === toPiece.rotation ? 0 : 1;
};

export const startSpawnEffect = ({ effects }) => {
  effects.lag = { x: 0, y: -1.5, rotation: 0 };
};

export const startDropEffect = (state, landedPiece, distance) => {
  const cells = listPieceCells(landedPiece);
  const left = Math.min(...cells.map(({ x }) => x));
  const width = Math.max(...cells.map(({ x }) => x)) + 1 - left;
  const bottom = Math.max(...cells.map(({ y }) => y));
  state.effects.trail = {
    left,
    width,
    top: bottom - distance,
    height: distance,
    stepsLeft: TRAIL_STEPS,
  };
  emitParticles(state.particlePool, {
    x: left + width / 2,
    y: bottom + 1,
    color: TILE_COLORS[landedPiece.type],
    count: 5,
    speed: 8,
  });
};

export const startClearEffect = (state, rowIndexes) => {
  state.effects.clearedRowIndexes = rowIndexes;
  state.effects.clearStepsLeft = CLEAR_STEPS;
  [COLORS.pink, COLORS.yellow, COLORS.teal].forEach((color, index) =>
    emitParticles(state.particlePool, {
      x: (COLUMN_COUNT * (index + 0.5)) / 3,
      y: rowIndexes[index % rowIndexes.length] + 0.5,
      color,
      count: 5,
      speed: 12,
    })
  );
};

const decayLag = (value) => (Math.abs(value) < MIN_LAG ? 0 : value * LAG_DECAY);

export const advanceEffects = ({ effects, particlePool }) => {
  const { lag, trail } = effects;
  lag.x = decayLag(lag.x);
  lag.y = decayLag(lag.y);
  lag.rotation = decayLag(lag.rotation);
  trail.stepsLeft = Math.max(0, trail.stepsLeft - 1);
  effects.clearStepsLeft = Math.max(0, effects.clearStepsLeft - 1);
  advanceParticles(particlePool);
};
