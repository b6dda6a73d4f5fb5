/** Returns the Tic-Tac-Toe square at row-major index `cell`. */
export const getCell = (app, cell) =>
  app.page.getByRole("button", {
    name: `Row ${Math.floor(cell / 3) + 1}, column ${(cell % 3) + 1},`,
  });

/** Returns the Connect Four column at index `column`. */
export const getColumn = (app, column) =>
  app.page.getByRole("button", { name: `Column ${column + 1},` });
