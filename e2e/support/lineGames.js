import { listCenters } from "./centers";

/** Returns the Tic-Tac-Toe square at row-major index `cell`. */
export const getCell = (app, cell) =>
  app.page.getByRole("button", {
    name: `Row ${Math.floor(cell / 3) + 1}, column ${(cell % 3) + 1},`,
  });

/** Returns the Connect Four column at index `column`. */
export const getColumn = (app, column) =>
  app.page.getByRole("button", { name: `Column ${column + 1},` });

/** Taps one of the enabled buttons that match `name`, if there is any. */
export const tapEnabledButton = async (app, name, moveIndex) => {
  const points = await listCenters(
    app.page.getByRole("button", { name, disabled: false })
  );
  if (points.length > 0) {
    await app.touch.tapPoint(points[moveIndex % points.length]);
  }
};
