import { tapEnabledButton } from "../support/centers";

export const playMove = (app, moveIndex) =>
  tapEnabledButton(app, /, empty$|^Next round$/, moveIndex);
