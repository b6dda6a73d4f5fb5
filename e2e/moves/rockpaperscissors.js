import { tapEnabledButton } from "../support/centers";

export const playMove = (app, moveIndex) =>
  tapEnabledButton(app, /^(Rock|Paper|Scissors)$/, moveIndex);
