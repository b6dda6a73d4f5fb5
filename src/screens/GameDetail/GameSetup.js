import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import ConfirmDialog from "../../components/ConfirmDialog";
import Screen from "../../components/Screen";
import ScreenHeader from "../../components/ScreenHeader";
import { DIFFICULTIES } from "../../constants/games";
import { formatMessage } from "../../i18n";
import { selectLevelProgress } from "../../store/levelProgress";
import { savedGameDiscarded, selectSavedOptions } from "../../store/savedGames";
import { getPlayRoute, navigateBack } from "../navigation";
import { preloadPlayfield, preloadReanimated } from "../playfieldModules";

import DetailLayout from "./DetailLayout";
import GameSummary from "./GameSummary";
import LevelPicker from "./LevelPicker";
import OpponentPicker from "./OpponentPicker";
import StartButtons from "./StartButtons";
import Tips from "./Tips";

const GameSetup = ({ game }) => {
  const dispatch = useDispatch();
  const progress = useSelector((state) => selectLevelProgress(state, game.id));
  const soloSavedOptions = useSelector((state) =>
    selectSavedOptions(state, game.id)
  );
  const [mode, setMode] = useState("solo");
  const [difficulty, setDifficulty] = useState(DIFFICULTIES[0]);
  const [pickedLevel, setPickedLevel] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const level = game.hasLevels
    ? (pickedLevel ?? progress.highestUnlocked)
    : null;
  const savedOptions = mode === "solo" ? soloSavedOptions : undefined;

  useEffect(() => {
    // Game Play repeats a failed load and shows the error screen.
    Promise.allSettled([import("../GamePlay"), preloadPlayfield(game)]).then(
      preloadReanimated
    );
  }, [game]);

  const startGame = () => {
    setPickedLevel(null);
    router.navigate(getPlayRoute(game.id, { mode, level, difficulty }));
  };

  const replaceSavedGame = () => {
    setIsConfirming(false);
    dispatch(savedGameDiscarded(game.id));
    startGame();
  };

  const confirmation = isConfirming && (
    <ConfirmDialog
      title={formatMessage("detail.replaceTitle")}
      message={formatMessage("detail.replaceMessage")}
      confirmLabel={formatMessage("detail.replaceConfirm")}
      onConfirm={replaceSavedGame}
      onCancel={() => setIsConfirming(false)}
    />
  );

  return (
    <Screen color={game.color} overlay={confirmation}>
      <ScreenHeader title={game.title} onBack={navigateBack} />
      <DetailLayout
        summary={<GameSummary game={game} level={level} />}
        choices={
          <>
            {game.hasLevels && (
              <LevelPicker
                key={progress.highestUnlocked}
                levelCount={game.levelCount}
                progress={progress}
                selectedLevel={level}
                onSelect={setPickedLevel}
              />
            )}
            {!game.hasLevels && !game.hasDifficulty && <Tips game={game} />}
            <OpponentPicker
              game={game}
              mode={mode}
              difficulty={difficulty}
              onModeChange={setMode}
              onDifficultyChange={setDifficulty}
            />
          </>
        }
        footer={
          <StartButtons
            savedOptions={savedOptions}
            onPlay={savedOptions ? () => setIsConfirming(true) : startGame}
            onContinue={() => router.navigate(getPlayRoute(game.id))}
          />
        }
      />
    </Screen>
  );
};

export default GameSetup;
