import { COLORS } from "../../constants/colors";
import { formatMessage } from "../../i18n";
import Button from "../Button";

/** Takes the props of Button. `onPress` shows the hint and adds the time penalty. */
const HintButton = (buttonProps) => (
  <Button
    label={formatMessage("puzzles.hint")}
    aria-label={formatMessage("puzzles.hintLabel")}
    icon="bulb"
    color={COLORS.yellow}
    size="small"
    feedback="hint"
    {...buttonProps}
  />
);

export default HintButton;
