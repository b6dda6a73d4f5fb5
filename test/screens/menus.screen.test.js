import { fireEvent, screen } from "@testing-library/react-native";

import {
  createBest,
  createLevelProgress,
  createStreakRecords,
} from "../../dev/sampleRecords";
import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderApp,
} from "../support/renderApp";

const createRecords = () => ({
  bestScores: [createBest("snake", 310)],
  levelProgress: [createLevelProgress("sudoku", 24)],
  ...createStreakRecords(3),
});

describe("Home", () => {
  test("Clear resets the search and the category", async () => {
    await renderApp();
    await pressControl("Word");
    fireEvent.changeText(screen.getByLabelText("Search games"), "snake");
    await pressControl("Clear");
    expect(screen.getByLabelText("All")).toBeChecked();
    expect(screen.getByLabelText("Search games")).toHaveDisplayValue("");
  });

  test("a streak lapses at midnight without a relaunch", async () => {
    jest.useFakeTimers({ now: new Date("2027-03-09T23:59:59") });
    await renderApp("/", { records: createStreakRecords(3) });
    await advanceTime(1500);
    expect(screen.getByLabelText("Progress. Streak: 0 days")).toBeOnTheScreen();
  });
});

describe("the level picker", () => {
  test("locks the levels after the current one", async () => {
    await renderApp("/game/sudoku", { records: createRecords() });
    expect(screen.getByLabelText("Level 25, locked")).toBeDisabled();
  });

  test("pages back to completed levels", async () => {
    await renderApp("/game/sudoku", { records: createRecords() });
    await pressControl("Earlier levels");
    expect(screen.getByLabelText("Level 15, done")).toBeEnabled();
  });
});

describe("Settings", () => {
  test("a switch keeps its state after a relaunch", async () => {
    const services = await renderApp("/settings");
    await pressControl("Sound");
    await relaunchApp(services, "/settings");
    expect(screen.getByLabelText("Sound")).not.toBeChecked();
  });

  test("a name is stored trimmed", async () => {
    const { storage } = await renderApp("/settings");
    await pressControl("Player name. Not set yet");
    fireEvent.changeText(screen.getByPlaceholderText("Your name"), " Zoë ");
    await pressControl("Save");
    expect(storage.getRecord("preferences").playerName).toBe("Zoë");
  });

  test("cancelling a reset keeps the scores", async () => {
    const { storage } = await renderApp("/settings", {
      records: createRecords(),
    });
    await pressControl("Reset scores");
    await pressControl("Cancel");
    expect(storage.getRecord("bestScores")).toHaveLength(1);
  });
});

describe("Progress", () => {
  const renderAfterReset = async () => {
    const services = await renderApp("/settings", { records: createRecords() });
    await pressControl("Reset scores");
    await pressControl("Confirm");
    await relaunchApp(services, "/progress");
  };

  test("counts the completed levels of a puzzle", async () => {
    await renderApp("/progress", { records: createRecords() });
    expect(screen.getByLabelText("Sudoku. 23 of 60 done")).toBeOnTheScreen();
  });

  test("acceptance check 12: has no score and no streak after a reset", async () => {
    await renderAfterReset();
    expect(screen.getByText("No scores yet")).toBeOnTheScreen();
    expect(screen.getAllByText("0 days")).toHaveLength(2);
  });

  test("keeps the days played after a reset", async () => {
    await renderAfterReset();
    expect(screen.getAllByLabelText(/\d, played$/)).toHaveLength(3);
  });
});
