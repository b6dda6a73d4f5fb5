import { readdirSync, readFileSync } from "node:fs";

import { listNonWorkletCalls } from "./workletCalls";

test("no worklet in the app calls a function that is not a worklet", () => {
  const calls = readdirSync("src", { recursive: true })
    .filter((file) => file.endsWith(".js"))
    .map((file) => `src/${file}`)
    .flatMap((file) => listNonWorkletCalls(file, readFileSync(file, "utf8")));
  expect(calls).toEqual([]);
});

test.each([
  ["an animated style", "useAnimatedStyle(() => mixColors())"],
  ["a gesture callback", "Gesture.Tap().onEnd(() => mixColors())"],
])(
  "the check finds an imported plain function called from %s",
  (_, statement) => {
    const sourceText = `import { mixColors } from "./constants/colors"; ${statement}`;
    expect(listNonWorkletCalls("src/example.js", sourceText)).toEqual([
      "src/example.js: mixColors",
    ]);
  }
);
