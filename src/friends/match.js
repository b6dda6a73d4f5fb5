import { GAME_RULES } from "./gameRules";

export const HOST_NUMBER = 1;
export const GUEST_NUMBER = 2;

const getOpponentNumber = (playerNumber) =>
  playerNumber === HOST_NUMBER ? GUEST_NUMBER : HOST_NUMBER;

const countCells = (board, playerNumber) =>
  board.filter((value) => value === playerNumber).length;

const getOutcome = (match) => GAME_RULES[match.gameId].getOutcome(match.board);

const getStarterNumber = ({ moveIndex, turnNumber }) =>
  moveIndex % 2 === 0 ? turnNumber : getOpponentNumber(turnNumber);

/** Returns the only cell that `board` adds to `previousBoard`, or null. */
const findAddedCell = (previousBoard, board) => {
  const changedCells = board.flatMap((value, cell) =>
    value === previousBoard[cell] ? [] : [cell]
  );
  return changedCells.length === 1 && board[changedCells[0]] !== 0
    ? changedCells[0]
    : null;
};

/** Counts decided rounds by winner number; index 0 counts draws. */
const countResults = (match) => {
  const winnerNumber = getOutcome(match)?.winnerNumber;
  return match.previousResultCounts.map((count, index) =>
    index === winnerNumber ? count + 1 : count
  );
};

/** `host` and `guest` are `{ playerId, name }`. The host moves first. */
export const createMatch = ({ gameId, host, guest }) => ({
  gameId,
  players: { [HOST_NUMBER]: host, [GUEST_NUMBER]: guest },
  board: GAME_RULES[gameId].createBoard(),
  turnNumber: HOST_NUMBER,
  moveIndex: 0,
  lastCell: null,
  roundNumber: 1,
  rematchVotes: [],
  previousResultCounts: [0, 0, 0],
});

const startNextRound = (match) => ({
  ...match,
  board: GAME_RULES[match.gameId].createBoard(),
  turnNumber: getOpponentNumber(getStarterNumber(match)),
  moveIndex: 0,
  lastCell: null,
  roundNumber: match.roundNumber + 1,
  rematchVotes: [],
  previousResultCounts: countResults(match),
});

export const createMoveMessage = (match, move) => ({
  type: "move",
  moveIndex: match.moveIndex,
  [GAME_RULES[match.gameId].moveField]: move,
});

export const createSyncMessage = (match) => ({
  type: "sync",
  board: match.board,
  turnPlayerId: match.players[match.turnNumber].playerId,
  moveIndex: match.moveIndex,
});

/** Returns the match after the move, or null if it is illegal, repeated or out of turn. */
export const applyMoveMessage = (match, playerNumber, message) => {
  const rules = GAME_RULES[match.gameId];
  const move = message[rules.moveField];
  if (
    message.moveIndex !== match.moveIndex ||
    playerNumber !== match.turnNumber ||
    !rules.listLegalMoves(match.board).includes(move)
  ) {
    return null;
  }
  const board = rules.applyMove(match.board, move, playerNumber);
  return {
    ...match,
    board,
    turnNumber: getOpponentNumber(playerNumber),
    moveIndex: match.moveIndex + 1,
    lastCell: findAddedCell(match.board, board),
  };
};

const isPositionValid = (match, { board, moveIndex, turnNumber }) => {
  const starterNumber = getStarterNumber({ moveIndex, turnNumber });
  return (
    board.length === match.board.length &&
    countCells(board, starterNumber) === Math.ceil(moveIndex / 2) &&
    countCells(board, getOpponentNumber(starterNumber)) ===
      Math.floor(moveIndex / 2) &&
    GAME_RULES[match.gameId].isLayoutValid(board)
  );
};

/** Returns the match on the host's board, or null if that position is impossible. */
export const applySyncMessage = (match, { board, moveIndex, turnPlayerId }) => {
  const turnNumber = [HOST_NUMBER, GUEST_NUMBER].find(
    (playerNumber) => match.players[playerNumber].playerId === turnPlayerId
  );
  const position = { board, moveIndex, turnNumber };
  if (!turnNumber || !isPositionValid(match, position)) {
    return null;
  }
  if (moveIndex === 0 && getOutcome(match)) {
    return { ...startNextRound(match), turnNumber };
  }
  const isSameBoard = board.every((value, cell) => value === match.board[cell]);
  return isSameBoard
    ? { ...match, turnNumber }
    : {
        ...match,
        ...position,
        lastCell: findAddedCell(match.board, board),
        rematchVotes: [],
      };
};

/** Returns the match with the vote, or null if it is early or repeated. */
export const addRematchVote = (match, playerNumber) =>
  getOutcome(match) && !match.rematchVotes.includes(playerNumber)
    ? { ...match, rematchVotes: [...match.rematchVotes, playerNumber] }
    : null;

/** Returns the next round, with the other starter, or null while a vote is missing. */
export const startRematch = (match) =>
  match.rematchVotes.length === 2 ? startNextRound(match) : null;

const getResult = (winnerNumber, localNumber) => {
  if (winnerNumber === 0) {
    return "draw";
  }
  return winnerNumber === localNumber ? "win" : "lose";
};

/** Describes the match to a screen, from the side of player `localNumber`. */
export const getMatchView = (match, localNumber, isInputLocked) => {
  const friendNumber = getOpponentNumber(localNumber);
  const outcome = getOutcome(match);
  const resultCounts = countResults(match);
  const isLocalTurn = !outcome && match.turnNumber === localNumber;
  const hasLocalRematchVote = match.rematchVotes.includes(localNumber);
  return {
    gameId: match.gameId,
    roundNumber: match.roundNumber,
    localNumber,
    friendNumber,
    localName: match.players[localNumber].name,
    friendName: match.players[friendNumber].name,
    board: match.board,
    lastCell: match.lastCell,
    isLocalTurn,
    canMove: isLocalTurn && !isInputLocked,
    outcome: outcome && {
      ...outcome,
      result: getResult(outcome.winnerNumber, localNumber),
    },
    tally: {
      local: resultCounts[localNumber],
      friend: resultCounts[friendNumber],
      draws: resultCounts[0],
    },
    hasLocalRematchVote,
    hasFriendRematchVote: match.rematchVotes.includes(friendNumber),
    canRequestRematch:
      outcome !== null && !hasLocalRematchVote && !isInputLocked,
  };
};
