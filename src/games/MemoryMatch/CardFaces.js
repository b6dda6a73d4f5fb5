import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { PICTURES } from "./pictures";
import Drawing from "../../components/Drawing";
import {
  formatEllipse,
  formatEllipsePair,
} from "../../components/Drawing/layers";
import Icon from "../../components/Icon";
import Text from "../../components/Text";
import { COLORS, mixColors, PLAYER_COLORS } from "../../constants/colors";

const PICTURE_VIEW_BOX = "-34 -34 68 68";
const PAW_PATH = [
  "M0-1c6 0 8 5 11 8c5 8-5 11-11 8c-6 3-16 0-11-8c3-3 5-8 11-8z",
  formatEllipsePair(0, -11, 5.5, 4, 5.5),
  formatEllipsePair(0, -3, 14.5, 3.6, 4.6),
].join("");
const STITCH_COLOR = "#FFFFFF99";

const getFrameStyle = (width) => ({
  borderRadius: width * 0.17,
  borderWidth: width < 70 ? 2.5 : 3,
  borderBottomWidth: width < 70 ? 4.5 : 6,
});

export const CardBack = memo(function CardBack({ width }) {
  return (
    <View style={[styles.face, styles.back, getFrameStyle(width)]}>
      <View
        style={[
          styles.stitching,
          { borderRadius: width * 0.1, inset: width * 0.055 },
        ]}
      />
      <Svg width={width * 0.6} height={width * 0.6} viewBox="-21 -21 42 42">
        <Path
          d={PAW_PATH}
          fill={COLORS.yellow}
          stroke={COLORS.outline}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
});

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
  return (
    <View
      style={[
        styles.face,
        getFrameStyle(width),
        { backgroundColor: mixColors(backgroundColor, COLORS.white, 0.4) },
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
  back: { backgroundColor: COLORS.cobalt },
  stitching: {
    borderColor: STITCH_COLOR,
    borderStyle: "dashed",
    borderWidth: 1.5,
    position: "absolute",
  },
  badge: {
    alignItems: "center",
    borderColor: COLORS.outline,
    borderWidth: 2,
    justifyContent: "center",
  },
});
