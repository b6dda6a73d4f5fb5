"worklet";

import { COLORS } from "../../constants/colors";
import {
  addScore,
  createBaseState,
  emitEvent,
  emitFeedback,
  endGame,
} from "../../engine/events";
import { listIndexes } from "../../engine/grid";
import {
  advanceParticles,
  createParticlePool,
  emitParticles,
} from "../../engine/particles";
import { getRandomItem, shuffleItems } from "../../engine/random";
import { convertMsToSteps, STEPS_PER_SECOND } from "../../engine/timestep";

export const GRID = { columnCount: 3, rowCount: 4 };
export const HOLE_INDEXES = listIndexes(GRID.columnCount * GRID.rowCount);
export const ROUND_STEPS = 45 * STEPS_PER_SECOND;
export const HITS_PER_MULTIPLIER = 5;
export const MAX_MULTIPLIER = 4;
export const WARNING_SECONDS = 5;

/** A hole passes through these phases in order; a hit replaces `up` with `hit`. */
const NEXT_PHASES = {
  digging: "rising",
  rising: "up",
  up: "sinking",
  hit: "sinking",
  sinking: "closing",
  closing: "empty",
};
// `digging` gives React time to draw the occupant before it is visible.
// `closing` forgives a tap that arrives just after the occupant has left.
export const PHASE_STEPS = {
  digging: convertMsToSteps(150),
  rising: convertMsToSteps(130),
  hit: convertMsToSteps(420),
  sinking: convertMsToSteps(150),
  closing: convertMsToSteps(200),
};
const HITTABLE_PHASES = ["rising", "up", "sinking"];

const SPAWN_INTERVAL_MS = { start: 850, end: 420 };
const UP_DURATION_MS = { start: 1500, end: 750 };
const GOLDEN_DURATION_RATIO = 0.75;
const LAST_SPAWN_STEP = ROUND_STEPS - STEPS_PER_SECOND;

const POINTS = { mole: 10, golden: 50, friend: -30 };
const HIT_FEEDBACK = { mole: "hit", golden: "bonus", friend: "meow" };
// Dealing from shuffled sets gives every round nearly the same points on offer.
const KIND_SET = ["golden", "friend", "friend", "friend"].concat(
  Array(16).fill("mole")
);
const INITIAL_KINDS = { 1: "mole", 11: "friend" };

export const getMultiplier = (comboCount) =>
  Math.min(MAX_MULTIPLIER, 1 + Math.floor(comboCount / HITS_PER_MULTIPLIER));

export const getSecondsLeft = (state) =>
  Math.ceil(Math.max(0, ROUND_STEPS - state.stepCount) / STEPS_PER_SECOND);

export const canHit = (hole) =>
  !hole.isHit && HITTABLE_PHASES.includes(hole.phase);

const getRampSteps = ({ start, end }, stepCount) =>
  convertMsToSteps(start + ((end - start) * stepCount) / ROUND_STEPS);

const createHole = (kind, phase, upSteps) => ({
  kind,
  phase,
  phaseStep: 0,
  upSteps,
  isHit: false,
});

export const createInitialState = (options) => ({
  ...createBaseState(options),
  holes: HOLE_INDEXES.map((holeIndex) =>
    INITIAL_KINDS[holeIndex]
      ? createHole(
          INITIAL_KINDS[holeIndex],
          "up",
          getRampSteps(UP_DURATION_MS, 0)
        )
      : createHole(null, "empty", 0)
  ),
  queuedKinds: [],
  nextSpawnStep: getRampSteps(SPAWN_INTERVAL_MS, 0),
  stepCount: 0,
  comboCount: 0,
  hitCount: 0,
  lastTap: null,
  particlePool: createParticlePool(),
});

const emitHole = (state, holeIndex) => {
  const { kind, isHit } = state.holes[holeIndex];
  emitEvent(state, { type: "hole", holeIndex, kind, isHit });
};

const setComboCount = (state, comboCount) => {
  if (getMultiplier(comboCount) > getMultiplier(state.comboCount)) {
    emitFeedback(state, "correct");
  }
  state.comboCount = comboCount;
  emitEvent(state, { type: "combo", comboCount });
};

