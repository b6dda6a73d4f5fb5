import { tapMatch } from "../support/centers";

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

export const playMove = (app, moveIndex) =>
  tapMatch(app, app.getButton(KEY_CYCLE[moveIndex % KEY_CYCLE.length]));
