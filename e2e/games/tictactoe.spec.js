import { selectCell } from "../../src/games/TicTacToe/bot";
import { expect, test } from "../support/fixtures";
import { getCell } from "../support/lineGames";

const COMPUTER_TURN_MS = 1000;

const markCell = async (app, cell) => {
  await getCell(app, cell).tap();
  await app.advanceTime(COMPUTER_TURN_MS);
};

test("Tic-Tac-Toe plays by touch from Game Detail to Result", async ({
  app,
}) => {
  await app.startGame("tictactoe", { hasFakeClock: true });
  await app.advanceTime(500);
  await expect(app.getButton("Finish")).toBeDisabled();
  await app.captureScreen("tictactoe-start");

  await markCell(app, 0);
  await app.captureScreen("tictactoe-play");
  let G = await app.readSavedG("tictactoe");
  while (!G.roundOutcome) {
    const cell = selectCell({
      board: G.board,
      playerNumber: 1,
      difficulty: "hard",
      getRandomNumber: () => 0,
    });
    await markCell(app, cell);
    G = await app.readSavedG("tictactoe");
  }
  await expect(app.getText("You win!")).toBeVisible();
  await expect(
    app.page.getByRole("img", { name: "Round 1: X won" })
  ).toBeVisible();
  await app.captureScreen("tictactoe-end");

  await app.tapButton("Next round");
  await expect(app.getText("The computer is thinking…")).toBeVisible();
  await app.tapButton("Finish");
  await app.waitForResult();
  await expect(app.page.getByTestId("result-score")).toHaveText("100");
  await app.captureScreen("tictactoe-result");
});

test("taps during the computer's turn do nothing, and a relaunch resumes that turn", async ({
  app,
}) => {
  await app.startGame("tictactoe", { hasFakeClock: true });
  await getCell(app, 4).tap();
  await getCell(app, 0).tap({ force: true });
  expect((await app.readSavedG("tictactoe")).board).toEqual([
    0, 0, 0, 0, 1, 0, 0, 0, 0,
  ]);

  await app.relaunch("/game/tictactoe");
  await app.tapButton("Continue");
  await app.playfield.waitFor();
  await app.advanceTime(COMPUTER_TURN_MS);
  await expect(app.page.getByRole("button", { name: /, O$/ })).toHaveCount(1);
});

test("two players keep a tally in Tic-Tac-Toe", async ({ app }) => {
  await app.startGame("tictactoe", { choices: ["Two players"] });
  for (const cell of [0, 4, 1, 2, 8, 6]) {
    await getCell(app, cell).tap();
  }
  await expect(app.getText("1 win")).toBeVisible();
  await app.captureScreen("tictactoe-two-players");
  await app.tapButton("Finish");
  await app.waitForResult();
  await expect(
    app.page.getByRole("heading", { name: "Player 2 wins!" })
  ).toBeVisible();
});
