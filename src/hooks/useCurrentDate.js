import { startOfTomorrow } from "date-fns/startOfTomorrow";
import { useEffect, useState } from "react";

import { formatLocalDate } from "../store/dates";

import { useAppStateChange } from "./useAppStateChange";

/** Returns the local yyyy-MM-dd date, updated at midnight and on foreground. */
export const useCurrentDate = () => {
  const [readingTime, setReadingTime] = useState(Date.now);
  useAppStateChange(() => setReadingTime(Date.now()));
  // Each reading sets the next timer, so one that fires early is repeated.
  useEffect(() => {
    const timeoutId = setTimeout(
      () => setReadingTime(Date.now()),
      startOfTomorrow() - Date.now()
    );
    return () => clearTimeout(timeoutId);
  }, [readingTime]);
  return formatLocalDate(readingTime);
};
