import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import Panel from "../../components/Panel";
import { COLORS } from "../../constants/colors";
import DragZone from "../../engine/DragZone";
import { useTheme } from "../../hooks/useTheme";
import { formatMessage } from "../../i18n";

import { COURT } from "./bricks";

const SKY_COLORS = [COLORS.blue, COLORS.purple, COLORS.teal];
const SPARKLE_CENTERS = ["9 8", "92 7", "47 6", "14 98", "60 104", "95 84"];
const SPARKLES_PATH = SPARKLE_CENTERS.map(
  (center) =>
    `M${center}m0-2.4q.4 2 2.4 2.4q-2 .4-2.4 2.4q-.4-2-2.4-2.4q2-.4 2.4-2.4z`
).join("");
const CLOUDS_PATH = ["8 119", "72 108"]
  .map((corner) => `M${corner}a4 4 0 0 1 1-7.9a6 6 0 0 1 11-2a5 5 0 1 1 4 9.9z`)
  .join("");
const FAR_HILLS_PATH = "M0 136Q20 122 44 134T104 126V150H0z";
const NEAR_HILLS_PATH = "M0 143Q30 150 58 141T104 143V150H0z";

const Backdrop = ({ stageIndex, scale, zoneHeight, isAiming }) => {
  const theme = useTheme();
  const skyColor = SKY_COLORS[stageIndex % SKY_COLORS.length];
  return (
    <Panel color={theme.getTint(skyColor)} style={styles.backdrop}>
      <Svg
        width={COURT.width * scale}
        height={COURT.height * scale}
        viewBox={`0 0 ${COURT.width} ${COURT.height}`}
      >
        <Path
          d={SPARKLES_PATH + CLOUDS_PATH}
          fill={COLORS.white}
          fillOpacity={theme.isDark ? 0.16 : 0.7}
        />
        {[FAR_HILLS_PATH, NEAR_HILLS_PATH].map((path) => (
          <Path
            key={path}
            d={path}
            fill={skyColor}
            fillOpacity={theme.isDark ? 0.12 : 0.5}
          />
        ))}
      </Svg>
      <DragZone
        height={zoneHeight}
        scale={scale}
        color={COLORS.pink}
        label={formatMessage(
          `games.brickbreaker.${isAiming ? "launchHint" : "dragZone"}`
        )}
      />
    </Panel>
  );
};

const styles = StyleSheet.create({
  backdrop: { inset: -3, overflow: "hidden", position: "absolute" },
});

export default memo(Backdrop);
