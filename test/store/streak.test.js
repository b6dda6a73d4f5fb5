import { execFileSync } from "node:child_process";

import { getStreakLength, updateStreak } from "../../src/store/streak";

const STREAK = { current: 3, longest: 5, lastPlayedDate: "2027-01-09" };

test("the first session starts a streak", () => {
  expect(
    updateStreak({ current: 0, longest: 0, lastPlayedDate: null }, "2027-01-10")
  ).toEqual({
    current: 1,
    longest: 1,
    lastPlayedDate: "2027-01-10",
  });
});

test("the next day adds one", () => {
  expect(updateStreak(STREAK, "2027-01-10").current).toBe(4);
});

test("a missed day restarts the streak and keeps the longest", () => {
  expect(updateStreak(STREAK, "2027-01-11")).toMatchObject({
    current: 1,
    longest: 5,
  });
});

test("the longest streak follows the current one", () => {
  expect(updateStreak({ ...STREAK, current: 5 }, "2027-01-10").longest).toBe(6);
});

test.each([
  ["the same day", "2027-01-09"],
  ["an earlier day", "2027-01-08"],
])("%s changes nothing", (_, currentDate) => {
  expect(updateStreak(STREAK, currentDate)).toEqual(STREAK);
});

test.each([
  ["2027-01-10", 3],
  ["2027-01-11", 0],
])("on %s the streak is displayed as %d", (currentDate, expectedLength) => {
  expect(getStreakLength(STREAK, currentDate)).toBe(expectedLength);
});

// Jest cannot change the time zone of its own process.
test.each([
  ["America/New_York", ["2027-03-13", "2027-03-14", "2027-03-15"]],
  ["Europe/London", ["2027-10-30", "2027-10-31", "2027-11-01"]],
  ["America/Santiago", ["2027-09-04", "2027-09-05", "2027-09-06"]],
])("a streak crosses a daylight-saving change in %s", (timeZone, dates) => {
  const script = `
    const { updateStreak } = require("./src/store/streak");
    const initialStreak = { current: 0, longest: 0, lastPlayedDate: null };
    process.stdout.write(String(${JSON.stringify(dates)}.reduce(updateStreak, initialStreak).current));`;
  const output = execFileSync(
    process.execPath,
    ["-r", "esbuild-register", "-e", script],
    {
      env: { ...process.env, TZ: timeZone },
      encoding: "utf8",
    }
  );
  expect(output).toBe("3");
});
