import { canUndoMove, createGameClient } from "../../src/engine/gameClient";

const DICE_GAME = {
  setup: () => ({ total: 0 }),
  moves: {
    rollDie: ({ G, random }) => {
      G.total += random.D6();
    },
  },
};

const playMoves = (moveCount) => {
  const client = createGameClient(DICE_GAME, 1);
  for (let move = 0; move < moveCount; move += 1) {
    client.moves.rollDie();
  }
  return client;
};

const serializeSave = (client) => JSON.stringify(client.store.getState());

const resumeClient = (client) =>
  createGameClient(DICE_GAME, 1, JSON.parse(serializeSave(client)));

test("10,000 moves take no more than twice the space of 100", () => {
  expect(serializeSave(playMoves(10_000)).length).toBeLessThan(
    2 * serializeSave(playMoves(100)).length
  );
});

test("the client's log does not grow", () => {
  expect(playMoves(100).getState().log).toEqual([]);
});

test("a resumed game continues the same random sequence", () => {
  const client = resumeClient(playMoves(5));
  client.moves.rollDie();
  expect(client.getState().G).toEqual(playMoves(6).getState().G);
});

test("a resumed game can undo to its start", () => {
  const client = resumeClient(playMoves(2));
  client.undo();
  client.undo();
  expect(client.getState().G).toEqual({ total: 0 });
});

test("a finished game cannot be undone", () => {
  const client = createGameClient(
    { ...DICE_GAME, endIf: ({ G }) => G.total > 0 },
    1
  );
  client.moves.rollDie();
  expect(canUndoMove(client.store.getState())).toBe(false);
});
