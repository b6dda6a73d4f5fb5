import { useEffect, useMemo, useRef, useState } from "react";

import { useStableCallback } from "../hooks/useStableCallback";

import { canUndoMove, createGameClient } from "./gameClient";
import { useRenderError } from "./useRenderError";

/**
 * Runs the boardgame.io game from `createGame(options, contentCursor)` and
 * connects it to `playfieldProps`: each move is saved, and `G.score`,
 * `G.contentCursor` and `ctx.gameover` are reported.
 *
 * `moves.name(...)` and `undo()` return the new `{ G, ctx }`, or null when they
 * were ignored because the game is paused or over. Both keep their identity.
 */
export const useTurnBasedGame = (createGame, playfieldProps) => {
  const { options, savedState, contentCursor, isPaused } = playfieldProps;
  const throwInRender = useRenderError();
  const [client] = useState(() =>
    createGameClient(
      createGame(options, contentCursor),
      options.seed,
      savedState?.clientState
    )
  );
  // The undo count is outside G, because an undo restores all of G.
  const [snapshot, setSnapshot] = useState(() => ({
    clientState: client.store.getState(),
    undoCount: savedState?.undoCount ?? 0,
  }));
  const snapshotRef = useRef(snapshot);

  const reportProgress = useStableCallback(() => {
    const { G } = snapshotRef.current.clientState;
    if (G.score !== undefined) {
      playfieldProps.onScoreChange(G.score);
    }
    if (G.contentCursor) {
      playfieldProps.onCursorChange(G.contentCursor);
    }
  });
  useEffect(() => reportProgress(), [reportProgress]);

  const saveOnPause = useStableCallback(() => {
    if (isPaused) {
      playfieldProps.onSave(snapshotRef.current, { hasProgress: false });
    }
  });
  useEffect(() => saveOnPause(), [isPaused, saveOnPause]);

  const runAction = useStableCallback((dispatchAction, undoIncrement) => {
    if (isPaused || client.store.getState().ctx.gameover) {
      return null;
    }
    try {
      dispatchAction();
    } catch (error) {
      throwInRender(error);
      return null;
    }
    const clientState = client.store.getState();
    const undoCount = snapshotRef.current.undoCount + undoIncrement;
    snapshotRef.current = { clientState, undoCount };
    setSnapshot(snapshotRef.current);
    reportProgress();
    if (clientState.ctx.gameover) {
      playfieldProps.onEnd(clientState.ctx.gameover);
    } else {
      playfieldProps.onSave(snapshotRef.current);
    }
    return clientState;
  });

  const actions = useMemo(
    () => ({
      moves: Object.fromEntries(
        Object.entries(client.moves).map(([name, dispatchMove]) => [
          name,
          (...values) => runAction(() => dispatchMove(...values), 0),
        ])
      ),
      undo: () =>
        canUndoMove(client.store.getState()) ? runAction(client.undo, 1) : null,
      /** Returns `{ G, ctx }` including moves that React has not rendered yet. */
      getState: client.store.getState,
    }),
    [client, runAction]
  );

  const { clientState, undoCount } = snapshot;
  return {
    ...actions,
    G: clientState.G,
    ctx: clientState.ctx,
    canUndo: canUndoMove(clientState),
    undoCount,
  };
};