const setPhase = (hole, phase) => {
  hole.phase = phase;
  hole.phaseStep = 0;
};

const spawnOccupant = (state) => {
  if (state.queuedKinds.length === 0) {
    state.queuedKinds = shuffleItems(state, KIND_SET);
  }
  const kind = state.queuedKinds.pop();
  const holeIndex = getRandomItem(
    state,
    HOLE_INDEXES.filter((index) => state.holes[index].phase === "empty")
  );
  const upSteps = Math.round(
    getRampSteps(UP_DURATION_MS, state.stepCount) *
      (kind === "golden" ? GOLDEN_DURATION_RATIO : 1)
  );
  state.holes[holeIndex] = createHole(kind, "digging", upSteps);
  state.nextSpawnStep += getRampSteps(SPAWN_INTERVAL_MS, state.stepCount);
  emitHole(state, holeIndex);
};

const advanceHole = (state, holeIndex) => {
  const hole = state.holes[holeIndex];
  if (hole.phase === "empty") {
    return;
  }
  hole.phaseStep += 1;
  if (hole.phaseStep >= (PHASE_STEPS[hole.phase] ?? hole.upSteps)) {
    setPhase(hole, NEXT_PHASES[hole.phase]);
    if (hole.phase === "closing") {
      hole.kind = null;
      emitHole(state, holeIndex);
    }
  }
};

const hitOccupant = (state, { holeIndex, x, y }) => {
  const hole = state.holes[holeIndex];
  const isFriend = hole.kind === "friend";
  const points = isFriend
    ? Math.max(POINTS.friend, 0 - state.score)
    : POINTS[hole.kind] * getMultiplier(state.comboCount);
  hole.isHit = true;
  setPhase(hole, "hit");
  state.hitCount += isFriend ? 0 : 1;
  addScore(state, points);
  emitFeedback(state, HIT_FEEDBACK[hole.kind]);
  setComboCount(state, isFriend ? 0 : state.comboCount + 1);
  emitHole(state, holeIndex);
  emitEvent(state, { type: "points", holeIndex, kind: hole.kind, points });
  emitParticles(state.particlePool, {
    x,
    y,
    color: isFriend ? COLORS.coral : COLORS.yellow,
    count: hole.kind === "golden" ? 12 : 6,
    speed: 300,
  });
};

const applyTap = (state, tap) => {
  const hole = state.holes[tap.holeIndex];
  state.lastTap = { x: tap.x, y: tap.y, step: state.stepCount };
  if (canHit(hole)) {
    hitOccupant(state, tap);
  } else if (hole.phase === "empty" && state.comboCount > 0) {
    emitFeedback(state, "miss");
    setComboCount(state, 0);
    emitEvent(state, { type: "miss", holeIndex: tap.holeIndex });
  } else {
    emitFeedback(state, "tap");
  }
};

const reportSecond = (state) => {
  const secondsLeft = getSecondsLeft(state);
  emitEvent(state, { type: "second", secondsLeft });
  if (secondsLeft === 0) {
    endGame(state, {
      result: "done",
      summary: {
        key: "games.whackamole.summary",
        values: { count: state.hitCount },
      },
    });
  } else if (secondsLeft <= WARNING_SECONDS) {
    emitFeedback(state, "tick");
  }
};

/**
 * Each of `input.commands` is a tap, `{ holeIndex, x, y }`. The point, in
 * hundredths of a hole, only positions effects.
 */
export const advanceState = (state, input) => {
  state.stepCount += 1;
  advanceParticles(state.particlePool);
  HOLE_INDEXES.forEach((holeIndex) => advanceHole(state, holeIndex));
  if (state.isOver) {
    return;
  }
  input.commands.forEach((tap) => applyTap(state, tap));
  if (
    state.stepCount >= state.nextSpawnStep &&
    state.stepCount <= LAST_SPAWN_STEP
  ) {
    spawnOccupant(state);
  }
  if (state.stepCount % STEPS_PER_SECOND === 0) {
    reportSecond(state);
  }
};
