import { listCenters } from "./centers";

// A CSS selector, since a role query computes the accessibility tree of each cell.
const getBoardCells = (app) =>
  app.page.locator("[data-testid=board] [role=button]");

/** Returns the locator of the row-major `cell` of a board made of buttons. */
export const getBoardCell = (app, cell) => getBoardCells(app).nth(cell);

/** Returns the label of every cell; the list is empty when no board is shown. */
export const readCellLabels = (app) =>
  getBoardCells(app).evaluateAll((elements) =>
    elements.map((element) => element.ariaLabel)
  );

/** Returns the screen point at the centre of `cell`, or null when no board is shown. */
export const getCellPoint = async (app, cell) =>
  (await listCenters(getBoardCells(app)))[cell] ?? null;

export const tapBoardCell = async (app, cell) => {
  const point = await getCellPoint(app, cell);
  if (point) {
    await app.touch.tapPoint(point);
  }
};
