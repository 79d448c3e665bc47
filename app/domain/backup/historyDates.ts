import type { LogsByMonth } from '../habits/habitLog';
import type { DateKey } from '../time/calendar';

/** Returns the dates on which any habit has an amount or a skip, oldest first. */
export function listHistoryDates(logsByMonth: LogsByMonth): DateKey[] {
  const dates = Object.values(logsByMonth)
    .flatMap((monthLog) => Object.values(monthLog))
    .flatMap((log) => Object.keys(log.amountsByDate).concat(log.skippedDates));
  return [...new Set(dates)].sort();
}
