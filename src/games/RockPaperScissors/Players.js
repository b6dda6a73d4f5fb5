import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { formatPlayerName } from "./messages";
import { getWinnerNumber } from "./rules";
import CatFace, { CAT_FACE_VIEW_BOX } from "../../components/CatFace";
import Icon from "../../components/Icon";
import PlayerBadges, {
  PLAYER_EMBLEM_SIZE,
} from "../../components/PlayerBadges";
import { COLORS, PLAYER_COLORS } from "../../constants/colors";
import { formatMessage } from "../../i18n";

// Narrower than the usual emblem, so that "Computer" fits on a 320 pt screen.
const CAT_SIZE = 30;
const ACTIVE_INDEXES = { firstPick: 0, handover: 1, secondPick: 1 };
// Indexed by the number of the round's winner.
const COMPUTER_EXPRESSIONS = ["surprised", "sad", "cheering"];

const Players = ({ G, isSolo }) => {
  const winnerNumber = G.phase === "reveal" ? getWinnerNumber(G.picks) : null;

  const renderEmblem = (index) =>
    isSolo && index === 1 ? (
      <Svg width={CAT_SIZE} height={CAT_SIZE} viewBox={CAT_FACE_VIEW_BOX}>
        <CatFace
          expression={COMPUTER_EXPRESSIONS[winnerNumber]}
          furColor={PLAYER_COLORS[index]}
        />
      </Svg>
    ) : (
      <View style={[styles.emblem, { backgroundColor: PLAYER_COLORS[index] }]}>
        <Icon name="person" size={21} />
      </View>
    );

  return (
    <PlayerBadges
      activeIndex={winnerNumber ? winnerNumber - 1 : ACTIVE_INDEXES[G.phase]}
      players={G.roundWins.map((count, index) => ({
        name: formatPlayerName(index + 1, isSolo),
        caption: formatMessage("common.winCount", { count }),
        emblem: renderEmblem(index),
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

export default Players;
