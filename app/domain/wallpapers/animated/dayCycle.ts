/** Tarn has no location permission, so the sun rises and sets at the same local time every day. */
export const SUNRISE_MINUTE = 6 * 60 + 30;
export const SUNSET_MINUTE = 19 * 60;

export function isDaytime(minuteOfDay: number): boolean {
  return minuteOfDay >= SUNRISE_MINUTE && minuteOfDay < SUNSET_MINUTE;
}
