import fc from "fast-check";

import * as rules from "../../../src/games/FallingBlocks/game";
import {
  getCollapseLag,
  listStackCells,
} from "../../../src/games/FallingBlocks/tilePaths";
import {
  canFit,
  createPiece,
  listFilledCells,
  listFullRowIndexes,
  PIECE_TYPES,
} from "../../../src/games/FallingBlocks/well";
import { findOutcome, runSteps } from "../../support/realTime";

import { createRows, selectCommands } from "./autopilot";

const COMMANDS = ["left", "right", "down", "rotate", "drop", "hold"];
const LANDED_SQUARE = { type: "O", rotation: 0, x: 4, y: 16 };
// Upright in the leftmost column.
const UPRIGHT_LONG_PIECE = { type: "I", rotation: 1, x: -2, y: 0 };
const ROW_WITH_GAP = ".JJJJJJJJJ";

const createState = (fields, options) => ({
  ...rules.createInitialState({ seed: 1, level: 1, ...options }),
  ...fields,
});

const runCommands = (state, ...commands) =>
  runSteps(rules, state, 1, { commands });

const runMs = (state, durationMs, input) =>
  runSteps(rules, state, Math.round(durationMs * 0.12), input);

const dropIntoGap = (bottomRows, fields) =>
  runCommands(
    createState({
      rows: createRows(bottomRows),
      piece: UPRIGHT_LONG_PIECE,
      ...fields,
    }),
    "drop"
  );

const listEvents = (state, type) =>
  state.events.filter((event) => event.type === type);

describe("dealing", () => {
  test("each set of seven pieces has every type once", () => {
    fc.assert(
      fc.property(fc.integer(), (seed) => {
        const state = createState({}, { seed });
        const types = Array.from({ length: 21 }, () => {
          const { type } = state.piece;
          runCommands(state, "drop").rows = createRows([]);
          runMs(state, 100);
          return type;
        });
        for (const start of [0, 7, 14]) {
          expect(types.slice(start, start + 7).sort()).toEqual([..."IJLOSTZ"]);
        }
      }),
      { seed: 1, numRuns: 10 }
    );
  });

  test("hold stores the piece and deals the next", () => {
    const state = createState({ piece: createPiece("T"), queue: [..."SZLO"] });
    expect(runCommands(state, "hold")).toMatchObject({
      heldType: "T",
      piece: { type: "S" },
    });
  });

  test("hold works once until a piece locks", () => {
    const state = createState({ piece: createPiece("T"), queue: [..."SZLO"] });
    expect(runCommands(state, "hold", "hold").piece.type).toBe("S");
    runMs(runCommands(state, "drop"), 100);
    expect(runCommands(state, "hold").piece.type).toBe("T");
  });
});

describe("movement", () => {
  test.each([
    [1, 2],
    [15, 16],
  ])("on level %d a piece falls %d rows in two seconds", (level, rowCount) => {
    const state = createState({ piece: createPiece("O") }, { level });
    expect(runMs(state, 2000).piece.y).toBe(rowCount);
  });

  test("five cleared lines make pieces fall faster", () => {
    const state = createState({ piece: createPiece("O"), lineCount: 5 });
    expect(runMs(state, 800).piece.y).toBe(1);
  });

  test("a rotation against the wall kicks the piece away from it", () => {
    const state = createState({ piece: { ...UPRIGHT_LONG_PIECE, y: 5 } });
    expect(runCommands(state, "rotate").piece).toMatchObject({
      rotation: 2,
      x: 0,
    });
  });

  test("a rotation with no room changes nothing", () => {
    const piece = { ...UPRIGHT_LONG_PIECE, y: 14 };
    const rows = createRows(Array(9).fill(ROW_WITH_GAP));
    expect(runCommands(createState({ piece, rows }), "rotate").piece).toBe(
      piece
    );
  });

  test("a held key repeats after 200 ms", () => {
    const state = createState({ piece: createPiece("O") });
    expect(runMs(state, 190, { left: true }).piece.x).toBe(4);
    expect(runMs(state, 70, { left: true }).piece.x).toBe(2);
  });

  test("a soft drop scores 1 a row and a hard drop 2", () => {
    const state = createState({ piece: createPiece("O") });
    expect(runCommands(state, "down", "down").score).toBe(2);
    expect(runCommands(state, "drop").score).toBe(30);
  });
});

describe("lock delay", () => {
  test("a landed piece locks after 500 ms", () => {
    const state = createState({ piece: LANDED_SQUARE });
    expect(runSteps(rules, state, 59).piece).toBe(LANDED_SQUARE);
    expect(runSteps(rules, state, 1).rows[17]).toBe("....OO....");
  });

  test("a move 300 ms after landing still slides", () => {
    const state = runMs(createState({ piece: LANDED_SQUARE }), 300);
    runMs(runCommands(state, "left"), 500);
    expect(state.rows[17]).toBe("...OO.....");
  });

  test("moves reset the delay only 15 times", () => {
    const state = createState({ piece: LANDED_SQUARE, lowestY: 16 });
    let moveCount = 0;
    while (runMs(state, 300).pieceId === 0) {
      runCommands(state, moveCount % 2 === 0 ? "left" : "right");
      moveCount += 1;
    }
    expect(moveCount).toBe(16);
  });

  test.each(PIECE_TYPES)("rotating %s without end still locks it", (type) => {
    const state = createState({ piece: { ...createPiece(type), y: 14 } });
    for (let turn = 0; turn < 150 && state.pieceId === 0; turn += 1) {
      runMs(runCommands(state, "rotate"), 100);
    }
    expect(state.pieceId).toBe(1);
  });
});

