import { createBest, createSavedGame } from "../../dev/sampleRecords";
import { scoresReset } from "../../src/store/actions";
import { selectLatestBestScore } from "../../src/store/bestScores";
import { savePlayerName } from "../../src/store/thunks";
import { createMemoryStorage } from "../support/memoryStorage";

import { finishSession, launchStore, waitForWrites } from "./support";

const launchWithBest = (value) =>
  launchStore(
    createMemoryStorage({ bestScores: [createBest("snake", value)] })
  );

const getBestValues = (store) =>
  store.getState().bestScores.map((best) => best.value);

describe("best scores", () => {
  test("the first score is a best with no previous one to celebrate", async () => {
    const store = await launchStore();
    await finishSession(store, { score: 40 });
    expect(store.getState().transient.lastResult).toMatchObject({
      isNewBest: true,
      previousBestValue: null,
    });
  });

  test.each([
    ["higher", 251, 251],
    ["higher", 249, 250],
    ["lower", 249, 249],
    ["lower", 300, 250],
  ])(
    "where %s is better, %d after 250 leaves %d",
    async (scoreDirection, score, expectedBest) => {
      const store = await launchWithBest(250);
      await finishSession(store, { score, scoreDirection });
      expect(getBestValues(store)).toEqual([expectedBest]);
    }
  );

  test("an equal score is not a new best", async () => {
    const store = await launchWithBest(250);
    await finishSession(store, { score: 250 });
    expect(store.getState().transient.lastResult.isNewBest).toBe(false);
  });

  test("a lost lower-is-better game sets no best", async () => {
    const store = await launchStore();
    await finishSession(store, { scoreDirection: "lower", result: "lose" });
    expect(getBestValues(store)).toEqual([]);
  });

  test("a lost lower-is-better game counts for the streak", async () => {
    const store = await launchStore();
    await finishSession(store, { scoreDirection: "lower", result: "lose" });
    expect(store.getState().streak.current).toBe(1);
  });

  test.each(["local2p", "friends"])(
    "a %s session changes no best, streak or level",
    async (mode) => {
      const store = await launchStore();
      await finishSession(store, { mode, level: 1, result: "win" });
      expect(store.getState()).toMatchObject({
        bestScores: [],
        streak: { current: 0 },
        levelProgress: [],
      });
    }
  );

  test("a game's card shows the best of its highest level", async () => {
    const store = await launchStore();
    await finishSession(store, { level: 2, score: 20 });
    await finishSession(store, { level: 1, score: 90 });
    expect(selectLatestBestScore(store.getState(), "snake").value).toBe(20);
  });
});

describe("levels", () => {
  test.each([
    [1, 2],
    [3, 3],
  ])(
    "winning level %d of 3 unlocks up to level %d",
    async (level, highestUnlocked) => {
      const store = await launchStore();
      await finishSession(store, { level, result: "win" });
      expect(store.getState().levelProgress).toEqual([
        { gameId: "snake", highestUnlocked, completed: [level] },
      ]);
    }
  );

  test("losing a level unlocks nothing", async () => {
    const store = await launchStore();
    await finishSession(store, { level: 1, result: "lose" });
    expect(store.getState().levelProgress).toEqual([]);
  });

  test("replaying an early level locks nothing", async () => {
    const store = await launchStore();
    await finishSession(store, { level: 2, result: "win" });
    await finishSession(store, { level: 1, result: "win" });
    expect(store.getState().levelProgress[0].highestUnlocked).toBe(3);
  });
});

test("the session list keeps the newest 200", async () => {
  const store = await launchStore();
  for (let score = 1; score <= 203; score += 1) {
    await finishSession(store, { score });
  }
  const { sessions } = store.getState();
  expect([sessions.length, sessions[0].score]).toEqual([200, 4]);
});

test("renaming keeps the player ID", async () => {
  const store = await launchStore();
  store.dispatch(savePlayerName("Mia"));
  const { playerId } = store.getState().preferences;
  store.dispatch(savePlayerName("Leo"));
  expect(store.getState().preferences).toMatchObject({
    playerName: "Leo",
    playerId,
  });
});

test("a reset removes the keys of bests, streak, levels and saved games, and no other", async () => {
  const storage = createMemoryStorage({
    "savedGame.sudoku": createSavedGame({}),
  });
  const store = await launchStore(storage);
  store.dispatch(savePlayerName("Mia"));
  await finishSession(store, { level: 1, result: "win" });

  store.dispatch(scoresReset());
  await waitForWrites();

  expect([...storage.items.keys()].sort()).toEqual([
    "playedDates",
    "preferences",
    "schemaVersion",
    "sessions",
  ]);
});
