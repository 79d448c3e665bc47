import type { DateKey } from './calendar';

export function getYear(date: DateKey): number {
  return Number(date.slice(0, 4));
}
