import { memo } from "react";

import { COLORS } from "../../constants/colors";
import { formatMessage } from "../../i18n";
import Button from "../Button";

/** Ends an open-ended run and records its score. */
const FinishButton = (buttonProps) => (
  <Button
    label={formatMessage("common.finish")}
    icon="flag"
    color={COLORS.teal}
    size="small"
    {...buttonProps}
  />
);

export default memo(FinishButton);
