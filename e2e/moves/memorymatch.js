import { listCenters } from "../support/centers";

export const playMove = async (app, moveIndex) => {
  const points = await listCenters(
    app.playfield.getByRole("button", { name: /face down$/ })
  );
  if (points.length > 0) {
    await app.touch.tapPoint(points[(moveIndex * 7) % points.length]);
  }
};
