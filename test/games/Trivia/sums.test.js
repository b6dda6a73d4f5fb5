import { runInNewContext } from "node:vm";

import fc from "fast-check";

import { listIndexes } from "../../../src/engine/grid";
import { createGenerator } from "../../../src/engine/random";
import { createSum } from "../../../src/games/Trivia/sums";

const evaluateText = (text) =>
  runInNewContext(
    text.replaceAll("−", "-").replaceAll("×", "*").replaceAll("÷", "/")
  ) + 0;

const listSums = (tierIndex) => {
  const generator = createGenerator(1);
  return listIndexes(200).map(() => createSum(generator, tierIndex));
};

const getMeanMagnitude = (tierIndex) =>
  listSums(tierIndex).reduce((sum, { answer }) => sum + Math.abs(answer), 0) /
  200;

test("a sum's answer is the value of its text, and an integer of at most three digits", () => {
  fc.assert(
    fc.property(fc.integer(), fc.nat(9), (seed, tierIndex) => {
      const { text, answer } = createSum(createGenerator(seed), tierIndex);

      expect(answer).toBe(evaluateText(text));
      expect(String(answer)).toMatch(/^-?\d{1,3}$/);
    })
  );
});

test("each step of the explanation is a true equation", () => {
  fc.assert(
    fc.property(fc.integer(), fc.nat(9), (seed, tierIndex) => {
      for (const step of createSum(createGenerator(seed), tierIndex).steps) {
        const [left, right] = step.split("=").map(evaluateText);

        expect(left).toBe(right);
      }
    })
  );
});

test("negative answers start at the sixth maths level", () => {
  const hasNegativeAnswer = (tierIndex) =>
    listSums(tierIndex).some(({ answer }) => answer < 0);

  expect(listIndexes(10).filter(hasNegativeAnswer)).toEqual([5, 6, 7, 8, 9]);
});

test("answers grow from the first maths level to the last", () => {
  expect(getMeanMagnitude(0)).toBeLessThan(7);
  expect(getMeanMagnitude(4)).toBeGreaterThan(30);
  expect(getMeanMagnitude(9)).toBeGreaterThan(90);
});
