import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { SHELF_HEIGHT } from "./geometry";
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

const TROPHY_WIDTH = 33;
const TROPHY_HEIGHT = 38;
const TROPHY_DELAY_MS = 450;
const CUP_PATH = "M8 3h20v12q0 9-7 11v5h5v7H10v-7h5v-5q-7-2-7-11z";
const HANDLES_PATH = "M8 7H3q0 10 6 11M28 7h5q0 10-6 11";

// Indexed by winner number; index 0 is a draw.
const TROPHY_LAYERS = [
  [COLORS.gray, "M14 10.5h8M14 16h8"],
  [PLAYER_COLORS[0], "M14 9l8 8M22 9l-8 8"],
  [PLAYER_COLORS[1], "M18 8.5a4.7 4.7 0 1 0 .01 0"],
].map(([color, symbolPath]) => [
  createStroke(HANDLES_PATH, 5.5),
  createStroke(HANDLES_PATH, 2, color),
  createShape(CUP_PATH, color),
  createStroke(symbolPath),
]);

const Trophy = ({ layers, scale }) => (
  <Svg
    width={TROPHY_WIDTH * scale}
    height={TROPHY_HEIGHT * scale}
    viewBox="0 0 36 40"
  >
    <Drawing layers={layers} strokeWidth={2.5} />
  </Svg>
);

/** The round number, and a trophy for each of `recentWinnerNumbers` where that is given. */
const Shelf = ({ roundNumber, isRoundOver, recentWinnerNumbers, scale }) => {
  const theme = useTheme();
  const lastDecidedRound = isRoundOver ? roundNumber : roundNumber - 1;

  const renderTrophy = (index) => {
    const winnerNumber = recentWinnerNumbers[index];
    if (winnerNumber === undefined) {
      const layers = [createStroke(CUP_PATH, 2, `${theme.text}40`)];
      return <Trophy key={`empty-${index}`} layers={layers} scale={scale} />;
    }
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
        <Trophy layers={TROPHY_LAYERS[winnerNumber]} scale={scale} />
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
      {recentWinnerNumbers && listIndexes(RECENT_ROUND_COUNT).map(renderTrophy)}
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
