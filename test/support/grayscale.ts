import {
  DEFAULT_GRAYSCALE_SCHEDULE,
  type GrayscaleSchedule,
} from '../../app/domain/grayscale/grayscaleSchedule';
import { GRAYSCALE_SCHEDULE_COLLECTION } from '../../app/storage/collections';
import { createTestDevice, seedCollection } from './testDevice';

/** Returns a phone at `timestamp` whose stored schedule, by default, is 22:00 to 07:00 every day. */
export function createGrayscaleDevice(timestamp: string, fields: Partial<GrayscaleSchedule> = {}) {
  const device = createTestDevice({ nowMs: Date.parse(timestamp) });
  const schedule = { ...DEFAULT_GRAYSCALE_SCHEDULE, enabled: true, ...fields };
  seedCollection(device, GRAYSCALE_SCHEDULE_COLLECTION, schedule);
  return device;
}
