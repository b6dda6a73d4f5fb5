import fc from "fast-check";

import {
  createGenerator,
  getRandomItem,
  getRandomNumber,
} from "../../../src/engine/random";
import { selectShape } from "../../../src/games/RockPaperScissors/bot";
import {
  getWinnerNumber,
  SHAPES,
} from "../../../src/games/RockPaperScissors/rules";

const ROUND_COUNT = 1500;

/** Returns the fraction of rounds that the bot wins against `getPick(roundIndex)`. */
const getBotWinRate = (difficulty, getPick) => {
  const generator = createGenerator(1);
  let history = [];
  let winCount = 0;
  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
    const botPick = selectShape({
      history,
      difficulty,
      getRandomNumber: () => getRandomNumber(generator),
    });
    const pick = getPick(roundIndex);
    winCount += getWinnerNumber([pick, botPick]) === 2 ? 1 : 0;
    history = [...history, pick].slice(-30);
  }
  return winCount / ROUND_COUNT;
};

const pickRock = () => "rock";
const pickInCycle = (roundIndex) => SHAPES[roundIndex % 3];

test("Easy learns nothing from a player who always picks rock", () => {
  expect(getBotWinRate("easy", pickRock)).toBeCloseTo(0.33, 1);
});

test("Medium learns a favourite shape", () => {
  expect(getBotWinRate("medium", pickRock)).toBeGreaterThan(0.68);
});

test("only Hard learns a repeating sequence", () => {
  expect(getBotWinRate("medium", pickInCycle)).toBeLessThan(0.4);
  expect(getBotWinRate("hard", pickInCycle)).toBeGreaterThan(0.85);
});

test("Hard has no advantage over a random player", () => {
  const generator = createGenerator(99);

  expect(
    getBotWinRate("hard", () => getRandomItem(generator, SHAPES))
  ).toBeCloseTo(0.33, 1);
});

test("any history gives one of the three shapes", () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...SHAPES)),
      fc.constantFrom("easy", "medium", "hard"),
      fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }),
      (history, difficulty, randomNumber) => {
        expect(SHAPES).toContain(
          selectShape({
            history,
            difficulty,
            getRandomNumber: () => randomNumber,
          })
        );
      }
    )
  );
});
