/** Returns the Tic-Tac-Toe square at row-major index `cell`. */
export const getCell = (app, cell) =>
  app.page.getByRole("button", {
    name: `Row ${Math.floor(cell / 3) + 1}, column ${(cell % 3) + 1},`,
  });

/** Returns the Connect Four column at index `column`. */
export const getColumn = (app, column) =>
  app.page.getByRole("button", { name: `Column ${column + 1},` });

/** Taps the centre of `locator` without waiting for it to be enabled. */
export const tapCenter = async (app, locator) => {
  const { x, y, width, height } = await locator.boundingBox();
  await app.touch.tapPoint({ x: x + width / 2, y: y + height / 2 });
};

/** Taps one of the enabled buttons that match `name`, if there is any. */
export const tapEnabledButton = async (app, name, moveIndex) => {
  const points = await app.page
    .getByRole("button", { name, disabled: false })
    .evaluateAll((elements) =>
      elements.map((element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        return { x: x + width / 2, y: y + height / 2 };
      })
    );
  if (points.length > 0) {
    await app.touch.tapPoint(points[moveIndex % points.length]);
  }
};
