import { listCenters } from "../support/centers";

const KEY_CYCLE = [
  "Left",
  "Turn",
  "Left",
  "Right",
  "Turn",
  "Right",
  "Right",
  "Left",
];

export const playMove = async (app, moveIndex) => {
  const key = app.getButton(KEY_CYCLE[moveIndex % KEY_CYCLE.length]);
  const [point] = await listCenters(key);
  if (point) {
    await app.touch.tapPoint(point);
  }
};
