// Imported by path: the date-fns index adds 0.2 MB to the bundle.
import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

/** Returns the local calendar day of `time` as yyyy-MM-dd, which sorts as text. */
export const formatLocalDate = (time) =>
  lightFormat(new Date(time), "yyyy-MM-dd");

export const addDaysToDate = (localDate, dayCount) =>
  formatLocalDate(addDays(parseISO(localDate), dayCount));

/** Returns the day of the week of `localDate`, where 0 is Sunday. */
export const getWeekdayIndex = (localDate) => parseISO(localDate).getDay();
