import { Circle, G, Path, Text as SvgText } from "react-native-svg";

import { COLORS } from "../../constants/colors";
import { FONTS } from "../../constants/theme";
import { formatMessage } from "../../i18n";

export const LAMP_RADIUS = 11;

/** Draws `lamp` centred on `position`. */
const LampFace = ({ lamp, position = [0, 0], isLit = false }) => (
  <G transform={`translate(${position}) rotate(${lamp.degrees ?? 0})`}>
    {isLit && !lamp.isNarrow && (
      <Circle r={LAMP_RADIUS} fill={lamp.color} opacity={0.22} stroke="none" />
    )}
    <Path
      d={lamp.path}
      fill={isLit ? lamp.color : COLORS.outline}
      stroke={isLit ? COLORS.white : lamp.color}
      strokeOpacity={isLit ? 1 : 0.6}
      strokeWidth={1}
    />
    {lamp.multiplier && (
      <SvgText
        y={3}
        fill={isLit ? COLORS.textPrimary : lamp.color}
        stroke="none"
        fontFamily={FONTS.display}
        fontSize={8.5}
        textAnchor="middle"
      >
        {formatMessage("games.pinball.multiplier", {
          multiplier: lamp.multiplier,
        })}
      </SvgText>
    )}
  </G>
);

export default LampFace;
