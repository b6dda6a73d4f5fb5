import fc from "fast-check";

import { createGameClient } from "../../../src/engine/gameClient";
import { listIndexes } from "../../../src/engine/grid";
import {
  canSlide,
  createGame,
  createTiles,
  slideTiles,
} from "../../../src/games/Game2048/game";

const DIRECTIONS = ["down", "left", "right", "up"];
// prettier-ignore
const ALMOST_STUCK = [
  0, 8, 16, 32,
  64, 128, 256, 512,
  8, 16, 32, 64,
  128, 256, 512, 1024,
];

const getValues = (tiles, cells) =>
  cells.map((cell) => tiles.find((tile) => tile.cell === cell)?.value ?? 0);

const sumValues = (tiles) => tiles.reduce((sum, tile) => sum + tile.value, 0);

const createClient = (values) => {
  const game = createGame();
  const setup = (context) => ({
    ...game.setup(context),
    tiles: createTiles(values),
    nextTileId: 16,
  });
  return createGameClient({ ...game, setup }, 1);
};

const slideAnywhere = (client) =>
  client.moves.slide(
    DIRECTIONS.find((direction) =>
      canSlide(client.getState().G.tiles, direction)
    )
  );

test.each([
  [[0, 0, 2, 2], [4, 0, 0, 0], 4],
  [[2, 2, 2, 0], [4, 2, 0, 0], 4],
  [[2, 2, 2, 2], [4, 4, 0, 0], 8],
  [[4, 2, 2, 0], [4, 4, 0, 0], 4],
  [[2, 4, 2, 4], [2, 4, 2, 4], 0],
])("row %j slides left to %j for %d points", (row, expectedRow, points) => {
  const slid = slideTiles(createTiles(row), "left");
  expect([getValues(slid.tiles, [0, 1, 2, 3]), slid.points]).toEqual([
    expectedRow,
    points,
  ]);
});

test.each([
  ["up", 1],
  ["down", 13],
  ["left", 4],
  ["right", 7],
])("a tile in cell 5 slides %s to cell %d", (direction, cell) => {
  const tiles = createTiles([0, 0, 0, 0, 0, 2]);
  expect(slideTiles(tiles, direction).tiles[0].cell).toBe(cell);
});

test("a slide keeps the sum of the tiles", () => {
  const board = fc.array(fc.constantFrom(0, 2, 4, 8), {
    minLength: 16,
    maxLength: 16,
  });
  fc.assert(
    fc.property(board, fc.constantFrom(...DIRECTIONS), (values, direction) => {
      const tiles = createTiles(values);
      expect(sumValues(slideTiles(tiles, direction).tiles)).toBe(
        sumValues(tiles)
      );
    })
  );
});

test("a move that changes nothing spawns nothing", () => {
  jest.spyOn(console, "error").mockImplementationOnce(() => {});
  const client = createClient([2, 4]);
  client.moves.slide("left");
  expect(client.getState().G.tiles).toHaveLength(2);
});

test("nine in ten new tiles are twos", () => {
  const tiles = listIndexes(1000).flatMap(
    (seed) => createGameClient(createGame(), seed).getState().G.tiles
  );
  const twoCount = tiles.filter((tile) => tile.value === 2).length;
  expect(twoCount / tiles.length).toBeCloseTo(0.9, 1);
});

test("repeating an undone move spawns the same tile", () => {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const client = createGameClient(createGame(), seed);
      slideAnywhere(client);
      const { tiles } = client.getState().G;
      client.undo();
      slideAnywhere(client);
      expect(client.getState().G.tiles).toEqual(tiles);
    })
  );
});

test("play continues past 2048", () => {
  const client = createClient([1024, 1024]);
  client.moves.slide("left");
  expect(client.getState().ctx.gameover).toBeUndefined();
});

test("a board with no move left is lost", () => {
  const client = createClient(ALMOST_STUCK);
  client.moves.slide("left");
  expect(client.getState().ctx.gameover.result).toBe("lose");
});

test("finishing with a 2048 tile is a win", () => {
  const client = createClient([1024, 1024]);
  client.moves.slide("left");
  client.moves.finish();
  expect(client.getState().ctx.gameover).toMatchObject({
    result: "win",
    score: 2048,
  });
});
