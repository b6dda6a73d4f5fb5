import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import CatFace, { CAT_FACE_VIEW_BOX } from "../../components/CatFace";
import Icon from "../../components/Icon";
import PlayerBadges, {
  PLAYER_EMBLEM_SIZE,
} from "../../components/PlayerBadges";
import { COLORS, PLAYER_COLORS } from "../../constants/colors";
import { formatPlayerName } from "../../engine/labels";
import { formatMessage } from "../../i18n";

// Narrower than the usual emblem, so that "Computer" fits on a 320 pt screen.
const CAT_SIZE = 30;
const ACTIVE_INDEXES = { firstPick: 0, handover: 1, secondPick: 1 };
// Indexed by the number of the round's winner.
const COMPUTER_EXPRESSIONS = ["surprised", "sad", "cheering"];

const Emblem = memo(function Emblem({ color, catExpression }) {
  return catExpression ? (
    <Svg width={CAT_SIZE} height={CAT_SIZE} viewBox={CAT_FACE_VIEW_BOX}>
      <CatFace expression={catExpression} furColor={color} />
    </Svg>
  ) : (
    <View style={[styles.emblem, { backgroundColor: color }]}>
      <Icon name="person" size={21} />
    </View>
  );
});

const Players = ({ phase, roundWins, winnerNumber, isSolo }) => {
  const computerExpression = COMPUTER_EXPRESSIONS[winnerNumber] ?? "happy";
  return (
    <PlayerBadges
      activeIndex={winnerNumber ? winnerNumber - 1 : ACTIVE_INDEXES[phase]}
      players={roundWins.map((count, index) => ({
        name: formatPlayerName(index + 1, isSolo),
        caption: formatMessage("common.winCount", { count }),
        emblem: (
          <Emblem
            color={PLAYER_COLORS[index]}
            catExpression={isSolo && index === 1 ? computerExpression : null}
          />
        ),
      }))}
    />
  );
};

const styles = StyleSheet.create({
  emblem: {
    alignItems: "center",
    borderColor: COLORS.outline,
    borderRadius: PLAYER_EMBLEM_SIZE / 2,
    borderWidth: 2.5,
    height: PLAYER_EMBLEM_SIZE,
    justifyContent: "center",
    width: PLAYER_EMBLEM_SIZE,
  },
});

export default memo(Players);
