import { createPuzzle } from "../../src/games/CatNumbers/game";
import { followHints } from "../../test/support/numberPuzzle";
import { expect, test } from "../support/fixtures";
import {
  continuePuzzle,
  enterValue,
  finishPuzzle,
  followPrompt,
  getCell,
  getCoachMessage,
  getKey,
  getNotesSwitch,
  listEmptyCells,
  tapHint,
} from "../support/numberPuzzle";

const openLevel = async (app, level, getFields = () => ({})) => {
  const options = { level, seed: 1 };
  const puzzle = createPuzzle(options);
  await continuePuzzle(app, "catnumbers", puzzle, options, getFields(puzzle));
  return puzzle;
};

test("Cat Numbers teaches level 1 and plays by touch to Result", async ({
  app,
}) => {
  await app.startGame("catnumbers", { hasFakeClock: true });
  await expect(getCoachMessage(app)).toContainText("Each basket counts up");
  await app.captureScreen("catnumbers-start");

  await followPrompt(app);
  await expect(getCoachMessage(app)).toContainText("can't touch");
  await followPrompt(app);
  await followPrompt(app);

  await finishPuzzle(app, "catnumbers", createPuzzle);
  await expect(getCoachMessage(app)).toHaveText("Every cat has a cosy spot!");
  await app.advanceTime(1000);
  await app.captureScreen("catnumbers-end");

  await app.waitForResult();
  await expect(app.page.getByTestId("result-score")).toHaveText(/^0:0\d$/);
  await app.captureScreen("catnumbers-result");
});

test("a basket limits the pad, and notes and a clash are labelled", async ({
  app,
}) => {
  const puzzle = await openLevel(
    app,
    18,
    (levelPuzzle) => followHints(levelPuzzle)[4].G
  );
  const { values } = followHints(puzzle)[4].G;
  const emptyCells = puzzle.cells.filter((cell) => values[cell] === 0);
  const smallCell = emptyCells.find((cell) => puzzle.maxValues[cell] < 5);
  await getNotesSwitch(app).tap();
  await enterValue(app, puzzle, smallCell, 1);
  await getKey(app, 2).tap();
  await getNotesSwitch(app).tap();
  await expect(getKey(app, 5)).toBeDisabled();
  await expect(getCell(app, puzzle, smallCell)).toHaveAccessibleName(
    /notes 1 2/
  );
  await app.advanceTime(500);
  await app.captureScreen("catnumbers-play");

  const cell = emptyCells.findLast((index) =>
    puzzle.peers[index].some((peer) => values[peer] === 3)
  );
  await enterValue(app, puzzle, cell, 3);
  await expect(getCell(app, puzzle, cell)).toHaveAccessibleName(/3, clashes/);
  await app.advanceTime(500);
  await app.captureScreen("catnumbers-clash");
});

test("a hint points to a mistake first and adds 30 seconds once", async ({
  app,
}) => {
  const puzzle = await openLevel(app, 8);
  const cell = listEmptyCells(puzzle).find(
    (index) => puzzle.solution[index] > 1
  );
  await enterValue(app, puzzle, cell, 1);
  await tapHint(app);
  await expect(getCoachMessage(app)).toContainText("Cat 1 doesn't belong");
  await app.tapButton("Fix it");
  await expect(getCell(app, puzzle, cell)).toHaveAccessibleName(/empty/);
  await app.advanceTime(1000);
  await expect(app.page.getByText(/^0:3\d$/)).toBeVisible();
});

test("a hint crosses a cat out, and the next hint builds on it", async ({
  app,
}) => {
  await openLevel(
    app,
    55,
    (puzzle) =>
      followHints(puzzle).find(
        ({ hint }, index, positions) =>
          index > 12 && hint.elimination && positions[index + 1].hint.placement
      ).G
  );
  await tapHint(app);
  await expect(getCoachMessage(app)).toContainText("cross");
  await app.advanceTime(1000);
  await app.captureScreen("catnumbers-hint");
  await tapHint(app);
  await expect(getCoachMessage(app)).toContainText("crossed out");
  await expect(app.getButton("Fill in")).toBeVisible();
  await app.advanceTime(1000);
  await app.captureScreen("catnumbers-second-hint");
});
