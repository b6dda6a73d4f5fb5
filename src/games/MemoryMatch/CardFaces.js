import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import Drawing from "../../components/Drawing";
import { formatEllipse } from "../../components/Drawing/layers";
import Icon from "../../components/Icon";
import Text from "../../components/Text";
import { COLORS, mixColors, PLAYER_COLORS } from "../../constants/colors";

import { getCardBorderWidth, RADIUS_RATIO } from "./CardBacks";
import { PICTURES } from "./pictures";

const PICTURE_VIEW_BOX = "-34 -34 68 68";

/** A disc with the player's number, or with a tick when `playerIndex` is null. */
export const OwnerBadge = ({ playerIndex, size, style }) => (
  <View
    style={[
      styles.badge,
      {
        backgroundColor: PLAYER_COLORS[playerIndex] ?? COLORS.green,
        borderRadius: size / 2,
        height: size,
        width: size,
      },
      style,
    ]}
  >
    {playerIndex === null ? (
      <Icon name="check" size={size * 0.66} />
    ) : (
      <Text variant="display" size={size * 0.6} color={COLORS.textPrimary}>
        {playerIndex + 1}
      </Text>
    )}
  </View>
);

export const CardFront = memo(function CardFront({ pictureId, width }) {
  const { backgroundColor, layers } = PICTURES[pictureId];
  const borderWidth = getCardBorderWidth(width);
  return (
    <View
      style={[
        styles.face,
        {
          backgroundColor: mixColors(backgroundColor, COLORS.white, 0.4),
          borderBottomWidth: 2 * borderWidth,
          borderRadius: width * RADIUS_RATIO,
          borderWidth,
        },
      ]}
    >
      <Svg
        width={width * 0.86}
        height={width * 0.86}
        viewBox={PICTURE_VIEW_BOX}
      >
        <Path d={formatEllipse(0, 0, 32)} fill={COLORS.white} opacity={0.5} />
        <Drawing layers={layers} strokeWidth={2.6} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  face: {
    alignItems: "center",
    borderColor: COLORS.outline,
    flex: 1,
    justifyContent: "center",
  },
  badge: {
    alignItems: "center",
    borderColor: COLORS.outline,
    borderWidth: 2,
    justifyContent: "center",
  },
});
