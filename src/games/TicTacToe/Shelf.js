import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import Drawing from "../../components/Drawing";
import { createShape, createStroke } from "../../components/Drawing/layers";
import PopIn from "../../components/PopIn";
import Text from "../../components/Text";
import { COLORS, PLAYER_COLORS } from "../../constants/colors";
import { OUTLINE_WIDTH } from "../../constants/theme";
import { listIndexes } from "../../engine/grid";
import { RECENT_ROUND_COUNT } from "../../engine/lineGame";
import { useTheme } from "../../hooks/useTheme";
import { formatMessage } from "../../i18n";

import { SHELF_HEIGHT } from "./geometry";

const TROPHY_WIDTH = 33;
const TROPHY_HEIGHT = 38;
const TROPHY_DELAY_MS = 450;
const TROPHY_PITCH = 36;

const formatCup = (index) =>
  `M${8 + index * TROPHY_PITCH} 3h20v12q0 9-7 11v5h5v7h-16v-7h5v-5q-7-2-7-11z`;

const formatHandles = (index) =>
  `M${8 + index * TROPHY_PITCH} 7h-5q0 10 6 11m19-11h5q0 10-6 11`;

const formatEmptySlots = (count) =>
  listIndexes(count)
    .map((index) => formatCup(index) + formatHandles(index))
    .join("");

// Indexed by winner number; index 0 is a draw.
const TROPHY_LAYERS = [
  [COLORS.gray, "M14 10.5h8M14 16h8"],
  [PLAYER_COLORS[0], "M14 9l8 8M22 9l-8 8"],
  [PLAYER_COLORS[1], "M18 8.5a4.7 4.7 0 1 0 .01 0"],
].map(([color, symbolPath]) => [
  createStroke(formatHandles(0), 5.5),
  createStroke(formatHandles(0), 2, color),
  createShape(formatCup(0), color),
  createStroke(symbolPath),
]);

const Trophies = ({ layers, count = 1, scale }) => (
  <Svg
    width={count * TROPHY_WIDTH * scale}
    height={TROPHY_HEIGHT * scale}
    viewBox={`0 0 ${count * TROPHY_PITCH} 40`}
  >
    <Drawing layers={layers} strokeWidth={2.5} />
  </Svg>
);

/** The round number, and a trophy for each of `recentWinnerNumbers` where that is given. */
const Shelf = ({ roundNumber, isRoundOver, recentWinnerNumbers, scale }) => {
  const theme = useTheme();
  const lastDecidedRound = isRoundOver ? roundNumber : roundNumber - 1;
  const emptyCount = recentWinnerNumbers
    ? RECENT_ROUND_COUNT - recentWinnerNumbers.length
    : 0;

  const renderTrophy = (winnerNumber, index) => {
    const trophyRound =
      lastDecidedRound - (recentWinnerNumbers.length - 1 - index);
    return (
      <PopIn
        key={trophyRound}
        accessible
        role="img"
        aria-label={formatMessage(`games.tictactoe.trophies.${winnerNumber}`, {
          number: trophyRound,
        })}
        fromScale={0}
        delayMs={TROPHY_DELAY_MS}
      >
        <Trophies layers={TROPHY_LAYERS[winnerNumber]} scale={scale} />
      </PopIn>
    );
  };

  return (
    <View
      style={[
        styles.shelf,
        { height: (SHELF_HEIGHT + 3) * scale, left: 20 * scale },
      ]}
    >
      <View
        style={[
          styles.sign,
          { height: 36 * scale, marginRight: 4 * scale, width: 86 * scale },
        ]}
      >
        <Text
          variant="display"
          size={17 * scale}
          color={COLORS.textPrimary}
          numberOfLines={1}
        >
          {formatMessage("games.tictactoe.round", { number: roundNumber })}
        </Text>
      </View>
      {recentWinnerNumbers?.map(renderTrophy)}
      {emptyCount > 0 && (
        <Trophies
          layers={[
            createStroke(formatEmptySlots(emptyCount), 2, `${theme.text}40`),
          ]}
          count={emptyCount}
          scale={scale}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  shelf: { alignItems: "flex-end", flexDirection: "row", position: "absolute" },
  sign: {
    alignItems: "center",
    backgroundColor: COLORS.surface,
    borderColor: COLORS.outline,
    borderTopLeftRadius: 14,
    borderTopRightRadius: 14,
    borderWidth: OUTLINE_WIDTH,
    justifyContent: "center",
  },
});

export default memo(Shelf);
