import type { DateKey } from '../../app/domain/time/calendar';
import type { StoredEntry } from './storedEntry';

export function createSampleTaskEntries(today: DateKey): StoredEntry[] {
  return [];
}

export function createMaxTaskEntries(today: DateKey): StoredEntry[] {
  return [];
}
