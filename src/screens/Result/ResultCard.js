import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Button from "../../components/Button";
import EmblemCard from "../../components/EmblemCard";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useScreenSize } from "../../hooks/useScreenSize";
import { formatMessage, formatScore } from "../../i18n";
import { selectLevelProgress } from "../../store/levelProgress";
import { getPlayRoute, navigateHome } from "../navigation";

import { getCardProps, getSubtitle, hasScore } from "./appearance";
import PlayerScores from "./PlayerScores";
import SoloStatistics from "./SoloStatistics";

const MAX_LARGE_SCORE_LENGTH = 6;

const ResultCard = ({ game, lastResult }) => {
  const { session, options, summary } = lastResult;
  const { isCompact } = useScreenSize();
  const { highestUnlocked } = useSelector((state) =>
    selectLevelProgress(state, game.id)
  );
  const isSolo = session.mode === "solo";
  const hasNextLevel = game.hasLevels && session.level < highestUnlocked;
  const isNextLevelPrimary = hasNextLevel && session.result === "win";
  const cardProps = getCardProps(game, lastResult);
  const score =
    isSolo && hasScore(game, session)
      ? formatScore(game.scoreUnit, session.score)
      : "";
  const isScoreLarge = !isCompact && score.length <= MAX_LARGE_SCORE_LENGTH;
  const buttonSize = isCompact ? "small" : "medium";
  useAnnouncement(`${cardProps.title} ${score}`);

  const startLevel = (level) =>
    router.replace(getPlayRoute(game.id, { ...options, level }));

  return (
    <EmblemCard {...cardProps}>
      <View style={styles.outcome}>
        {score !== "" && (
          <Text
            testID="result-score"
            variant="display"
            size={isScoreLarge ? 72 : 44}
            isCentered
          >
            {score}
          </Text>
        )}
        <Text size={15} isSecondary isCentered>
          {getSubtitle(game, lastResult)}
        </Text>
        {summary && (
          <Text size={15} isCentered>
            {formatMessage(summary.key, summary.values)}
          </Text>
        )}
      </View>
      {isSolo ? (
        <SoloStatistics
          game={game}
          previousBestValue={lastResult.previousBestValue}
        />
      ) : (
        <PlayerScores
          playerScores={lastResult.playerScores}
          winnerNumber={lastResult.winnerNumber}
        />
      )}
      {hasNextLevel && (
        <Button
          label={formatMessage("result.nextLevel")}
          color={isNextLevelPrimary ? COLORS.yellow : COLORS.blue}
          size={buttonSize}
          onPress={() => startLevel(session.level + 1)}
        />
      )}
      <Button
        label={formatMessage("result.playAgain")}
        color={isNextLevelPrimary ? COLORS.blue : COLORS.yellow}
        size={buttonSize}
        onPress={() => startLevel(session.level)}
      />
      <Button
        label={formatMessage("common.home")}
        size={buttonSize}
        onPress={navigateHome}
      />
    </EmblemCard>
  );
};

const styles = StyleSheet.create({ outcome: { gap: 3, marginTop: -10 } });

export default ResultCard;
