import { useSelector } from "react-redux";

import Text from "../../components/Text";
import { formatMessage, formatScore } from "../../i18n";
import { selectLatestBestScore } from "../../store/bestScores";

import { formatDay } from "./dateFormats";
import GameRow from "./GameRow";

const formatCaption = (best) => {
  if (!best) {
    return formatMessage("home.noScore");
  }
  const date = formatDay(best.achievedAt);
  return best.level
    ? formatMessage("progress.levelAndDate", { level: best.level, date })
    : date;
};

const BestRow = ({ game }) => {
  const best = useSelector((state) => selectLatestBestScore(state, game.id));
  const score = best && formatScore(game.scoreUnit, best.value);
  const caption = formatCaption(best);
  return (
    <GameRow
      game={game}
      label={
        best ? `${formatMessage("home.best", { score })}. ${caption}` : caption
      }
      value={score}
    >
      <Text size={14} isSecondary>
        {caption}
      </Text>
    </GameRow>
  );
};

export default BestRow;
