import { COLORS } from "../../constants/colors";
import { formatMessage } from "../../i18n";
import Button from "../Button";
import Dialog from "../Dialog";

const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}) => (
  <Dialog
    title={title}
    message={message}
    expression="surprised"
    emblemColor={COLORS.pink}
    onDismiss={onCancel}
  >
    <Button label={confirmLabel} color={COLORS.coral} onPress={onConfirm} />
    <Button label={formatMessage("common.cancel")} onPress={onCancel} />
  </Dialog>
);

export default ConfirmDialog;
