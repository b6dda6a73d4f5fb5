import { isPlainObject } from "@reduxjs/toolkit";

export const SCHEMA_VERSION_KEY = "schemaVersion";
export const SCHEMA_VERSION = 1;

const SAVED_GAME_PREFIX = "savedGame.";

const isString = (value) => typeof value === "string";
const isBoolean = (value) => typeof value === "boolean";
const isTimestamp = (value) => isString(value) && !isNaN(Date.parse(value));
const isLocalDate = (value) =>
  isTimestamp(value) && /^\d{4}-\d\d-\d\d$/.test(value);
const allowNull = (isValid) => (value) => value === null || isValid(value);
const requireItems = (isValid) => (value) =>
  Array.isArray(value) && value.every(isValid);
const requireFields = (validators) => (value) =>
  isPlainObject(value) &&
  Object.entries(validators).every(([field, isValid]) => isValid(value[field]));

const isLevel = (value) => Number.isInteger(value) && value >= 1;

// Each of these record keys is also the name of the slice that holds its value.
const SLICE_VALIDATORS = {
  preferences: requireFields({
    sound: isBoolean,
    vibration: isBoolean,
    playerName: isString,
    playerId: allowNull(isString),
    lastCategory: allowNull(isString),
  }),
  bestScores: requireItems(
    requireFields({
      gameId: isString,
      level: allowNull(isLevel),
      value: Number.isFinite,
      achievedAt: isTimestamp,
    })
  ),
  streak: requireFields({
    current: Number.isInteger,
    longest: Number.isInteger,
    lastPlayedDate: allowNull(isLocalDate),
  }),
  levelProgress: requireItems(
    requireFields({
      gameId: isString,
      highestUnlocked: isLevel,
      completed: requireItems(isLevel),
    })
  ),
  sessions: requireItems(
    requireFields({ id: isString, gameId: isString, endedAt: isTimestamp })
  ),
  playedDates: requireItems(isLocalDate),
  contentCursors: (value) =>
    isPlainObject(value) &&
    Object.values(value).every(requireFields({ seed: Number.isInteger })),
};

const isSavedGame = requireFields({
  sessionId: isString,
  startedAt: isTimestamp,
  options: requireFields({ level: allowNull(isLevel), seed: Number.isInteger }),
  elapsedMs: Number.isFinite,
  score: Number.isFinite,
  state: isPlainObject,
});

export const isSavedGameKey = (key) => key.startsWith(SAVED_GAME_PREFIX);

const getGameId = (key) => key.slice(SAVED_GAME_PREFIX.length);

export const listRecordKeys = (gameIds) => [
  ...Object.keys(SLICE_VALIDATORS),
  ...gameIds.map((gameId) => SAVED_GAME_PREFIX + gameId),
];

/** Returns the value in `text`, or undefined if it is absent, corrupt or of the wrong shape. */
export const parseRecord = (key, text) => {
  const isValid = isSavedGameKey(key) ? isSavedGame : SLICE_VALIDATORS[key];
  try {
    const value = JSON.parse(text);
    return isValid(value) ? value : undefined;
  } catch {
    return undefined;
  }
};

export const getRecord = (state, key) =>
  isSavedGameKey(key) ? state.savedGames[getGameId(key)] : state[key];

export const setRecord = (state, key, value) =>
  isSavedGameKey(key)
    ? { ...state, savedGames: { ...state.savedGames, [getGameId(key)]: value } }
    : { ...state, [key]: value };
