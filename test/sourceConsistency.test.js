import { readdirSync, readFileSync } from "node:fs";

import { FEEDBACK_HAPTICS } from "../src/constants/feedback";
import en from "../src/locales/en";

const sourceText = readdirSync("src", { recursive: true })
  .filter((file) => file.endsWith(".js"))
  .map((file) => readFileSync(`src/${file}`, "utf8"))
  .join("\n");

const listMatches = (pattern) =>
  [...sourceText.matchAll(pattern)].map((match) => match[1]);

test("every feedback event has a sound, and every sound an event", () => {
  expect(readdirSync("assets/sounds").sort()).toEqual(
    Object.keys(FEEDBACK_HAPTICS)
      .map((name) => `${name}.wav`)
      .sort()
  );
});

test("every literal feedback name is a known event", () => {
  const names = listMatches(
    /(?:playFeedback\(|emitFeedback\(state, |feedback=)"(\w+)"/g
  );
  expect(names.filter((name) => !(name in FEEDBACK_HAPTICS))).toEqual([]);
});

test("every literal message key has a string", () => {
  const findMessage = (key) =>
    key.split(".").reduce((scope, name) => scope?.[name], en);
  const keys = listMatches(/(?:formatMessage\(\s*|key: )"(\w+\.[\w.]+)"/g);
  expect(keys.filter((key) => findMessage(key) === undefined)).toEqual([]);
});

test.each(Object.entries(en.games))(
  "%s has two lines of rules and some help",
  (_, { rules, help }) => {
    expect([rules.length, help.length > 0]).toEqual([2, true]);
  }
);

test("every game has a moves file for the random-input test and the benchmark", () => {
  expect(readdirSync("e2e/moves").sort()).toEqual(
    Object.keys(en.games)
      .map((gameId) => `${gameId}.js`)
      .sort()
  );
});
