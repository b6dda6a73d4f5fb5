import { createTurnBasedSave } from "../../dev/sampleSaves";
import { createGame } from "../../src/games/MemoryMatch/game";
import { PICTURE_IDS } from "../../src/games/MemoryMatch/pictures";
import { expect, test } from "../support/fixtures";
import { continueSavedGame } from "../support/savedGames";

// Long enough for the flip and the floating label, but not for a mismatch to hide.
const FLIP_MS = 950;

const getFaceDownCards = (app) =>
  app.playfield.getByRole("button", {
    name: /^Row \d, column \d, face down$/,
  });

const flipCards = async (app, cardIndexes) => {
  const cards = app.playfield.getByRole("button", { name: /^Row \d, column/ });
  for (const cardIndex of cardIndexes) {
    await cards.nth(cardIndex).tap();
  }
  await app.advanceTime(FLIP_MS);
};

/** Lists the two card indexes of each pair, in the order of their first cards. */
const listPairs = ({ cards }) =>
  [...new Set(cards.map((card) => card.pictureId))].map((pictureId) =>
    [...cards.keys()].filter((index) => cards[index].pictureId === pictureId)
  );

test("Memory Match plays from Game Detail to Result", async ({ app }) => {
  await app.startGame("memorymatch", { hasFakeClock: true });
  await expect(getFaceDownCards(app)).toHaveCount(6);
  await app.advanceTime(400);
  await app.captureScreen("memorymatch-start");

  await flipCards(app, [0]);
  const pairs = listPairs(await app.readSavedG("memorymatch"));
  await flipCards(app, [pairs[1][0]]);
  await expect(getFaceDownCards(app)).toHaveCount(4);
  await flipCards(app, [pairs[2][0]]);
  await expect(getFaceDownCards(app)).toHaveCount(5);

  await flipCards(app, [pairs[2][1], pairs[0][0]]);
  await app.captureScreen("memorymatch-play");
  await flipCards(app, [pairs[1][0]]);
  await app.advanceTime(500);
  await expect(getFaceDownCards(app)).toHaveCount(4);

  await flipCards(app, [...pairs[0], ...pairs[1]]);
  await app.captureScreen("memorymatch-end");
  await app.waitForResult();
  await expect(app.getButton("Next level")).toBeVisible();
  await app.captureScreen("memorymatch-result");
  expect(await app.readRecord("bestScores")).toMatchObject([
    { gameId: "memorymatch", level: 1, value: 5 },
  ]);
});

test("two players continue the last level and the one with more pairs wins", async ({
  app,
}) => {
  const options = { mode: "local2p", level: 12 };
  const cards = [...PICTURE_IDS, ...PICTURE_IDS].map((pictureId, index) => ({
    pictureId,
    ownerIndex: index % 18 < 2 ? null : index % 2,
  }));
  const savedGame = createTurnBasedSave(
    createGame(options),
    { cards, score: 40 },
    { options }
  );
  await continueSavedGame(app, "memorymatch", savedGame);
  await app.advanceTime(500);

  await flipCards(app, [0, 1]);
  await app.advanceTime(500);
  await expect(app.getText("Player 2, your turn")).toBeVisible();
  await flipCards(app, [0, 18]);
  await expect(app.getText("A pair! Player 2 goes again")).toBeVisible();
  await app.captureScreen("memorymatch-two-players");

  await flipCards(app, [1, 19]);
  await app.waitForResult();
  await expect(app.getText("Player 2 wins!")).toBeVisible();
});
