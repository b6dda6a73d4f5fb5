import { listViolations } from "./support/accessibility";
import { expect, test } from "./support/fixtures";

const getCards = (app) =>
  app.page.getByRole("button", { name: /\. (Not played yet|Best|No score)/ });

const searchGames = (app, query) =>
  app.page.getByRole("textbox", { name: "Search games" }).fill(query);

test('acceptance check 2: "mine" shows only Minesweeper', async ({ app }) => {
  await app.open();
  await app.captureScreen("home-fresh");
  await searchGames(app, "mine");
  await expect(getCards(app)).toHaveText([/^Minesweeper/]);
  await app.captureScreen("home-search");
});

test('acceptance check 2: "zzz" shows "No games found"', async ({ app }) => {
  await app.open();
  await searchGames(app, "zzz");
  await expect(app.getText("No games found")).toBeVisible();
  await app.advanceTime(400);
  await app.captureScreen("home-no-match");
});

test("the last category is remembered after a relaunch", async ({ app }) => {
  await app.open();
  await app.page.getByRole("radio", { name: "Word" }).tap();
  await app.relaunch();
  await expect(getCards(app)).toHaveText([/^Five Letters/, /^Hangman/]);
});

test("a card with a saved game leads to Continue", async ({ app }) => {
  await app.open("/", { scenario: "game-in-progress" });
  await app.captureScreen("home-continue");
  await app.tapButton("2048. Best 500. Continue");
  await expect(app.getButton("Continue")).toBeVisible();
});

test("the level picker opens at the current level", async ({ app }) => {
  await app.open("/game/catnumbers", { scenario: "game-in-progress" });
  await expect(
    app.page.getByRole("radio", { name: "Level 8", exact: true })
  ).toBeChecked();
  await app.captureScreen("detail-levels");
});

test("two-player mode hides the computer's difficulty", async ({ app }) => {
  await app.open("/game/connect4");
  await app.captureScreen("detail-opponents");
  await app.page.getByRole("radio", { name: "Two players" }).tap();
  await expect(app.page.getByRole("radio", { name: "Hard" })).toBeHidden();
});

for (const [name, path, title] of [
  ["route", "/nowhere", "Nothing here"],
  ["game", "/game/chess", "No such game"],
  ["level", "/play/sudoku?level=3", "Level locked"],
]) {
  test(`an unavailable ${name} leads Home`, async ({ app }) => {
    await app.open(path);
    await expect(app.getText(title)).toBeVisible();
    await app.captureScreen(`problem-${name}`);
    await app.tapButton("Home");
    await expect(app.getButton("Quick Challenge")).toBeVisible();
  });
}

for (const path of [
  "/",
  "/game/memorymatch",
  "/settings",
  "/progress",
  "/play/2048",
]) {
  test(`axe finds no serious violation at ${path}`, async ({ app }) => {
    await app.open(path, { scenario: "game-in-progress" });
    expect(await listViolations(app)).toEqual([]);
  });
}
