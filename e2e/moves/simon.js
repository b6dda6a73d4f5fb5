import { createGenerator, getRandomInteger } from "../../src/engine/random";
import { PAD_COUNT } from "../../src/games/Simon/game";

/** Returns the pad at `sequenceIndex` in the first game that the preview starts with `seed`. */
const getSequencePad = (seed, sequenceIndex) => {
  const generator = createGenerator(seed);
  return Array.from({ length: sequenceIndex + 1 }, () =>
    getRandomInteger(generator, 0, PAD_COUNT - 1)
  ).at(-1);
};

export const playMove = async (app) => {
  const isReady = await app.getText("Tap to start").isVisible();
  if (!isReady && !(await app.getText("Your turn").isVisible())) {
    return;
  }
  const label = await app.page
    .getByLabel(/^Round \d/)
    .getAttribute("aria-label");
  const pad = getSequencePad(
    Number(app.query.get("seed")),
    Number(label.match(/(\d+) of/)[1])
  );
  await app.touch.tapPoint(
    await app.getBoardPoint(pad % 2 ? 0.75 : 0.25, pad < 2 ? 0.25 : 0.75)
  );
};
