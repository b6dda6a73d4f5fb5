import { parseISO } from "date-fns/parseISO";

import { formatMessage } from "../../i18n";

export const getDayOfMonth = (isoDate) => parseISO(isoDate).getDate();

/** Formats the local day of a yyyy-MM-dd date or an ISO timestamp, as in "5 Jan 2027". */
export const formatDay = (isoDate) => {
  const date = parseISO(isoDate);
  return formatMessage("progress.date", {
    day: date.getDate(),
    month: formatMessage("monthAbbreviations")[date.getMonth()],
    year: date.getFullYear(),
  });
};
