const DIRECTION_CYCLE = ["down", "left", "down", "right", "up", "left"];

export const playMove = (app, moveIndex) =>
  app.swipeBoard(DIRECTION_CYCLE[moveIndex % DIRECTION_CYCLE.length]);
