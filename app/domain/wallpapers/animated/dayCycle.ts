import { MINUTES_PER_DAY, toMinuteOfDay } from '../../time/timeOfDay';

/** Tarn has no location permission, so the sun rises and sets at the same local time every day. */
export const SUNRISE_MINUTE = toMinuteOfDay('06:30');
export const SUNSET_MINUTE = toMinuteOfDay('19:00');
/** How long the sky keeps changing color on each side of sunrise and of sunset. */
export const TRANSITION_MINUTES = 90;

const DAYTIME_MINUTES = SUNSET_MINUTE - SUNRISE_MINUTE;
const NIGHTTIME_MINUTES = MINUTES_PER_DAY - DAYTIME_MINUTES;

export type DayPhase = 'night' | 'twilight' | 'goldenHour' | 'day';

export function isDaytime(minuteOfDay: number): boolean {
  return minuteOfDay >= SUNRISE_MINUTE && minuteOfDay < SUNSET_MINUTE;
}

export function getDayPhase(minuteOfDay: number): DayPhase {
  const isInTransition = [SUNRISE_MINUTE, SUNSET_MINUTE].some(
    (minute) => Math.abs(minuteOfDay - minute) < TRANSITION_MINUTES,
  );
  if (isDaytime(minuteOfDay)) {
    return isInTransition ? 'goldenHour' : 'day';
  }
  return isInTransition ? 'twilight' : 'night';
}

/** Returns how far the sun, or at night the moon, is from rising (0) to setting (1). */
export function getArcProgress(minuteOfDay: number): number {
  if (minuteOfDay < SUNRISE_MINUTE) {
    return 1 - (SUNRISE_MINUTE - minuteOfDay) / NIGHTTIME_MINUTES;
  }
  if (minuteOfDay < SUNSET_MINUTE) {
    return (minuteOfDay - SUNRISE_MINUTE) / DAYTIME_MINUTES;
  }
  return (minuteOfDay - SUNSET_MINUTE) / NIGHTTIME_MINUTES;
}
