import { memo } from "react";

import { COLORS } from "../../constants/colors";
import { useTouchDownProps } from "../../hooks/useTouchDownProps";
import { formatMessage } from "../../i18n";
import Icon from "../Icon";
import Key from "../Key";

/** An arrow key that calls `onSelect(direction)` on touch-down, or when a screen reader activates it. */
const DirectionKey = ({ direction, onSelect, style }) => (
  <Key
    label={formatMessage(`directions.${direction}`)}
    {...useTouchDownProps(() => onSelect(direction))}
    color={COLORS.blue}
    style={style}
  >
    <Icon name={direction} size={30} />
  </Key>
);

export default memo(DirectionKey);
