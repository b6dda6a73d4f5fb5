import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useStore } from "react-redux";

import Button from "../../components/Button";
import { COLORS } from "../../constants/colors";
import { GAMES } from "../../games/catalog";
import { useServices } from "../../hooks/useServices";
import { formatMessage } from "../../i18n";
import { formatLocalDate } from "../../store/dates";
import { selectGameIdsPlayedOn } from "../../store/sessions";
import { getPlayRoute } from "../navigation";

import { selectChallengeGame } from "./quickChallenge";

const PlayButtons = ({ style }) => {
  const store = useStore();
  const { createSeed } = useServices();

  const startQuickChallenge = () => {
    const playedGameIds = selectGameIdsPlayedOn(
      store.getState(),
      formatLocalDate(Date.now())
    );
    const game = selectChallengeGame(GAMES, playedGameIds, createSeed());
    router.navigate(getPlayRoute(game.id));
  };

  return (
    <View style={[styles.row, style]}>
      <Button
        label={formatMessage("home.quickChallenge")}
        icon="lightning"
        color={COLORS.yellow}
        size="small"
        onPress={startQuickChallenge}
        style={styles.button}
      />
      <Button
        label={formatMessage("friends.title")}
        icon="wifi"
        color={COLORS.teal}
        size="small"
        onPress={() => router.navigate("/friends")}
        style={[styles.button, styles.friendsButton]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 12 },
  button: { flexGrow: 1, flexShrink: 1, gap: 4, minHeight: 52 },
  friendsButton: { flexShrink: 0 },
});

export default PlayButtons;
