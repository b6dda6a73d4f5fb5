import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { createSample2048Save } from "../../dev/sample2048Save";
import { createBest, createPreferences } from "../../dev/sampleRecords";
import { GAMES } from "../../src/games/catalog";
import * as snakeRules from "../../src/games/Snake/game";
import {
  activateControl,
  advanceTime,
  pressControl,
  relaunchApp,
  renderApp,
  setAppState,
} from "../support/renderApp";

const render2048 = (records, path = "/play/2048") =>
  renderApp(path, {
    records: { "savedGame.2048": createSample2048Save(), ...records },
  });

const finish2048 = async () => {
  await pressControl("Finish");
  await advanceTime(400);
};

const touchPlayfield = async () => {
  const playArea = screen.UNSAFE_root.find(
    (node) =>
      node.type === "View" && node.props.onStartShouldSetResponderCapture
  );
  await act(async () => playArea.props.onStartShouldSetResponderCapture());
};

describe("the timer", () => {
  test("shows 0:00 after a Restart at 0:40", async () => {
    await renderApp("/play/2048");
    await advanceTime(40_000);
    expect(screen.getByLabelText("Time 0:40")).toBeOnTheScreen();
    await pressControl("Pause");
    await pressControl("Restart");
    expect(screen.getByLabelText("Time 0:00")).toBeOnTheScreen();
  });

  test("stops during Pause", async () => {
    await renderApp("/play/2048");
    await advanceTime(2000);
    await pressControl("Pause");
    await advanceTime(5000);
    await pressControl("Resume");
    expect(screen.getByLabelText("Time 0:02")).toBeOnTheScreen();
  });

  test("continues after Quit and a relaunch", async () => {
    const services = await render2048();
    await advanceTime(3000);
    await pressControl("Pause");
    await pressControl("Quit");
    await relaunchApp(services, "/play/2048");
    expect(screen.getByLabelText("Time 1:38")).toBeOnTheScreen();
  });
});

describe("Pause", () => {
  test("hides the playfield", async () => {
    await render2048();
    await pressControl("Pause");
    expect(
      screen.getByTestId("playfield", { includeHiddenElements: true })
    ).not.toBeVisible();
  });

  test("opens when the app goes to the background", async () => {
    await render2048();
    await setAppState("background");
    expect(screen.getByText("Paused")).toBeOnTheScreen();
  });

  test("opens on Android's Back button", async () => {
    const { backButton } = await render2048();
    await backButton.press();
    expect(screen.getByText("Paused")).toBeOnTheScreen();
  });
});

describe("the end of a game", () => {
  test("leaves one session and no Continue after a relaunch", async () => {
    const services = await render2048();
    await pressControl("Finish");
    await relaunchApp(services, "/game/2048");
    expect(screen.queryByLabelText("Continue")).toBeNull();
    expect(services.storage.getRecord("sessions")).toHaveLength(1);
  });

  test("acceptance check 3: celebrates 800 over a best of 500", async () => {
    await render2048({ bestScores: [createBest("2048", 500)] });
    await finish2048();
    fireEvent.press(screen.getByTestId("celebration"));
    expect(screen.getByText("2048 · 300 more than before")).toBeOnTheScreen();
  });

  test("does not celebrate a first score", async () => {
    await render2048();
    await finish2048();
    expect(screen.getByText("2048 · Your first score!")).toBeOnTheScreen();
  });

  test("is not returned to by Back from Result", async () => {
    await render2048({}, "/game/2048");
    await pressControl("Continue");
    await finish2048();
    await act(async () => router.back());
    expect(screen.getByLabelText("Play")).toBeOnTheScreen();
  });

  test.each([
    ["2027-03-10T12:00", "4 days"],
    ["2027-03-12T12:00", "1 day"],
  ])(
    "acceptance check 6: on %s turns a streak of 3 into %s",
    async (time, expectedText) => {
      jest.useFakeTimers({ now: new Date(time) });
      await render2048({
        streak: { current: 3, longest: 3, lastPlayedDate: "2027-03-09" },
      });
      await finish2048();
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    }
  );
});

describe("a real-time game", () => {
  test("waits for the first touch", async () => {
    await renderApp("/play/snake");
    await advanceTime(3000);
    expect(screen.getByLabelText("Time 0:00")).toBeOnTheScreen();
  });

  test("resumes with a countdown", async () => {
    await renderApp("/play/snake");
    await touchPlayfield();
    await pressControl("Pause");
    await pressControl("Resume");
    expect(screen.getByTestId("countdown")).toHaveTextContent("3");
  });

  test("that throws in its rules shows the error screen and keeps the points", async () => {
    jest.spyOn(console, "error").mockImplementationOnce(() => {});
    const state = {
      ...snakeRules.createInitialState({ seed: 1 }),
      score: 70,
      queuedTurns: null,
    };
    const { storage } = await renderApp("/play/snake", {
      records: {
        "savedGame.snake": { ...createSample2048Save(), score: 70, state },
      },
    });
    await advanceTime(2500);
    expect(screen.getByText("Oops!")).toBeOnTheScreen();
    expect(storage.getRecord("bestScores")).toMatchObject([
      { gameId: "snake", value: 70 },
    ]);
  });
});

describe("Quick Challenge", () => {
  const createSessions = (games, endedAt) =>
    games.map((game) => ({
      id: game.id,
      gameId: game.id,
      endedAt: new Date(endedAt).toISOString(),
    }));
  const otherGames = GAMES.filter((game) => game.id !== "2048");

  test("continues the saved game of the one game not played today", async () => {
    await render2048({ sessions: createSessions(otherGames, Date.now()) }, "/");
    await pressControl("Quick Challenge");
    expect(screen.getByLabelText("Score 800")).toBeOnTheScreen();
  });

  test("counts a game played at 23:59 as not played at 00:01", async () => {
    jest.useFakeTimers({ now: new Date("2027-03-09T23:59:30") });
    const sessions = [
      ...createSessions([{ id: "2048" }], "2027-03-09T23:59"),
      ...createSessions(otherGames, "2027-03-10T00:00:30"),
    ];
    await render2048({ sessions }, "/");
    jest.setSystemTime(new Date("2027-03-10T00:01"));
    await pressControl("Quick Challenge");
    expect(screen.getByLabelText("Score 800")).toBeOnTheScreen();
  });
});

test.each([
  ["sound", "audio", "playSound"],
  ["vibration", "haptics", "playHaptic"],
])(
  "with %s off, a move gives no such feedback",
  async (name, serviceName, method) => {
    const services = await render2048({
      preferences: createPreferences({ [name]: false }),
    });
    await activateControl("Right");
    expect(services[serviceName][method]).not.toHaveBeenCalled();
  }
);

test("a move plays its sound", async () => {
  const { audio } = await render2048();
  await activateControl("Right");
  expect(audio.playSound).toHaveBeenCalledWith("slide");
});
