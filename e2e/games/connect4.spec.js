import { selectColumn } from "../../src/games/ConnectFour/bot";
import { expect, test } from "../support/fixtures";
import { getColumn } from "../support/lineGames";

const dropDiscs = async (app, columns) => {
  for (const column of columns) {
    await getColumn(app, column).tap();
  }
};

const playSoloTurn = async (app, column) => {
  await dropDiscs(app, [column]);
  await app.advanceTime(1250);
};

test("Connect Four plays by touch from Game Detail to Result", async ({
  app,
}) => {
  await app.startGame("connect4", { hasFakeClock: true });
  await app.advanceTime(500);
  await app.captureScreen("connect4-start");

  await playSoloTurn(app, 3);
  await playSoloTurn(app, 2);
  await app.captureScreen("connect4-play");
  while (await app.getText("Your turn").isVisible()) {
    const { board } = await app.readSavedG("connect4");
    const column = selectColumn({
      board,
      playerNumber: 1,
      difficulty: "hard",
      getRandomNumber: () => 0,
    });
    await playSoloTurn(app, column);
  }
  await expect(app.getText("You win!")).toBeVisible();
  await app.captureScreen("connect4-end");

  await app.waitForResult();
  await expect(app.page.getByText(/^You won with \d+ discs/)).toBeVisible();
  await app.captureScreen("connect4-result");
});

test("the preview follows the finger, and the disc drops where it lifts", async ({
  app,
}) => {
  await app.startGame("connect4", { choices: ["Two players"] });
  await dropDiscs(app, [3, 3, 2, 4, 4, 2]);
  await app.touch.pressFinger(await app.getBoardPoint(0.1, 0.5));
  await expect(app.page.getByTestId("column-preview")).toBeVisible();
  await app.touch.moveFinger(await app.getBoardPoint(0.77, 0.5));
  await app.touch.releaseFinger();

  await expect(app.getButton("Column 6, from the bottom: Red")).toBeVisible();
  await expect(app.getButton("Column 1, empty")).toBeVisible();
  await expect(app.page.getByTestId("column-preview")).toBeHidden();

  await app.touch.pressFinger(await app.getBoardPoint(0.23, 0.5));
  await app.captureScreen("connect4-preview");
});

test("a full column costs no turn, and two players keep a tally", async ({
  app,
}) => {
  await app.startGame("connect4", { choices: ["Two players"] });
  await dropDiscs(app, [0, 0, 0, 0, 0, 0, 0]);
  await expect(app.page.getByText(/^Player 1: /)).toBeVisible();

  await dropDiscs(app, [1, 1, 2, 2, 3]);
  await expect(app.getText("1 win")).toBeVisible();
  await app.captureScreen("connect4-two-players");
  await app.tapButton("Next round");
  await expect(app.page.getByText(/^Player 2: /)).toBeVisible();
});
