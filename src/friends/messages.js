import { parsePlayerName } from "./playerName";

// Not derived from GAME_RULES: the LanLink imports this file at launch, and
// launch must evaluate no rules.
const FRIENDS_GAME_IDS = ["tictactoe", "connect4"];

export const PROTOCOL_VERSION = 1;

export const REJECT_REASONS = {
  declined: "declined",
  roomFull: "room full",
  roomClosed: "room closed",
  requestTimedOut: "request timed out",
  otherVersion: "version mismatch",
  samePlayer: "same player",
};

const ID_PATTERN = /^[\w-]{1,64}$/;
const MAX_PORT = 65535;

// Each field parser returns the value to keep, or null when it is invalid.
const parseId = (value) =>
  typeof value === "string" && ID_PATTERN.test(value) ? value : null;
const parseInteger = (value) => (Number.isInteger(value) ? value : null);
const parseString = (value) => (typeof value === "string" ? value : null);
const parseGameId = (value) =>
  FRIENDS_GAME_IDS.includes(value) ? value : null;
const parsePort = (value) =>
  Number.isInteger(value) && value > 0 && value <= MAX_PORT ? value : null;
const parseBoard = (value) =>
  Array.isArray(value) && value.every((cell) => [0, 1, 2].includes(cell))
    ? value
    : null;

const parseFields = (source, schema) => {
  const entries = Object.entries(schema).map(([field, parseField]) => [
    field,
    parseField(source[field]),
  ]);
  return entries.some(([, value]) => value === null)
    ? null
    : Object.fromEntries(entries);
};

const getSchema = (message) => {
  switch (message?.type) {
    case "join":
      // Another version may have other fields, and must still get its reject.
      return message.version === PROTOCOL_VERSION
        ? {
            version: parseInteger,
            roomId: parseId,
            playerId: parseId,
            name: parsePlayerName,
          }
        : { version: parseInteger };
    case "accept":
      return { playerId: parseId, name: parsePlayerName };
    case "reject":
      return { reason: parseString };
    case "move":
      return "column" in message
        ? { moveIndex: parseInteger, column: parseInteger }
        : { moveIndex: parseInteger, cell: parseInteger };
    case "sync":
      return {
        board: parseBoard,
        turnPlayerId: parseId,
        moveIndex: parseInteger,
      };
    case "rematch":
    case "ping":
    case "pong":
    case "leave":
      return {};
    default:
      return null;
  }
};

/** Returns the documented fields of a received JSON value, or null if it is not a valid message. */
export const parseMessage = (value) => {
  const schema = getSchema(value);
  const fields = schema && parseFields(value, schema);
  return fields && { type: value.type, ...fields };
};

/** Returns the documented fields of a discovery reply, or null if it is not valid. */
export const parseRoomReply = (value) =>
  parseFields(value ?? {}, {
    version: parseInteger,
    roomId: parseId,
    hostName: parsePlayerName,
    gameId: parseGameId,
    port: parsePort,
  });
