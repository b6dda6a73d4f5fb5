const TARGET_FRACTIONS = [0.3, 0.7];

export const playMove = async (app, moveIndex) => {
  if (await app.playfield.isVisible()) {
    const x = TARGET_FRACTIONS[moveIndex % TARGET_FRACTIONS.length];
    await app.touch.tapPoint(await app.getBoardPoint(x, 0.95));
  }
};
