const SHAPE_NAMES = ["Rock", "Paper", "Scissors"];

export const playMove = async (app, moveIndex) => {
  const button = app.page.getByRole("button", {
    name: SHAPE_NAMES[moveIndex % SHAPE_NAMES.length],
    exact: true,
    disabled: false,
  });
  if (await button.isVisible()) {
    await button.tap();
  }
};
