// Drives Cat Numbers and Sudoku through the labels of their cells and keys.
import { createTurnBasedSave } from "../../dev/sampleSaves";
import { getColumn, getRow } from "../../src/engine/grid";
import { createPuzzleGame } from "../../src/engine/numberPuzzle/game";

import { tapMatch } from "./centers";
import { expect } from "./fixtures";
import { continueSavedGame } from "./savedGames";

export const getCell = (app, { grid }, cell) =>
  app.playfield.getByLabel(
    `Row ${getRow(grid, cell) + 1}, column ${getColumn(grid, cell) + 1},`
  );

export const getKey = (app, value) =>
  app.playfield.getByLabel(new RegExp(`^(Cat|Number) ${value}`));

export const getCoachMessage = (app) => app.page.getByTestId("coach-message");

export const getNotesSwitch = (app) =>
  app.page.getByRole("switch", { name: "Notes" });

export const tapHint = (app) => app.tapButton("Hint, adds 30 seconds");

export const enterValue = async (app, puzzle, cell, value) => {
  await getCell(app, puzzle, cell).tap();
  await getKey(app, value).tap();
};

export const listEmptyCells = ({ cells, givens }) =>
  cells.filter((cell) => givens[cell] === 0);

/** Taps the star of a level 1 prompt, and then the key that the mascot names. */
export const followPrompt = async (app) => {
  await expect(getCoachMessage(app)).toContainText("Tap the star");
  await app.playfield.getByLabel("marked by the hint").tap();
  await expect(getCoachMessage(app)).not.toContainText("Tap the star");
  const [value] = (await getCoachMessage(app).textContent()).match(/\d/);
  await getKey(app, value).tap();
};

/** Enters the rest of the solution of a game that is past its prompts, one locked value at a time. */
export const finishPuzzle = async (app, gameId, createPuzzle) => {
  const { options } = await app.readRecord(`savedGame.${gameId}`);
  const puzzle = createPuzzle(options);
  const { values } = await app.readSavedG(gameId);
  const emptyCells = puzzle.cells.filter((cell) => values[cell] === 0);
  await getCell(app, puzzle, puzzle.givens.findIndex(Boolean)).tap();
  for (const value of new Set(
    emptyCells.map((cell) => puzzle.solution[cell])
  )) {
    await getKey(app, value).tap();
    for (const cell of emptyCells.filter(
      (index) => puzzle.solution[index] === value
    )) {
      await getCell(app, puzzle, cell).tap();
    }
  }
};

export const readCellLabels = (app) =>
  app.playfield
    .getByRole("radio")
    .evaluateAll((cells) => cells.map((cell) => cell.ariaLabel));

/** Taps Continue on a save of `puzzle`, the one of `options`, with `fields` replaced in G. */
export const continuePuzzle = async (app, gameId, puzzle, options, fields) => {
  const game = createPuzzleGame(puzzle);
  const savedGame = createTurnBasedSave(game, fields, { options });
  await continueSavedGame(app, gameId, savedGame);
  await app.waitForRender();
};

/** Selects an empty cell, enters a 1 there, and erases it, over three moves. */
export const playMove = (app, moveIndex) => {
  const targets = [
    app.playfield.getByLabel(/^Row \d, column \d, empty/),
    getKey(app, 1),
    app.getButton("Erase"),
  ];
  return tapMatch(app, targets[moveIndex % targets.length], moveIndex);
};
