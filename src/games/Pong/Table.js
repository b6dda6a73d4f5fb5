import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import Panel from "../../components/Panel";
import { COLORS, PLAYER_COLORS } from "../../constants/colors";
import { OUTLINE_WIDTH } from "../../constants/theme";
import DragZone from "../../engine/DragZone";
import { listIndexes } from "../../engine/grid";
import { useTheme } from "../../hooks/useTheme";
import { formatMessage } from "../../i18n";

import { COURT } from "./court";
import Spectators from "./Spectators";

const STRIPE_COUNT = 8;
const STRIPE_HEIGHT = COURT.height / STRIPE_COUNT;
const NET_Y = COURT.height / 2;
const STRIPES_PATH = listIndexes(STRIPE_COUNT / 2)
  .map(
    (index) =>
      `M0 ${2 * index * STRIPE_HEIGHT}h${COURT.width}v${STRIPE_HEIGHT}H0z`
  )
  .join("");
const LINES_PATH = `M4 4H${COURT.width - 4}V${COURT.height - 4}H4z`;
const NET_PATH = `M0 ${NET_Y}H${COURT.width}`;

const Table = ({ scale, zoneHeight, isSolo }) => {
  const theme = useTheme();
  const dragLabel = formatMessage("games.pong.dragZone");
  return (
    <Panel color={theme.getTint(COLORS.teal)} style={styles.table}>
      <DragZone
        height={zoneHeight}
        scale={scale}
        color={isSolo ? COLORS.surface : PLAYER_COLORS[1]}
        label={isSolo ? undefined : dragLabel}
        isInverted
      />
      {isSolo && (
        <Spectators height={zoneHeight - OUTLINE_WIDTH} scale={scale} />
      )}
      <Svg
        width={COURT.width * scale}
        height={COURT.height * scale}
        viewBox={`0 0 ${COURT.width} ${COURT.height}`}
      >
        <Path
          d={STRIPES_PATH}
          fill={COLORS.teal}
          fillOpacity={theme.isDark ? 0.08 : 0.4}
        />
        <G
          fill="none"
          stroke={COLORS.white}
          strokeOpacity={theme.isDark ? 0.4 : 1}
          strokeWidth={1.1}
          strokeLinejoin="round"
        >
          <Path d={LINES_PATH} />
          <Circle cx={COURT.width / 2} cy={NET_Y} r={9} />
          <Path d={NET_PATH} strokeWidth={1.8} strokeDasharray="4 2.4" />
        </G>
      </Svg>
      <DragZone
        height={zoneHeight}
        scale={scale}
        color={PLAYER_COLORS[0]}
        label={dragLabel}
      />
    </Panel>
  );
};

const styles = StyleSheet.create({
  table: { inset: -3, overflow: "hidden", position: "absolute" },
});

export default memo(Table);
