/** Returns the screen point at the centre of each match of `locator`, without waiting for one. */
export const listCenters = (locator) =>
  locator.evaluateAll((elements) =>
    elements.map((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2 };
    })
  );
