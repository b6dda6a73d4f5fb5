import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { getStarPath } from "../../engine/numberPuzzle/geometry";

import Cat from "./Cat";

// One cell in the cat's coordinates: the face is up and left, beside its number badge.
const VIEW_BOX = { left: -42, top: -46, size: 94 };
export const PIECE_VIEW_BOX = `${VIEW_BOX.left} ${VIEW_BOX.top} ${VIEW_BOX.size} ${VIEW_BOX.size}`;
const BADGE_CENTER = { x: 27, y: 23 };
const BADGE_RADIUS = 19;
const BURST_PATH = getStarPath(BADGE_CENTER, 10, 24, 18.5);
const EXPRESSIONS = {
  normal: "happy",
  conflict: "cross",
  complete: "cheering",
};

/** A given cat has a dark badge, and a cat in conflict has a spiked one. */
const CatPiece = ({ value, size, isGiven, status }) => {
  const scale = size / VIEW_BOX.size;
  const isConflict = status === "conflict";
  const playerColor = isConflict ? COLORS.coral : COLORS.white;
  const badgeSize = 2 * BADGE_RADIUS * scale;
  return (
    <View>
      <Svg width={size} height={size} viewBox={PIECE_VIEW_BOX}>
        <Cat value={value} expression={EXPRESSIONS[status]} />
        {isConflict && (
          <Path
            d={BURST_PATH}
            fill={COLORS.coral}
            stroke={COLORS.outline}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        )}
        <Circle
          cx={BADGE_CENTER.x}
          cy={BADGE_CENTER.y}
          r={isConflict ? BADGE_RADIUS - 3 : BADGE_RADIUS}
          fill={isGiven ? COLORS.outline : playerColor}
          stroke={isGiven ? COLORS.white : COLORS.outline}
          strokeWidth={isConflict ? 0 : 2.6}
        />
      </Svg>
      <Text
        variant="display"
        size={33 * scale}
        color={isGiven ? COLORS.white : COLORS.textPrimary}
        isCentered
        style={[
          styles.numeral,
          {
            left: (BADGE_CENTER.x - BADGE_RADIUS - VIEW_BOX.left) * scale,
            top: (BADGE_CENTER.y - BADGE_RADIUS - VIEW_BOX.top) * scale,
            width: badgeSize,
            lineHeight: badgeSize,
          },
        ]}
      >
        {value}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({ numeral: { position: "absolute" } });

export default memo(CatPiece);
