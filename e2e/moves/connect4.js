import { tapEnabledButton } from "../support/lineGames";

export const playMove = (app, moveIndex) =>
  tapEnabledButton(app, /^Column \d, (empty|from)/, moveIndex);
