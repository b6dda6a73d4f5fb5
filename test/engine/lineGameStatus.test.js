import { getRoundStatus } from "../../src/engine/LineGamePlayfield/status";
import { DEFINITION } from "../../src/games/TicTacToe/game";

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "en", languageTag: "en-US" }],
}));

const getMessage = (board, difficulty) =>
  getRoundStatus({
    definition: DEFINITION,
    options: { mode: "solo", difficulty },
    G: { board, roundOutcome: null },
    turnNumber: 1,
    scope: "games.tictactoe",
  }).message;

test("Easy points out a win ahead of a block", () => {
  expect(getMessage([1, 1, 0, 2, 2, 0, 0, 0, 0], "easy")).toBe(
    "You can win now! Can you see where?"
  );
});

test("Easy warns of the computer's winning move", () => {
  expect(getMessage([1, 0, 0, 2, 2, 0, 0, 0, 1], "easy")).toBe(
    "Watch out! Block the computer's line."
  );
});

test("Medium gives no hint", () => {
  expect(getMessage([1, 1, 0, 2, 2, 0, 0, 0, 0], "medium")).toBe(
    "Tap a square to mark it"
  );
});
