const DRAG_DISTANCE = 50;

// A downward drag flips, and also launches a ball that waits on the plunger.
export const playMove = async (app, moveIndex) => {
  const pauseButton = app.page.getByRole("button", {
    name: "Pause",
    disabled: false,
  });
  if (await pauseButton.isVisible()) {
    const from = await app.getBoardPoint(moveIndex % 2 === 0 ? 0.2 : 0.8, 0.85);
    await app.touch.dragFinger(from, { ...from, y: from.y + DRAG_DISTANCE }, 2);
  }
};
