import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import { COLORS } from "../../constants/colors";

// A fraction of a card's width.
export const RADIUS_RATIO = 0.17;

// Paths are drawn in units of which a card is CARD_UNITS wide.
const CARD_UNITS = 70;
const STITCH_INSET = 8;
// Relative to the centre of a card.
const PAW_SHAPES = [
  "m0-1c6 0 8 5 11 8c5 8-5 11-11 8c-6 3-16 0-11-8c3-3 5-8 11-8z",
  "m-9.5-11a4 5.5 0 1 0 8 0a4 5.5 0 1 0-8 0m11 0a4 5.5 0 1 0 8 0a4 5.5 0 1 0-8 0",
  "m-18-3a3.5 4.6 0 1 0 7 0a3.5 4.6 0 1 0-7 0m29 0a3.5 4.6 0 1 0 7 0a3.5 4.6 0 1 0-7 0",
];

export const getCardBorderWidth = (width) => (width < 70 ? 2.5 : 3);

/** Formats a card's outline relative to its centre, `inset` in from its edges. */
const formatCardShape = (height, inset, bottomInset) => {
  const radius = Math.max(5, CARD_UNITS * RADIUS_RATIO - inset);
  const sideX = CARD_UNITS - 2 * (inset + radius);
  const sideY = height - inset - bottomInset - 2 * radius;
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `m${-sideX / 2} ${inset - height / 2}h${sideX}${arc} ${radius} ${radius}` +
    `v${sideY}${arc} ${-radius} ${radius}h${-sideX}${arc} ${-radius} ${-radius}` +
    `v${-sideY}${arc} ${radius} ${-radius}z`
  );
};

/**
 * Draws a face-down card in each of `boxes` (see slots.js), which have one size,
 * on a layer of `width` by `height`. Any number of cards takes four paths.
 */
const CardBacks = ({ boxes, width, height }) => {
  if (boxes.length === 0) {
    return null;
  }
  const [box] = boxes;
  const cardWidth = box.width - 2 * box.padding;
  const scale = CARD_UNITS / cardWidth;
  const cardHeight = (box.height - 2 * box.padding) * scale;
  const border = getCardBorderWidth(cardWidth) * scale;
  const centers = boxes.map(
    ({ left, top }) =>
      `M${(left + box.width / 2) * scale} ${(top + box.height / 2) * scale}`
  );
  const repeatShape = (shape) =>
    centers.map((center) => center + shape).join("");
  const repeatCard = (inset, bottomInset) =>
    repeatShape(formatCardShape(cardHeight, inset, bottomInset));
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`0 0 ${width * scale} ${height * scale}`}
      style={styles.layer}
    >
      <Path d={repeatCard(0, 0)} fill={COLORS.outline} />
      <Path d={repeatCard(border, 2 * border)} fill={COLORS.cobalt} />
      <Path
        d={repeatCard(STITCH_INSET, STITCH_INSET + border)}
        fill="none"
        stroke="#FFFFFF99"
        strokeDasharray="4 3"
        strokeWidth={1.3}
      />
      <Path
        d={PAW_SHAPES.map(repeatShape).join("")}
        fill={COLORS.yellow}
        stroke={COLORS.outline}
        strokeWidth={2}
      />
    </Svg>
  );
};

const styles = StyleSheet.create({
  layer: { pointerEvents: "none", position: "absolute" },
});

export default memo(CardBacks);
