import { screen } from "@testing-library/react-native";

import { GAMES } from "../../src/games/catalog";
import fixture from "../fixtures/storage-v1.json";
import { advanceTime, pressControl, renderApp } from "../support/renderApp";

// Long enough for the countdown and the first steps of a real-time game.
const PLAY_MS = 2300;

test.each(
  GAMES.map(({ id }) => id).filter((id) => `savedGame.${id}` in fixture)
)("the version 1 save of %s continues and is saved again", async (gameId) => {
  const key = `savedGame.${gameId}`;
  const { storage } = await renderApp(`/play/${gameId}`, {
    records: fixture,
  });
  await advanceTime(PLAY_MS);
  expect(screen.getByTestId("playfield")).toBeOnTheScreen();

  await pressControl("Pause");
  const savedGame = storage.getRecord(key);
  expect(savedGame.sessionId).toBe(fixture[key].sessionId);
  expect(savedGame.elapsedMs).toBeGreaterThan(fixture[key].elapsedMs);
});