describe("line clears", () => {
  test("adjacent full rows all clear", () => {
    const state = dropIntoGap(["....T.....", ...Array(4).fill(ROW_WITH_GAP)]);
    expect(state.rows).toEqual(createRows(["....T....."]));
  });

  test("separated full rows all clear", () => {
    const state = dropIntoGap([
      ROW_WITH_GAP,
      ".SS.......",
      ".ZZZ......",
      ROW_WITH_GAP,
    ]);
    expect(state.rows).toEqual(createRows(["ISS.......", "IZZZ......"]));
  });

  test("the remaining rows are drawn where they were until the flash ends", () => {
    const state = dropIntoGap([ROW_WITH_GAP, ".SS.......", ROW_WITH_GAP]);
    const listRows = () =>
      listStackCells(
        state.rows,
        state.effects.clearedRowIndexes,
        getCollapseLag(state.effects)
      ).map(({ y }) => y);
    expect(listRows()).toEqual([14, 16, 16, 16]);
    runMs(state, 400);
    expect(listRows()).toEqual([16, 17, 17, 17]);
  });

  test.each([
    [1, 100],
    [2, 300],
    [3, 500],
    [4, 800],
  ])("%d rows at once score %d", (rowCount, points) => {
    const state = dropIntoGap(Array(rowCount).fill(ROW_WITH_GAP));
    expect(listEvents(state, "clear")).toMatchObject([{ points }]);
  });

  test("a combo adds 50 for each earlier clear, and speed multiplies it all", () => {
    const state = dropIntoGap([ROW_WITH_GAP], { comboCount: 2, level: 3 });
    expect(listEvents(state, "clear")).toMatchObject([{ points: 600 }]);
  });

  test("a piece that clears nothing ends the combo", () => {
    expect(dropIntoGap([], { comboCount: 2 }).comboCount).toBe(0);
  });
});

describe("level and end", () => {
  test.each([
    [13, 0],
    [14, 1],
    [15, 0],
  ])("one row after %d completes the level %d times", (lineCount, count) => {
    const state = dropIntoGap([ROW_WITH_GAP], { lineCount });
    expect(listEvents(state, "levelComplete")).toHaveLength(count);
  });

  test.each([
    [14, "lose"],
    [15, "win"],
  ])("a full well after %d lines has the result %s", (lineCount, result) => {
    const state = createState({ lineCount });
    while (!state.isOver) {
      runCommands(state, "drop");
    }
    expect(findOutcome(runMs(state, 1000)).result).toBe(result);
    expect(listEvents(state, "end")).toHaveLength(1);
  });

  test("a piece enters one row higher when only the top row is free", () => {
    const rows = createRows(Array(17).fill(ROW_WITH_GAP));
    const state = createState({ rows, piece: null, queue: [..."OTSZ"] });
    expect(runSteps(rules, state, 1)).toMatchObject({
      isOver: false,
      piece: { type: "O", y: -1 },
    });
  });

  test("a piece that locks above the well ends the game", () => {
    const rows = createRows(Array(17).fill(ROW_WITH_GAP));
    const state = createState({ rows, piece: { ...LANDED_SQUARE, y: -1 } });
    expect(runCommands(state, "drop").isOver).toBe(true);
  });

  test("a scripted player completes the last level and plays on", () => {
    const state = createState({}, { level: 15 });
    while (!state.isOver && state.lineCount < 20) {
      runCommands(state, ...selectCommands(state));
    }
    expect(state.isOver).toBe(false);
    expect(listEvents(state, "levelComplete")).toHaveLength(1);
  });

  test("no input makes pieces overlap, loses a cell or leaves a full row", () => {
    const commandLists = fc.array(fc.constantFrom(...COMMANDS), {
      minLength: 80,
      maxLength: 150,
    });
    fc.assert(
      fc.property(fc.integer(), commandLists, (seed, commands) => {
        const state = createState({}, { seed, level: 10 });
        for (const command of commands) {
          if (runMs(state, 100, { commands: [command] }).isOver) {
            return;
          }
          expect(!state.piece || canFit(state.rows, state.piece)).toBe(true);
          expect(listFullRowIndexes(state.rows)).toEqual([]);
          const cellCount = listFilledCells(state.rows).length;
          expect((cellCount + 10 * state.lineCount) % 4).toBe(0);
        }
      }),
      { seed: 1, numRuns: 12 }
    );
  });
});
