import {
  addRematchVote,
  applyMoveMessage,
  createMoveMessage,
  createSyncMessage,
  getMatchView,
  GUEST_NUMBER,
  HOST_NUMBER,
  startRematch,
} from "./match";

/** The host's side of a match. Its board is the authoritative one. */
export const createHostMatch = ({ initialMatch, send, onChange }) => {
  let match = initialMatch;

  const getView = ({ isConnected }) =>
    getMatchView(match, HOST_NUMBER, !isConnected);

  const setMatch = (nextMatch) => {
    match = nextMatch;
    onChange(getView({ isConnected: true }));
  };

  const recordVote = (votedMatch) => {
    const nextRound = startRematch(votedMatch);
    if (nextRound) {
      send(createSyncMessage(nextRound));
    }
    setMatch(nextRound ?? votedMatch);
  };

  const handleMove = (message) => {
    const nextMatch = applyMoveMessage(match, GUEST_NUMBER, message);
    // The same answer confirms a legal move and corrects an illegal one.
    send(createSyncMessage(nextMatch ?? match));
    if (nextMatch) {
      setMatch(nextMatch);
    }
  };

  const handleRematch = () => {
    const votedMatch = addRematchVote(match, GUEST_NUMBER);
    if (votedMatch) {
      recordVote(votedMatch);
    }
  };

  return {
    getView,
    playMove: (move) => {
      const message = createMoveMessage(match, move);
      const nextMatch = applyMoveMessage(match, HOST_NUMBER, message);
      if (nextMatch) {
        send(message);
        setMatch(nextMatch);
      }
    },
    requestRematch: () => {
      const votedMatch = addRematchVote(match, HOST_NUMBER);
      if (votedMatch) {
        send({ type: "rematch" });
        recordVote(votedMatch);
      }
    },
    handleMessage: (message) => {
      if (message.type === "move") {
        handleMove(message);
      } else if (message.type === "sync") {
        send(createSyncMessage(match));
      } else if (message.type === "rematch") {
        handleRematch();
      }
    },
  };
};
