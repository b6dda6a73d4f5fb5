import { useState } from "react";

import Button from "../../components/Button";
import ConfirmDialog from "../../components/ConfirmDialog";
import Dialog from "../../components/Dialog";
import { COLORS } from "../../constants/colors";
import { formatMessage } from "../../i18n";
import { navigateBack } from "../navigation";

import HelpDialog from "./HelpDialog";

const PauseMenu = ({ game, session, onResume, onRestart }) => {
  const [page, setPage] = useState("menu");
  const showMenu = () => setPage("menu");

  if (page === "help") {
    return <HelpDialog game={game} onClose={showMenu} />;
  }
  if (page === "restart") {
    return (
      <ConfirmDialog
        title={formatMessage("play.restartTitle")}
        message={formatMessage("play.restartMessage")}
        confirmLabel={formatMessage("play.restart")}
        onConfirm={onRestart}
        onCancel={showMenu}
      />
    );
  }
  const isSolo = session.options.mode === "solo";
  return (
    <Dialog
      title={formatMessage("play.paused")}
      message={isSolo ? formatMessage("play.savedNote") : undefined}
      expression="sleepy"
      emblemColor={game.color}
      onDismiss={onResume}
    >
      <Button
        label={formatMessage("play.resume")}
        icon="play"
        color={COLORS.yellow}
        onPress={onResume}
      />
      <Button
        label={formatMessage("play.restart")}
        icon="restart"
        onPress={() =>
          session.hasProgress() ? setPage("restart") : onRestart()
        }
      />
      <Button
        label={formatMessage("play.help")}
        icon="help"
        onPress={() => setPage("help")}
      />
      <Button
        label={formatMessage("play.quit")}
        icon="exit"
        color={COLORS.coral}
        onPress={navigateBack}
      />
    </Dialog>
  );
};

export default PauseMenu;
