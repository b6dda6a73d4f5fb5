import { startOfTomorrow } from "date-fns/startOfTomorrow";
import { useEffect, useState } from "react";

import { formatLocalDate } from "../store/dates";

import { useAppStateChange } from "./useAppStateChange";

const getCurrentDate = () => formatLocalDate(Date.now());

/** Returns the local yyyy-MM-dd date, updated at midnight and on foreground. */
export const useCurrentDate = () => {
  const [currentDate, setCurrentDate] = useState(getCurrentDate);
  useAppStateChange(() => setCurrentDate(getCurrentDate()));
  useEffect(() => {
    const timeoutId = setTimeout(
      () => setCurrentDate(getCurrentDate()),
      startOfTomorrow() - Date.now()
    );
    return () => clearTimeout(timeoutId);
  }, [currentDate]);
  return currentDate;
};
