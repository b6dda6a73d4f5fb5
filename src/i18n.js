import { getLocales } from "expo-localization";
import { I18n } from "i18n-js";

import en from "./locales/en";

const i18n = new I18n(
  { en },
  { locale: getLocales()[0].languageTag, enableFallback: true }
);

/** Returns the string at `key` with its `%{name}` placeholders filled from `values`. */
export const formatMessage = (key, values) => i18n.t(key, values);

/** Returns a `formatMessage` for the keys under `scope`. */
export const createScopedFormatter = (scope) => (key, values) =>
  formatMessage(`${scope}.${key}`, values);

export const formatInteger = (value) =>
  String(value).replace(
    /\B(?=(\d{3})+$)/g,
    formatMessage("number.thousandsSeparator")
  );

const padTwoDigits = (value) => String(value).padStart(2, "0");

/** Formats whole seconds as m:ss, or h:mm:ss from one hour. */
export const formatDuration = (totalSeconds) => {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
};

export const formatScore = (scoreUnit, value) =>
  scoreUnit === "seconds"
    ? formatDuration(value)
    : formatMessage(`scoreUnits.${scoreUnit}`, {
        count: value,
        value: formatInteger(value),
      });
