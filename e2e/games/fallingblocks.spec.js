import { createSavedGame } from "../../dev/sampleRecords";
import { createInitialState } from "../../src/games/FallingBlocks/game";
import { createPiece } from "../../src/games/FallingBlocks/well";
import { createRows } from "../../test/games/FallingBlocks/autopilot";
import { listCenters } from "../support/centers";
import { expect, test } from "../support/fixtures";
import { continueSavedGame } from "../support/savedGames";

const COUNTDOWN_MS = 2500;
const FRAME_MS = 50;
const STACK_ROWS = [
  "J.......Z.",
  "J......ZZ.",
  "JJT....ZII",
  "LLLT..SSJJ",
  "LTTT..ZSSJ",
  "LLSSOOZ..J",
  ".IIIOOT.JJ",
  "ZZ.LLLTTSS",
  "JZZLOOT.SS",
  "JJJ.OOIIII",
];

const continueGame = async (app, fields) => {
  const options = { seed: 1, level: 1 };
  const state = { ...createInitialState(options), ...fields };
  const savedGame = createSavedGame(state, { options, score: state.score });
  await continueSavedGame(app, "fallingblocks", savedGame);
  await app.advanceTime(COUNTDOWN_MS);
};

const pauseAndReadState = async (app) => {
  await app.advanceTime(FRAME_MS);
  await app.tapButton("Pause");
  await app.advanceTime(FRAME_MS);
  return (await app.readRecord("savedGame.fallingblocks")).state;
};

const flickDown = async (app) => {
  const from = await app.getBoardPoint(0.3, 0.2);
  await app.touch.dragFinger(from, { x: from.x + 25, y: from.y + 200 });
};

test("Falling Blocks plays from Game Detail until the well is full", async ({
  app,
}) => {
  await app.startGame("fallingblocks", { hasFakeClock: true });
  await app.captureScreen("fallingblocks-start");
  await app.tapButton("Hold");
  await app.advanceTime(FRAME_MS);
  await expect(app.page.getByLabel(/^In the pocket/)).toBeVisible();
  await expect(app.getButton("Hold")).toBeDisabled();

  const banner = app.getText("All full!");
  while (!(await banner.isVisible())) {
    await app.tapButton("Drop");
    await app.advanceTime(150);
  }
  await app.advanceTime(400);
  await app.captureScreen("fallingblocks-end");
  await app.waitForResult();
  await expect(app.getText("Game over")).toBeVisible();
  await app.captureScreen("fallingblocks-result");
});

test("a slanted flick keeps the column, and the 15th row unlocks the next level", async ({
  app,
}) => {
  await continueGame(app, {
    rows: createRows(STACK_ROWS),
    piece: createPiece("O"),
    heldType: "I",
    lineCount: 13,
    score: 2400,
  });
  await app.captureScreen("fallingblocks-play");
  await flickDown(app);
  await app.advanceTime(100);
  await expect(app.getText("Double! +900")).toBeVisible();
  expect(await app.readRecord("levelProgress")).toMatchObject([
    { gameId: "fallingblocks", highestUnlocked: 2 },
  ]);
  await app.advanceTime(900);
  await app.captureScreen("fallingblocks-level-complete");
});

test("one finger holds a key while another taps the well", async ({ app }) => {
  await continueGame(app, { piece: createPiece("T") });
  const [leftKeyPoint] = await listCenters(app.getButton("Left"));
  await app.touch.pressFinger(leftKeyPoint, 0);
  await app.touch.pressFinger(await app.getBoardPoint(0.3, 0.5), 1);
  await app.touch.releaseFinger(1);
  await app.advanceTime(500);
  await app.touch.releaseFinger(0);
  expect((await pauseAndReadState(app)).piece).toMatchObject({
    type: "T",
    rotation: 1,
    x: -1,
  });
});
