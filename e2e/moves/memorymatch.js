import { tapEnabledButton } from "../support/centers";

export const playMove = (app, moveIndex) =>
  tapEnabledButton(app, /face down$/, moveIndex * 7);
