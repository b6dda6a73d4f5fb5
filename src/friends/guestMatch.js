import {
  addRematchVote,
  applyMoveMessage,
  applySyncMessage,
  createMoveMessage,
  createSyncMessage,
  getMatchView,
  GUEST_NUMBER,
  HOST_NUMBER,
} from "./match";

/**
 * The guest's side of a match. Its board changes only on a message from the
 * host, so there is never a local move to roll back.
 */
export const createGuestMatch = ({
  initialMatch,
  send,
  onChange,
  onInvalidBoard,
}) => {
  let match = initialMatch;
  let isAwaitingSync = false;

  const getView = ({ isConnected }) =>
    getMatchView(match, GUEST_NUMBER, isAwaitingSync || !isConnected);

  const setMatch = (nextMatch) => {
    match = nextMatch;
    onChange(getView({ isConnected: true }));
  };

  const handleMove = (message) => {
    const nextMatch = applyMoveMessage(match, HOST_NUMBER, message);
    if (nextMatch) {
      setMatch(nextMatch);
    } else {
      send(createSyncMessage(match));
    }
  };

  const handleSync = (message) => {
    const nextMatch = applySyncMessage(match, message);
    if (nextMatch) {
      isAwaitingSync = false;
      setMatch(nextMatch);
    } else {
      // Requesting the board again could loop, and ignoring it could hang.
      onInvalidBoard();
    }
  };

  const handleRematch = () => {
    const votedMatch = addRematchVote(match, HOST_NUMBER);
    if (votedMatch) {
      setMatch(votedMatch);
    }
  };

  return {
    getView,
    playMove: (move) => {
      const message = createMoveMessage(match, move);
      if (!isAwaitingSync && applyMoveMessage(match, GUEST_NUMBER, message)) {
        isAwaitingSync = true;
        send(message);
        onChange(getView({ isConnected: true }));
      }
    },
    requestRematch: () => {
      const votedMatch = addRematchVote(match, GUEST_NUMBER);
      if (votedMatch) {
        send({ type: "rematch" });
        setMatch(votedMatch);
      }
    },
    handleMessage: (message) => {
      if (message.type === "move") {
        handleMove(message);
      } else if (message.type === "sync") {
        handleSync(message);
      } else if (message.type === "rematch") {
        handleRematch();
      }
    },
  };
};
