import fc from "fast-check";

import { getCellIndex, listEdgeNeighbors } from "../../../src/engine/grid";
import { createBall } from "../../../src/engine/paddle";
import {
  createBricks,
  getBrickCenter,
  GRID,
  UNBREAKABLE,
} from "../../../src/games/BrickBreaker/bricks";
import { getMultiplier } from "../../../src/games/BrickBreaker/damage";
import * as rules from "../../../src/games/BrickBreaker/game";
import { STAGES } from "../../../src/games/BrickBreaker/stages";
import { findOutcome, runSteps } from "../../support/realTime";

import { getAutopilotInput } from "./autopilot";

const CENTER_CELL = getCellIndex(GRID, 5, 4);
const CORNER_CELL = 0;

const createMovingBall = (x, y, velocityX, velocityY) => ({
  ...createBall(x, y),
  velocityX,
  velocityY,
});

const createRisingBall = (x = 52) => createMovingBall(x, 58, 0, -100);
const createLostBall = () => createMovingBall(5, 152.5, 0, 100);

/** `cellHitPoints` maps cells to hit points. One more brick keeps the stage from ending. */
const createPlay = (balls, cellHitPoints = {}, fields = {}) => {
  const bricks = Object.assign(
    createBricks(0).fill(0),
    { [CORNER_CELL]: 1 },
    cellHitPoints
  );
  return {
    ...rules.createInitialState({ seed: 1 }),
    phase: "play",
    balls,
    bricks,
    brickCount: bricks.filter((hitPoints) => hitPoints > 0).length,
    ...fields,
  };
};

const collectPowerUp = (kind, fields) =>
  runSteps(
    rules,
    createPlay(
      [createMovingBall(52, 100, 0, -100)],
      {},
      { powerUps: [{ kind, x: 52, y: 140 }], ...fields }
    ),
    1
  );

const getDegreesFromHorizontal = ({ velocityX, velocityY }) =>
  (Math.atan2(Math.abs(velocityY), Math.abs(velocityX)) * 180) / Math.PI;

describe("the launch", () => {
  test("follows the aim angle from the paddle's position", () => {
    const state = rules.createInitialState({ seed: 1 });
    runSteps(rules, state, 107, { targetX: 30 });
    runSteps(rules, state, 1, { commands: ["launch"] });
    expect(state.balls[0].x).toBe(30);
    expect(getDegreesFromHorizontal(state.balls[0])).toBeCloseTo(44.16);
  });

  test("ignores a release in the first 400 ms of a turn", () => {
    const state = rules.createInitialState({ seed: 1 });
    runSteps(rules, state, 100, { commands: ["launch"] });
    expect(state.phase).toBe("aim");
  });
});

describe("a bounce", () => {
  test.each([2, -2, 178, 182, 0])(
    "of a ball at %d degrees leaves at 15 degrees or more",
    (degrees) => {
      const radians = (degrees * Math.PI) / 180;
      const velocity = [100 * Math.cos(radians), 100 * Math.sin(radians)];
      const ball = createMovingBall(52, 100, ...velocity);
      runSteps(rules, createPlay([ball]), 65);
      expect(getDegreesFromHorizontal(ball)).toBeGreaterThanOrEqual(15);
      expect(Math.hypot(ball.velocityX, ball.velocityY)).toBeCloseTo(100);
    }
  );

  test("on the seam of two bricks reverses the ball", () => {
    const ball = createRisingBall(56.5);
    const state = createPlay([ball], {
      [CENTER_CELL]: 1,
      [CENTER_CELL + 1]: 1,
    });
    runSteps(rules, state, 8);
    expect(ball.velocityY).toBeCloseTo(100);
    expect(state.brickCount).toBe(2);
  });

  test("in the corner of two bricks breaks both and reverses the ball", () => {
    const ball = createMovingBall(52.5, 56, 70, -70);
    const sideCell = getCellIndex(GRID, 6, 5);
    const state = createPlay([ball], { [CENTER_CELL]: 1, [sideCell]: 1 });
    runSteps(rules, state, 5);
    expect(ball).toMatchObject({ velocityX: -70, velocityY: 70 });
    expect(state.brickCount).toBe(1);
  });

  test.each([
    [1, 0, 10],
    [2, 1, 0],
    [3, 2, 0],
    [UNBREAKABLE, UNBREAKABLE, 0],
  ])("changes %d hit points to %d and scores %d", (before, after, score) => {
    const state = createPlay([createRisingBall()], { [CENTER_CELL]: before });
    runSteps(rules, state, 8);
    expect([state.bricks[CENTER_CELL], state.score]).toEqual([after, score]);
  });
});

describe("the combo", () => {
  test("raises the multiplier every five bricks, up to 5", () => {
    expect([0, 4, 5, 10, 99].map(getMultiplier)).toEqual([1, 1, 2, 3, 5]);
  });

  test.each([
    [true, 7],
    [false, 0],
  ])("after a return with hasHitBrick %s is %d", (hasHitBrick, comboCount) => {
    const ball = { ...createMovingBall(52, 133, 0, 100), hasHitBrick };
    const state = createPlay([ball], {}, { comboCount: 7 });
    expect(runSteps(rules, state, 8).comboCount).toBe(comboCount);
  });
});

