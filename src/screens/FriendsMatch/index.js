import { Stack } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import Button from "../../components/Button";
import ConfirmDialog from "../../components/ConfirmDialog";
import Dialog from "../../components/Dialog";
import GameContainer from "../../components/GameContainer";
import Screen from "../../components/Screen";
import Text from "../../components/Text";
import { COLORS } from "../../constants/colors";
import { SCREEN_PADDING } from "../../constants/theme";
import LineGameView from "../../engine/LineGameView";
import { findGame } from "../../games/catalog";
import { BOARD_KIT as CONNECT_FOUR_KIT } from "../../games/ConnectFour/boardKit";
import { BOARD_KIT as TIC_TAC_TOE_KIT } from "../../games/TicTacToe/boardKit";
import { useBackButton } from "../../hooks/useBackButton";
import { useScreenSize } from "../../hooks/useScreenSize";
import { formatMessage } from "../../i18n";
import { leaveRoom } from "../Friends/leaveRoom";

import { getMatchStatus } from "./status";
import { useRoundEvents } from "./useRoundEvents";

const BOARD_KITS = { connect4: CONNECT_FOUR_KIT, tictactoe: TIC_TAC_TOE_KIT };
const SCREEN_OPTIONS = { gestureEnabled: false };
const HEADER_HEIGHT = 64;
// Room for the outer border and the shadow of the Rematch button.
const BOTTOM_MARGIN = 4;

const EndDialog = ({ status, friendName, onDismiss }) => (
  <Dialog
    title={formatMessage(`friends.match.${status}.title`)}
    message={formatMessage(`friends.match.${status}.message`, {
      name: friendName,
    })}
    expression={status === "disconnected" ? "dizzy" : "sad"}
    emblemColor={COLORS.purple}
    onDismiss={onDismiss}
  >
    <Button
      label={formatMessage("friends.backToLobby")}
      color={COLORS.yellow}
      onPress={onDismiss}
    />
  </Dialog>
);

/** The match of a host or guest `machine`, whose state holds `status` and `match`. */
const FriendsMatch = ({ machine, status, match }) => {
  const { width, height, isTablet } = useScreenSize();
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);
  const { localNumber, friendNumber, friendName, tally, outcome } = match;
  const game = findGame(match.gameId);
  const boardKit = BOARD_KITS[game.id];
  const isConnected = status === "playing";
  const hasFriendLeft = status === "friendLeft";

  const leaveMatch = () => leaveRoom(machine);
  const requestLeave = () =>
    isConnected ? setIsConfirmingLeave(true) : leaveMatch();
  useBackButton(requestLeave);
  useRoundEvents(game, match);

  const renderRematchButton = (buttonSize) => (
    <Button
      label={formatMessage("friends.match.rematch")}
      icon="restart"
      color={COLORS.yellow}
      size={buttonSize}
      isDisabled={!match.canRequestRematch}
      onPress={machine.requestRematch}
      style={styles.rematch}
    />
  );

  const renderDialog = () => {
    if (status === "disconnected" || (hasFriendLeft && !outcome)) {
      return (
        <EndDialog
          status={status}
          friendName={friendName}
          onDismiss={leaveMatch}
        />
      );
    }
    return (
      isConnected &&
      isConfirmingLeave && (
        <ConfirmDialog
          title={formatMessage("friends.match.leaveTitle")}
          message={formatMessage("friends.match.leaveMessage", {
            name: friendName,
          })}
          confirmLabel={formatMessage("friends.match.leave")}
          onConfirm={leaveMatch}
          onCancel={() => setIsConfirmingLeave(false)}
        />
      )
    );
  };

  return (
    <Screen color={game.color} overlay={renderDialog()}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <GameContainer style={styles.content}>
        <View style={styles.header}>
          <Text role="heading" variant="heading" size={isTablet ? 34 : 24}>
            {game.title}
          </Text>
          <Button
            label={formatMessage("friends.match.leave")}
            color={COLORS.coral}
            size="small"
            onPress={requestLeave}
            style={styles.leave}
          />
        </View>
        <LineGameView
          boardKit={boardKit}
          size={{
            width: width - 2 * SCREEN_PADDING,
            height: height - HEADER_HEIGHT - BOTTOM_MARGIN,
          }}
          board={match.board}
          lastCell={match.lastCell}
          outcome={outcome}
          roundNumber={match.roundNumber}
          turnNumber={match.isLocalTurn ? localNumber : friendNumber}
          turnCaption={formatMessage(
            match.isLocalTurn ? "common.yourTurn" : "friends.match.playing"
          )}
          canMove={match.canMove}
          players={[
            {
              number: localNumber,
              name: match.localName,
              winCount: tally.local,
            },
            {
              number: friendNumber,
              name: friendName,
              winCount: tally.friend,
            },
          ]}
          status={getMatchStatus(match, hasFriendLeft, boardKit.messageScope)}
          renderActions={renderRematchButton}
          onMove={machine.playMove}
        />
      </GameContainer>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {
    flex: 1,
    paddingBottom: BOTTOM_MARGIN,
    paddingHorizontal: SCREEN_PADDING,
  },
  header: {
    alignItems: "center",
    flexDirection: "row",
    height: HEADER_HEIGHT,
    justifyContent: "space-between",
    paddingBottom: 12,
  },
  leave: { paddingHorizontal: 14 },
  rematch: { flex: 1 },
});

export default FriendsMatch;
