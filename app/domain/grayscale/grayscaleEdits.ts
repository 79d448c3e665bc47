import { toTimestamp } from '../time/calendar';
import { getGrayscalePolicy, isGrayscaleExpected, listUpcomingBoundaries } from './grayscalePolicy';
import type { GrayscaleSchedule, WeeklyWindow } from './grayscaleSchedule';

/** Holds `isOn` until the next boundary. A state that the schedule already gives needs no override. */
export function applyManualChange(
  schedule: GrayscaleSchedule,
  isOn: boolean,
  nowMs: number,
): GrayscaleSchedule {
  const baseSchedule = { ...schedule, override: null };
  const policy = getGrayscalePolicy(baseSchedule);
  if (isGrayscaleExpected(policy, nowMs) === isOn) {
    return baseSchedule;
  }
  const [boundaryMs] = listUpcomingBoundaries(policy, nowMs);
  const expiresAt = boundaryMs === undefined ? null : toTimestamp(boundaryMs);
  return { ...schedule, override: { isOn, expiresAt } };
}

/** An override that has not expired holds until the first boundary of `weeklyWindow`. */
export function enableSchedule(
  { override }: GrayscaleSchedule,
  weeklyWindow: WeeklyWindow,
  nowMs: number,
): GrayscaleSchedule {
  const schedule = { ...weeklyWindow, enabled: true, override: null };
  const isOverrideActive =
    override !== null && (override.expiresAt === null || nowMs < Date.parse(override.expiresAt));
  return isOverrideActive ? applyManualChange(schedule, override.isOn, nowMs) : schedule;
}

/** Also clears the override, so color returns immediately. */
export function disableSchedule(schedule: GrayscaleSchedule): GrayscaleSchedule {
  return { ...schedule, enabled: false, override: null };
}
