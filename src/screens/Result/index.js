import { Redirect } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { useSelector } from "react-redux";

import Screen from "../../components/Screen";
import { findGame } from "../../games/catalog";
import { formatScore } from "../../i18n";

import { isRecord } from "./appearance";
import Celebration from "./Celebration";
import Confetti from "./Confetti";
import ResultCard from "./ResultCard";

const Result = () => {
  const lastResult = useSelector((state) => state.transient.lastResult);
  const [hasCelebrated, setHasCelebrated] = useState(false);
  if (!lastResult) {
    return <Redirect href="/" />;
  }
  const { session, winnerNumber } = lastResult;
  const game = findGame(session.gameId);
  const hasRecord = isRecord(lastResult);
  const hasConfetti = hasRecord || session.result === "win" || winnerNumber > 0;
  const celebration = hasRecord && !hasCelebrated && (
    <Celebration
      score={formatScore(game.scoreUnit, session.score)}
      onFinish={() => setHasCelebrated(true)}
    />
  );
  return (
    <Screen color={game.color} isDark={hasRecord} overlay={celebration}>
      {hasRecord && <StatusBar style="light" />}
      {!celebration && (
        <>
          {hasConfetti && <Confetti />}
          <ResultCard game={game} lastResult={lastResult} />
        </>
      )}
    </Screen>
  );
};

export default Result;
