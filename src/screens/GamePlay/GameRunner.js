import { useState } from "react";
import { useStore } from "react-redux";

import ErrorBoundary from "../../components/ErrorBoundary";
import Screen from "../../components/Screen";
import { useServices } from "../../hooks/useServices";
import { selectSavedGame } from "../../store/savedGames";
import { usePlayfieldModule } from "../playfieldModules";
import Problem from "../Problem";

import { createPlaySession } from "./playSession";
import SessionView from "./SessionView";

const LoadedSession = ({ game, ...viewProps }) => {
  const playfieldModule = usePlayfieldModule(game);
  return playfieldModule ? (
    <SessionView
      game={game}
      Playfield={playfieldModule.default}
      {...viewProps}
    />
  ) : (
    <Screen color={game.color} />
  );
};

/** Continues the saved solo game if there is one, and otherwise starts one with `options`. */
const GameRunner = ({ game, options }) => {
  const store = useStore();
  const { createSeed } = useServices();

  const createSession = (sessionOptions) =>
    createPlaySession({
      store,
      game,
      newOptions: { ...sessionOptions, seed: createSeed() },
      savedGame:
        sessionOptions.mode === "solo"
          ? selectSavedGame(store.getState(), game.id)
          : undefined,
    });

  const [session, setSession] = useState(() => createSession(options));
  const [hasFailed, setHasFailed] = useState(false);

  const restartGame = (sessionOptions) => {
    session.discardSession();
    setSession(createSession(sessionOptions));
    setHasFailed(false);
  };

  const handleError = () => {
    session.recoverFromError();
    setHasFailed(true);
  };

  if (hasFailed) {
    return <Problem kind="gameError" onNewGame={() => restartGame(options)} />;
  }
  return (
    <ErrorBoundary key={session.sessionId} onError={handleError}>
      <LoadedSession
        game={game}
        session={session}
        onRestart={() => restartGame(session.options)}
      />
    </ErrorBoundary>
  );
};

export default GameRunner;
