import { selectChallengeGame } from "../../src/screens/Home/quickChallenge";
import { filterGames } from "../../src/screens/Home/search";

const GAMES = [
  { id: "tictactoe", title: "Tic-Tac-Toe", category: "classic" },
  { id: "minesweeper", title: "Minesweeper", category: "puzzle" },
  { id: "snake", title: "Snake", category: "arcade" },
];

test.each([
  ["tic tac", null, ["tictactoe"]],
  ["  MINE ", null, ["minesweeper"]],
  ["snáke!", null, ["snake"]],
  ["ｓｎａｋｅ", null, ["snake"]],
  ["n", "arcade", ["snake"]],
  ["", "puzzle", ["minesweeper"]],
  ["蛇", null, []],
])("query %j in category %s finds %j", (query, category, expectedIds) => {
  expect(filterGames(GAMES, query, category).map(({ id }) => id)).toEqual(
    expectedIds
  );
});

const listChallengeIds = (playedGameIds) =>
  new Set(
    Array.from(
      { length: 50 },
      (_, seed) => selectChallengeGame(GAMES, playedGameIds, seed).id
    )
  );

test("Quick Challenge picks only games not played today", () => {
  expect(listChallengeIds(["snake"])).toEqual(
    new Set(["tictactoe", "minesweeper"])
  );
});

test("Quick Challenge picks any game once all were played", () => {
  expect(listChallengeIds(["tictactoe", "minesweeper", "snake"]).size).toBe(3);
});
