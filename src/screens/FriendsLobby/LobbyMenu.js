import { router } from "expo-router";
import { ScrollView, StyleSheet, View } from "react-native";

import Button from "../../components/Button";
import Icon from "../../components/Icon";
import Mascot from "../../components/Mascot";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { SCREEN_PADDING } from "../../constants/theme";
import { GAMES } from "../../games/catalog";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useTheme } from "../../hooks/useTheme";
import { formatMessage } from "../../i18n";

import GameChoice from "./GameChoice";

export const FRIENDS_GAMES = GAMES.filter((game) => game.supportsFriends);

const RoleButton = ({ name, textSize, style, ...buttonProps }) => (
  <View style={[styles.role, style]}>
    <Button
      label={formatMessage(`friends.lobby.${name}`)}
      size="large"
      {...buttonProps}
    />
    <Text size={textSize} isSecondary isCentered>
      {formatMessage(`friends.lobby.${name}Caption`)}
    </Text>
  </View>
);

const LobbyMenu = ({ playerName, gameId, onGameChange }) => {
  const theme = useTheme();
  const { isCompact, isLandscape, isTablet } = useScreenSize();
  const isStacked = !isCompact && !isLandscape;
  const textSize = isTablet ? 18 : 14;
  return (
    <ScrollView
      contentContainerStyle={[styles.content, { gap: isCompact ? 14 : 22 }]}
      showsVerticalScrollIndicator={false}
    >
      <View style={styles.centeredRow}>
        <Mascot expression="cheering" size={isCompact ? 68 : 116} />
        <Text
          variant="display"
          size={textSize + (isCompact ? 4 : 9)}
          style={styles.filling}
        >
          {formatMessage("friends.lobby.greeting", { name: playerName })}
        </Text>
      </View>
      <View
        role="radiogroup"
        aria-label={formatMessage("friends.lobby.game")}
        style={styles.row}
      >
        {FRIENDS_GAMES.map((game) => (
          <GameChoice
            key={game.id}
            game={game}
            isSelected={game.id === gameId}
            onSelect={onGameChange}
          />
        ))}
      </View>
      <View style={isStacked ? styles.column : styles.row}>
        <RoleButton
          name="host"
          style={!isStacked && styles.filling}
          icon="wifi"
          color={COLORS.yellow}
          textSize={textSize}
          onPress={() =>
            router.navigate({ pathname: "/friends/host", params: { gameId } })
          }
        />
        <RoleButton
          name="join"
          style={!isStacked && styles.filling}
          icon="search"
          textSize={textSize}
          onPress={() => router.navigate("/friends/join")}
        />
      </View>
      <View
        style={[
          styles.centeredRow,
          styles.notice,
          { backgroundColor: theme.translucentCard },
        ]}
      >
        <Icon name="shield" size={28} color={theme.text} />
        <Text size={textSize} style={styles.filling}>
          {formatMessage("friends.lobby.notice")}
        </Text>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    alignSelf: "center",
    flexGrow: 1,
    justifyContent: "center",
    maxWidth: 600,
    paddingBottom: 8,
    paddingHorizontal: SCREEN_PADDING,
    width: "100%",
  },
  row: { flexDirection: "row", gap: 16 },
  centeredRow: { alignItems: "center", flexDirection: "row", gap: 10 },
  column: { gap: 14 },
  role: { gap: 10 },
  filling: { flex: 1 },
  notice: { borderRadius: 18, padding: 12 },
});

export default LobbyMenu;
