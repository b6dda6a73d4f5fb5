// A tap in an open round shows either a time or a false start.
export const playMove = async (app) => {
  const pauseButton = app.page.getByRole("button", {
    name: "Pause",
    disabled: false,
  });
  if (await pauseButton.isVisible()) {
    await app.touch.tapPoint(await app.getBoardPoint(0.5, 0.7));
  }
};
