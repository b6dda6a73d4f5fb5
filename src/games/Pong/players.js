import { COLORS, PLAYER_COLORS } from "../../constants/colors";
import { formatMessage } from "../../i18n";

const OPPONENT_APPEARANCES = {
  easy: { furColor: COLORS.surface, idleExpression: "happy" },
  medium: { furColor: COLORS.gray, idleExpression: "curious" },
  hard: { furColor: COLORS.brown, idleExpression: "cross", hasCrown: true },
};

/** Returns the name and appearance of both players, the bottom one first. */
export const listPlayers = ({ mode, difficulty }, status) => {
  const isSolo = mode === "solo";
  const names = isSolo
    ? [
        formatMessage("common.you"),
        formatMessage(`games.pong.opponents.${difficulty}`),
      ]
    : [1, 2].map((number) => formatMessage("common.playerNumber", { number }));
  const appearances = [
    { furColor: COLORS.orange, idleExpression: "happy" },
    isSolo
      ? OPPONENT_APPEARANCES[difficulty]
      : { furColor: COLORS.gray, idleExpression: "happy" },
  ];
  return appearances.map(({ furColor, idleExpression, hasCrown }, index) => {
    const pointExpression = status.scorerIndex === index ? "cheering" : "sad";
    return {
      name: names[index],
      points: status.playerScores[index],
      color: PLAYER_COLORS[index],
      furColor,
      hasCrown,
      expression: status.scorerIndex === -1 ? idleExpression : pointExpression,
    };
  });
};
