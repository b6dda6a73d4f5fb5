import fc from "fast-check";

import { createGameClient } from "../../src/engine/gameClient";
import { createWordRun, solveWord } from "../../src/engine/wordRun";

const POOL = ["ant", "bee", "cat", "dog", "elk", "fox"];

const createClient = (contentCursor, savedClientState) =>
  createGameClient(
    createWordRun({
      gameId: "sample",
      pool: POOL,
      contentCursor,
      createRound: (answer) => ({ answer }),
      moves: { solve: ({ G }) => solveWord(G, 10) },
    }),
    1,
    savedClientState
  );

// Each returns a client that shows the next word.
const TRANSITIONS = {
  solve: (client) => {
    client.moves.solve();
    client.moves.startNextWord();
    return client;
  },
  restart: (client) => createClient(client.getState().G.contentCursor),
  relaunchAndSolve: (client) => {
    const save = JSON.parse(JSON.stringify(client.store.getState()));
    return TRANSITIONS.solve(createClient(save.G.contentCursor, save));
  },
};

test("points add up from word to word", () => {
  const client = createClient({ seed: 1, index: 0 });
  TRANSITIONS.solve(TRANSITIONS.solve(client));
  expect(client.getState().G).toMatchObject({
    status: "playing",
    score: 20,
    solvedCount: 2,
    wordNumber: 3,
  });
});

test("finish ends the run with its points", () => {
  const client = TRANSITIONS.solve(createClient({ seed: 1, index: 0 }));
  client.moves.finish();
  expect(client.getState().ctx.gameover).toMatchObject({
    result: "done",
    score: 10,
    summary: { key: "games.sample.summaries.finished", values: { count: 1 } },
  });
});

test("no word repeats until the pool is used up, across restarts and relaunches", () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.array(fc.constantFrom(...Object.keys(TRANSITIONS)), {
        minLength: POOL.length - 1,
        maxLength: POOL.length - 1,
      }),
      (seed, transitionNames) => {
        let client = createClient({ seed, index: 0 });
        const answers = [client.getState().G.answer];
        for (const name of transitionNames) {
          client = TRANSITIONS[name](client);
          answers.push(client.getState().G.answer);
        }
        expect(answers.sort()).toEqual(POOL);
      }
    ),
    { seed: 1, numRuns: 40 }
  );
});
