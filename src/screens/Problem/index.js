import Button from "../../components/Button";
import EmblemCard from "../../components/EmblemCard";
import Screen from "../../components/Screen";
import { COLORS } from "../../constants/colors";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { formatMessage } from "../../i18n";
import { navigateHome } from "../navigation";

const EXPRESSIONS = {
  notFound: "curious",
  unknownGame: "curious",
  lockedLevel: "sleepy",
  gameError: "dizzy",
};

const Problem = ({ kind, onNewGame }) => {
  const title = formatMessage(`problems.${kind}.title`);
  useAnnouncement(title);
  return (
    <Screen color={COLORS.purple}>
      <EmblemCard
        title={title}
        message={formatMessage(`problems.${kind}.message`)}
        expression={EXPRESSIONS[kind]}
      >
        {onNewGame && (
          <Button
            label={formatMessage("problems.newGame")}
            color={COLORS.yellow}
            onPress={onNewGame}
          />
        )}
        <Button
          label={formatMessage("common.home")}
          color={onNewGame ? COLORS.blue : COLORS.yellow}
          onPress={navigateHome}
        />
      </EmblemCard>
    </Screen>
  );
};

export default Problem;
