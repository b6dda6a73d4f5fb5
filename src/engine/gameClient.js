import { Client } from "boardgame.io/client";

const DEFAULT_UNDO_LIMIT = 30;

// boardgame.io keeps every undo entry and log entry, so a long game would grow
// without bound. `_undo` holds the current state as well as the earlier ones.
const trimHistory = (state, undoLimit) => ({
  ...state,
  _undo: state._undo.slice(-(undoLimit + 1)),
  _redo: [],
  deltalog: [],
});

/**
 * Creates the boardgame.io client of `game`, resumed from `savedClientState` if
 * that is set. `client.store.getState()` is bounded in size and is the save.
 */
export const createGameClient = (game, seed, savedClientState) => {
  const { playerCount = 1, undoLimit = DEFAULT_UNDO_LIMIT } = game;
  return Client({
    game: { ...game, seed },
    numPlayers: playerCount,
    debug: false,
    enhancer: (createStore) => (reducer, initialState) =>
      createStore(
        (state, action) => trimHistory(reducer(state, action), undoLimit),
        savedClientState ?? initialState
      ),
  });
};

export const canUndoMove = ({ _undo, ctx }) =>
  _undo.length > 1 && ctx.gameover === undefined;
