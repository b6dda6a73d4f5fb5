const DIRECTION_CYCLE = ["down", "left", "up", "right"];

export const playMove = (app, moveIndex) =>
  app.swipeBoard(DIRECTION_CYCLE[moveIndex % DIRECTION_CYCLE.length]);
