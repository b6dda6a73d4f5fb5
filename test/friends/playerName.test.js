import { parsePlayerName } from "../../src/friends/playerName";

test.each(["Mia", "李明", "Zoë 2", "अनिल", "مريم", "Sixteen letters1"])(
  "accepts %s",
  (name) => {
    expect(parsePlayerName(name)).toBe(name);
  }
);

test("trims surrounding spaces", () => {
  expect(parsePlayerName("  Mia ")).toBe("Mia");
});

test("composes a decomposed accent", () => {
  expect(parsePlayerName("Zoe\u0308")).toBe("Zo\u00eb");
});

test("turns an ideographic space into a plain one", () => {
  expect(parsePlayerName("山田\u3000花")).toBe("山田 花");
});

test("counts code points, not UTF-16 units", () => {
  expect(parsePlayerName("𠮷".repeat(16))).toBe("𠮷".repeat(16));
});

test.each([
  ["one character", "M"],
  ["17 characters", "Seventeen letters"],
  ["only spaces", "    "],
  ["punctuation", "Mia!"],
  ["an emoji", "Mia😀"],
  ["a line break", "Mi\na"],
  ["a zero-width space", "Mi\u200ba"],
  ["Hangul fillers", "\u3164\u3164"],
  ["only combining marks", "\u0301\u0301"],
  ["a megabyte of text", "a".repeat(1e6)],
  ["a number", 42],
])("rejects %s", (_, text) => {
  expect(parsePlayerName(text)).toBeNull();
});
