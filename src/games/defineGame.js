import { formatMessage } from "../i18n";

const LOWER_IS_BETTER_UNITS = ["seconds", "moves", "milliseconds"];

/** Completes a catalog entry; docs/architecture.md lists the fields. */
export const defineGame = ({
  levelCount = 0,
  scoreUnit = "points",
  ...fields
}) => ({
  title: formatMessage(`games.${fields.id}.title`),
  hasLevels: levelCount > 0,
  levelCount,
  scoreUnit,
  scoreDirection: LOWER_IS_BETTER_UNITS.includes(scoreUnit)
    ? "lower"
    : "higher",
  isRealTime: false,
  hasDifficulty: false,
  supportsLocal2P: false,
  supportsFriends: false,
  ...fields,
});
