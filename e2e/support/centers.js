/** Returns the screen point at the centre of each match of `locator`, without waiting for one. */
export const listCenters = (locator) =>
  locator.evaluateAll((elements) =>
    elements.map((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2 };
    })
  );

/** Taps match `index`, modulo the match count, of `locator`, and returns whether there is any. */
export const tapMatch = async (app, locator, index = 0) => {
  const points = await listCenters(locator.filter({ visible: true }));
  if (points.length > 0) {
    await app.touch.tapPoint(points[index % points.length]);
  }
  return points.length > 0;
};

export const tapEnabledButton = (app, name, index) =>
  tapMatch(app, app.page.getByRole("button", { name, disabled: false }), index);
