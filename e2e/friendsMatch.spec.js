import { expect, test } from "./support/fixtures";
import {
  captureState,
  hostMatch,
  playTurns,
  requestRoom,
  waitForText,
} from "./support/friends";
import { getCell, getColumn } from "./support/lineGames";

// The simulated friend always plays the lowest legal cell or column.
const WINNING_CELLS = [2, 4, 6];
const DRAWING_CELLS = [1, 3, 4, 6, 8];
const LOBBY_CAPTION = "Open a room";

const markCells = (app, cells) =>
  playTurns(
    app,
    cells.map((cell) => getCell(app, cell))
  );

const dropDiscs = (app, columns) =>
  playTurns(
    app,
    columns.map((column) => getColumn(app, column))
  );

test("acceptance check 9, host: Accept starts Connect Four on the host's turn", async ({
  app,
}) => {
  await hostMatch(app, "friends", "Connect Four");
  await expect(app.getText("Maya")).toBeVisible();
  await expect(app.getText("Your turn")).toBeVisible();
  await dropDiscs(app, [3, 2, 4]);
  await captureState(app, "match-your-turn", "Your turn");
  await dropDiscs(app, [5]);
  await captureState(app, "match-win", "You win!");

  await app.tapButton("Rematch");
  await waitForText(app, "It's Maya's turn");
  await expect(app.getText("1 win")).toBeVisible();
});

test("acceptance check 9, guest: the board appears on the host's turn", async ({
  app,
}) => {
  await requestRoom(app, "friends");
  await waitForText(app, "It's Maya's turn");
  await expect(getColumn(app, 3)).toBeDisabled();
  await app.captureScreen("friends-match-their-turn");
  await dropDiscs(app, [3, 4, 4]);
  await captureState(app, "match-loss", "Maya wins!");
  expect(await app.readRecord("sessions")).toMatchObject([
    { gameId: "connect4", mode: "friends", result: "lose" },
  ]);
});

test("a full board is a draw", async ({ app }) => {
  await hostMatch(app, "friends", "Tic-Tac-Toe");
  await markCells(app, DRAWING_CELLS);
  await captureState(app, "match-draw", "It's a draw!");
});

test("Rematch answers the friend's offer with a new round", async ({ app }) => {
  await hostMatch(app, "friends-rematch-offered", "Tic-Tac-Toe");
  await markCells(app, WINNING_CELLS);
  await captureState(app, "match-rematch-offered", /Maya wants a rematch!$/);
  await app.tapButton("Rematch");
  await expect(app.getButton("Row 2, column 2, empty")).toBeVisible();
});

test("when the friend leaves after a round, the result stays and Rematch is off", async ({
  app,
}) => {
  await hostMatch(app, "friends-left-after-round", "Tic-Tac-Toe");
  await markCells(app, WINNING_CELLS);
  await app.advanceTime(500);
  await app.tapButton("Rematch");
  await captureState(app, "match-rematch-asked", /^Waiting for Maya/);
  await captureState(app, "match-left-after-round", "You win! Maya has left.");
  await expect(app.getButton("Rematch")).toBeDisabled();
  await app.tapButton("Leave");
  await waitForText(app, LOBBY_CAPTION);
});

test("Back asks before leaving a match", async ({ app }) => {
  await hostMatch(app, "friends", "Tic-Tac-Toe");
  await app.page.keyboard.press("Escape");
  await captureState(app, "match-leave", "Leave the match?");
  await app.tapButton("Leave");
  await waitForText(app, LOBBY_CAPTION);
});

test("a friend who leaves during a round ends the match", async ({ app }) => {
  await hostMatch(app, "friends-left", "Tic-Tac-Toe");
  await markCells(app, [4]);
  await captureState(app, "match-friend-left", "Friend left");
  await app.tapButton("Back to lobby");
  await waitForText(app, LOBBY_CAPTION);
});

for (const [side, startMatch] of Object.entries({
  host: (app, scenario) => hostMatch(app, scenario, "Connect Four"),
  guest: requestRoom,
})) {
  test(`acceptance check 11, ${side}: a silent friend is disconnected within 15 s`, async ({
    app,
  }) => {
    await startMatch(app, "friends-disconnected");
    await dropDiscs(app, [3]);
    // The friend's Wi-Fi goes off 1.5 s after that move.
    await app.advanceTime(1250);
    await app.page.clock.fastForward(10_000);
    await app.advanceTime(5000);
    await expect(app.getText("Friend disconnected")).toBeVisible();
    await captureState(
      app,
      `match-disconnected-${side}`,
      "Friend disconnected"
    );
    await app.tapButton("Back to lobby");
    await waitForText(app, LOBBY_CAPTION);
  });
}
