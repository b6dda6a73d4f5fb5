import { listCenters } from "../support/centers";

export const listHolePoints = (app, name) =>
  listCenters(app.playfield.getByRole("button", { name }));

/** Taps a mole if one is out, and otherwise swings the mallet at an empty hole. */
export const playMove = async (app) => {
  const [molePoint] = await listHolePoints(app, /mole$/);
  const point = molePoint ?? (await listHolePoints(app, /empty$/))[0];
  if (point) {
    await app.touch.tapPoint(point);
  }
};
