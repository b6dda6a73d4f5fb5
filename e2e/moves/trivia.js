/** Taps the first of `locators` that is visible. */
const tapFirstVisible = async (locators) => {
  for (const locator of locators) {
    if (await locator.isVisible()) {
      await locator.tap();
      return;
    }
  }
};

export const playMove = async (app, moveIndex) => {
  const hasEmptyEntry = await app.page
    .getByLabel("Your answer: nothing yet")
    .isVisible();
  await tapFirstVisible([
    app.getButton("Next"),
    app.getButton("See score"),
    app.getButton(hasEmptyEntry ? String(moveIndex % 10) : "Check"),
    app.page.getByTestId("choice").nth(moveIndex % 4),
  ]);
};
