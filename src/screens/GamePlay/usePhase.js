import { useCallback, useEffect, useState } from "react";

import { useAppStateChange } from "../../hooks/useAppStateChange";

/**
 * Tracks the phase of a play: "ready" (awaiting the first touch), "countdown",
 * "running", "paused" or "ended". The stopwatch runs only in "running".
 */
export const usePhase = (game, session) => {
  const [phase, setPhase] = useState(() => {
    if (!game.isRealTime) {
      return "running";
    }
    return session.savedState ? "countdown" : "ready";
  });
  const [isAwaitingTouch, setIsAwaitingTouch] = useState(phase === "ready");

  useEffect(() => {
    if (phase !== "running") {
      return undefined;
    }
    session.stopwatch.start();
    return session.stopwatch.stop;
  }, [phase, session]);

  const pauseGame = useCallback(
    () => setPhase((current) => (current === "ended" ? current : "paused")),
    []
  );

  useAppStateChange((isActive) => {
    if (!isActive) {
      pauseGame();
    }
  });

  const startGame = () => {
    setIsAwaitingTouch(false);
    setPhase((current) =>
      current === "ready" || current === "countdown" ? "running" : current
    );
  };

  const resumeGame = () => {
    const realTimePhase = isAwaitingTouch ? "ready" : "countdown";
    setPhase(game.isRealTime ? realTimePhase : "running");
  };

  return { phase, setPhase, startGame, pauseGame, resumeGame };
};
