import { tapEnabledButton } from "../support/centers";

export const playMove = (app, moveIndex) =>
  tapEnabledButton(app, /^Column \d, (empty|from)/, moveIndex);
