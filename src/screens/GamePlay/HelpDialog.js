import Button from "../../components/Button";
import Dialog from "../../components/Dialog";
import { COLORS } from "../../constants/colors";
import { formatMessage } from "../../i18n";
import TipList from "../TipList";

const HelpDialog = ({ game, onClose }) => (
  <Dialog
    title={formatMessage("play.help")}
    message={formatMessage(`games.${game.id}.rules`).join(" ")}
    expression="curious"
    emblemColor={game.color}
    onDismiss={onClose}
  >
    <TipList game={game} />
    <Button
      label={formatMessage("play.closeHelp")}
      color={COLORS.yellow}
      onPress={onClose}
    />
  </Dialog>
);

export default HelpDialog;
