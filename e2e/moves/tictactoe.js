import { tapEnabledButton } from "../support/lineGames";

export const playMove = (app, moveIndex) =>
  tapEnabledButton(app, /, empty$|^Next round$/, moveIndex);
