export const FACET_AREA_SIZE = 1000;

const CELL_COUNT = 10;
const CELL_SIZE = FACET_AREA_SIZE / CELL_COUNT;
const SHADE_COUNT = 5;

// A fixed scatter in [0, 1), so that the pattern is the same on every screen.
const getNoise = (seed) => Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;

const getCoordinate = (index, seed) => {
  const isOnEdge = index === 0 || index === CELL_COUNT;
  const offset = isOnEdge ? 0 : (getNoise(seed) - 0.5) * 0.75;
  return Math.round((index + offset) * CELL_SIZE);
};

const formatVertex = (column, row) => {
  const seed = column * 31 + row * 7;
  return `${getCoordinate(column, seed)} ${getCoordinate(row, seed + 0.5)}`;
};

const createFacetPaths = () => {
  const paths = Array(SHADE_COUNT).fill("");
  for (let row = 0; row < CELL_COUNT; row += 1) {
    for (let column = 0; column < CELL_COUNT; column += 1) {
      const diagonal = `M${formatVertex(column, row)}L${formatVertex(column + 1, row + 1)}`;
      [formatVertex(column + 1, row), formatVertex(column, row + 1)].forEach(
        (corner, cornerIndex) => {
          const noise = getNoise(column * 17 + row * 53 + cornerIndex * 5 + 1);
          paths[Math.floor(noise * SHADE_COUNT)] += `${diagonal}L${corner}z`;
        }
      );
    }
  }
  return paths;
};

/** One SVG path of triangles for each shade, from the darkest to the lightest. */
export const FACET_PATHS = createFacetPaths();
