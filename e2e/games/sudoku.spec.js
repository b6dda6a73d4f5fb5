import { getCandidates } from "../../src/engine/numberPuzzle/constraints";
import { createPuzzle } from "../../src/games/Sudoku/game";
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
  readCellLabels,
  tapHint,
} from "../support/numberPuzzle";

const OPTIONS = { level: 20, seed: 1 };
const PUZZLE = createPuzzle(OPTIONS);

const relaunchAndContinue = async (app) => {
  await app.relaunch("/game/sudoku");
  await app.tapButton("Continue");
  await app.playfield.waitFor();
};

test("acceptance check 7: completing Sudoku level 1 opens level 2 and not level 3", async ({
  app,
}) => {
  await app.startGame("sudoku", { hasFakeClock: true });
  await expect(getCoachMessage(app)).toContainText("Tap the star");
  await app.captureScreen("sudoku-start");

  await followPrompt(app);
  await followPrompt(app);
  await followPrompt(app);
  await finishPuzzle(app, "sudoku", createPuzzle);
  await app.advanceTime(1000);
  await app.captureScreen("sudoku-end");

  await app.waitForResult();
  await expect(app.getButton("Next level")).toBeEnabled();
  await app.captureScreen("sudoku-result");
  await app.relaunch("/game/sudoku");
  const getLevel = (name) => app.page.getByRole("radio", { name, exact: true });
  await expect(getLevel("Level 2")).toBeEnabled();
  await expect(getLevel("Level 3, locked")).toBeDisabled();
});

test("notes alone survive a relaunch", async ({ app }) => {
  await continuePuzzle(app, "sudoku", PUZZLE, OPTIONS);
  const [cell] = listEmptyCells(PUZZLE);
  await getNotesSwitch(app).tap();
  await enterValue(app, PUZZLE, cell, 4);
  await getKey(app, 7).tap();
  await app.captureScreen("sudoku-notes");
  await relaunchAndContinue(app);
  await expect(getCell(app, PUZZLE, cell)).toHaveAccessibleName(
    /empty, notes 4 7$/
  );
});

test("three undos after a relaunch restore the starting grid", async ({
  app,
}) => {
  const notes = getCandidates(PUZZLE, PUZZLE.givens).map((mask, cell) =>
    cell >= 45 ? mask : 0
  );
  await continuePuzzle(app, "sudoku", PUZZLE, OPTIONS, { notes });
  const initialLabels = await readCellLabels(app);
  const [first, second, third] = listEmptyCells(PUZZLE).slice(14);
  await enterValue(app, PUZZLE, first, PUZZLE.solution[first]);
  await enterValue(app, PUZZLE, second, PUZZLE.solution[first]);
  await enterValue(app, PUZZLE, third, PUZZLE.solution[third]);
  await app.advanceTime(500);
  await app.captureScreen("sudoku-play");

  await relaunchAndContinue(app);
  for (let undoCount = 0; undoCount < 3; undoCount += 1) {
    await app.tapButton("Undo");
  }
  await expect(app.getButton("Undo")).toBeDisabled();
  await expect.poll(() => readCellLabels(app)).toEqual(initialLabels);
});

test("a digit chosen first fills each empty cell tapped until it is released", async ({
  app,
}) => {
  await continuePuzzle(app, "sudoku", PUZZLE, OPTIONS);
  const [first, second, third] = listEmptyCells(PUZZLE)
    .filter((cell) => PUZZLE.solution[cell] === 5)
    .map((cell) => getCell(app, PUZZLE, cell));
  await getKey(app, 5).tap();
  await first.tap();
  await second.tap();
  await app.advanceTime(1000);
  await app.captureScreen("sudoku-digit-first");
  await getKey(app, 5).tap();
  await third.tap();
  await expect(first).toHaveAccessibleName(/, 5$/);
  await expect(second).toHaveAccessibleName(/, 5$/);
  await expect(third).toHaveAccessibleName(/, empty$/);
});

test("every control is at least 44 pt on the smallest phone", async ({
  app,
}) => {
  await app.setDevice("small");
  await continuePuzzle(app, "sudoku", PUZZLE, OPTIONS);
  const keys = app.playfield.getByRole("button").or(getNotesSwitch(app));
  await expect(keys).toHaveCount(13);
  const sides = await keys.evaluateAll((elements) =>
    elements.map((key) => Math.min(key.offsetWidth, key.offsetHeight))
  );
  expect(Math.min(...sides)).toBeGreaterThanOrEqual(44);
});

test("hints lead from an elimination to a digit", async ({ app }) => {
  const { G } = followHints(PUZZLE).find(
    ({ hint }, index, positions) =>
      hint.elimination && positions[index + 1].hint.placement
  );
  await continuePuzzle(app, "sudoku", PUZZLE, OPTIONS, G);
  await tapHint(app);
  await expect(getCoachMessage(app)).toContainText(/^(Hidden pair|Pair):/);
  await app.advanceTime(1000);
  await app.captureScreen("sudoku-hint");

  await tapHint(app);
  await expect(getCoachMessage(app)).toContainText("crossed out");
  await app.advanceTime(1000);
  await app.captureScreen("sudoku-second-hint");
  await app.tapButton("Fill in");
  await expect(
    app.playfield.getByRole("radio", { checked: true })
  ).toHaveAccessibleName(/column \d, \d$/);
});
