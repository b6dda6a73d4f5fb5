/** Returns the locator of the row-major `cell` of a board made of buttons. */
export const getBoardCell = (app, cell) =>
  app.page.getByTestId("board").getByRole("button").nth(cell);

/** Returns the label of every cell; the list is empty when no board is shown. */
export const readCellLabels = (app) =>
  app.page.evaluate(() =>
    [...document.querySelectorAll("[data-testid=board] [role=button]")].map(
      (element) => element.ariaLabel
    )
  );

/** Returns the screen point at the centre of `cell`, or null when no board is shown. */
export const getCellPoint = (app, cell) =>
  app.page.evaluate((index) => {
    const box = document
      .querySelectorAll("[data-testid=board] [role=button]")
      [index]?.getBoundingClientRect();
    return box ? { x: box.x + box.width / 2, y: box.y + box.height / 2 } : null;
  }, cell);

export const tapBoardCell = async (app, cell) => {
  const point = await getCellPoint(app, cell);
  if (point) {
    await app.touch.tapPoint(point);
  }
};