describe("lives", () => {
  test("with multiball, only the last ball costs a life", () => {
    const state = createPlay([createLostBall(), createRisingBall()]);
    expect(runSteps(rules, state, 2).lifeCount).toBe(3);
    state.balls = [createLostBall(), createLostBall()];
    expect(runSteps(rules, state, 2).lifeCount).toBe(2);
  });

  test("a lost ball leads to a new aim with the same bricks", () => {
    const state = runSteps(rules, createPlay([createLostBall()]), 100);
    expect(state).toMatchObject({ phase: "aim", brickCount: 1 });
  });

  test("losing the last life ends the game with its score", () => {
    const fields = { lifeCount: 1, score: 70 };
    const state = runSteps(
      rules,
      createPlay([createLostBall()], {}, fields),
      2
    );
    expect(findOutcome(state)).toMatchObject({ result: "lose", score: 70 });
  });
});

describe("power-ups", () => {
  test("wide grows the paddle until it expires", () => {
    const state = runSteps(rules, collectPowerUp("wide"), 30);
    expect(state.paddle.halfWidth).toBe(18);
    state.effectSteps.wide = 1;
    expect(runSteps(rules, state, 30).paddle.halfWidth).toBe(12);
  });

  test("slow reduces the distance that a ball travels", () => {
    const state = runSteps(rules, collectPowerUp("slow"), 59);
    expect(state.balls[0].y).toBeCloseTo(69);
  });

  test.each([
    [1, 3],
    [4, 5],
  ])("multiball raises %d balls to %d", (before, after) => {
    const balls = Array.from({ length: before }, () => createRisingBall());
    expect(collectPowerUp("multiball", { balls }).balls).toHaveLength(after);
  });

  test.each([
    [3, 4],
    [5, 5],
  ])("an extra life changes %d lives to %d", (lifeCount, expectedCount) => {
    expect(collectPowerUp("life", { lifeCount }).lifeCount).toBe(expectedCount);
  });

  test.each([
    ["multiball", { ballCount: 3 }],
    ["slow", { activeKinds: ["slow"] }],
  ])("%s reports a status that mounts its view", (kind, status) => {
    expect(collectPowerUp(kind).events.at(-1)).toMatchObject({ status });
  });

  test("a missed power-up has no effect", () => {
    const powerUps = [{ kind: "life", x: 5, y: 140 }];
    const state = createPlay([createRisingBall()], {}, { powerUps });
    expect(runSteps(rules, state, 40)).toMatchObject({
      lifeCount: 3,
      powerUps: [],
    });
  });
});

describe("stages", () => {
  test("a projectile breaks a last brick that lingers", () => {
    const ball = createMovingBall(52, 100, 0, 100);
    const state = createPlay([ball], { [CORNER_CELL]: 3 });
    expect(runSteps(rules, state, 470).projectile).toBeNull();
    expect(runSteps(rules, state, 150).phase).toBe("cleared");
  });

  test("clearing the last stage wins, with a bonus for each life", () => {
    const cellHitPoints = { [CORNER_CELL]: 0, [CENTER_CELL]: 1 };
    const fields = { stageIndex: STAGES.length - 1 };
    const state = createPlay([createRisingBall()], cellHitPoints, fields);
    expect(findOutcome(runSteps(rules, state, 8))).toMatchObject({
      result: "win",
      score: 3210,
    });
  });

  test("there are 20 different pictures of valid rows", () => {
    expect(new Set(STAGES.map(({ rows }) => rows.join())).size).toBe(20);
    for (const { rows } of STAGES) {
      expect(rows.join()).toMatch(/^([.#roygtbvpnwk]{11},?){1,10}$/i);
    }
  });

  test.each(STAGES.map(({ name }, stageIndex) => [name, stageIndex]))(
    "no brick of %s is enclosed by unbreakable bricks",
    (name, stageIndex) => {
      const bricks = createBricks(stageIndex);
      const reachableCells = new Set([bricks.length - 1]);
      for (const cell of reachableCells) {
        listEdgeNeighbors(GRID, cell)
          .filter((neighbor) => bricks[neighbor] !== UNBREAKABLE)
          .forEach((neighbor) => reachableCells.add(neighbor));
      }
      expect(
        bricks.filter((points, cell) => points > 0 && !reachableCells.has(cell))
      ).toEqual([]);
    }
  );

  test("a scripted player clears every stage in one run", () => {
    const state = rules.createInitialState({ seed: 1 });
    for (let step = 0; step < 300_000 && !state.isOver; step += 1) {
      state.events = [];
      rules.advanceState(state, getAutopilotInput(state));
    }
    expect(findOutcome(state).result).toBe("win");
  });
});

test("a ball never leaves by a wall or enters a brick", () => {
  const isInsideBrick = (ball, bricks) =>
    bricks.some((hitPoints, cell) => {
      if (hitPoints === 0) {
        return false;
      }
      const { x, y } = getBrickCenter(cell);
      return (ball.x - x) ** 2 < 5 ** 2 && (ball.y - y) ** 2 < 4.5 ** 2;
    });
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: STAGES.length - 1 }),
      fc.integer({ min: -600, max: 600 }),
      fc.integer({ min: -600, max: -50 }),
      (stageIndex, velocityX, velocityY) => {
        const ball = createMovingBall(52, 100, velocityX, velocityY);
        const fields = rules.createStageFields(stageIndex);
        const state = createPlay([ball], {}, fields);
        return Array.from({ length: 80 }).every(() => {
          runSteps(rules, state, 1);
          return ball.y > 2.89 && !isInsideBrick(ball, state.bricks);
        });
      }
    ),
    { numRuns: 40 }
  );
});
