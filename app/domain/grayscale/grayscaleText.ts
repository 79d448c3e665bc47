import type { Formatters } from '../common/formatters';
import { countDaysBetween, DAYS_PER_WEEK, getLocalDate } from '../time/calendar';
import { getLocalTime } from '../time/timeOfDay';
import { getGrayscalePolicy, isGrayscaleExpected, listUpcomingBoundaries } from './grayscalePolicy';
import type { GrayscaleSchedule, WeeklyWindow } from './grayscaleSchedule';

export function describeWeeklyWindow(
  { start, end, days }: WeeklyWindow,
  { formatTime, formatWeekdays }: Formatters,
): string {
  return `${formatTime(start)} to ${formatTime(end)}, ${formatWeekdays(days)}`;
}

function describeUpcomingTime(epochMs: number, nowMs: number, formatters: Formatters): string {
  const date = getLocalDate(epochMs);
  const time = formatters.formatTime(getLocalTime(epochMs));
  const dayOffset = countDaysBetween(getLocalDate(nowMs), date);
  if (dayOffset === 0) {
    return `today at ${time}`;
  }
  if (dayOffset === 1) {
    return `tomorrow at ${time}`;
  }
  const weekday = formatters.formatDate(date, 'weekday');
  return dayOffset < DAYS_PER_WEEK ? `${weekday} at ${time}` : `next ${weekday} at ${time}`;
}

/** Says when the screen, whose actual state is `isOn`, next changes. Undefined if it stays off. */
export function describeNextChange(
  schedule: GrayscaleSchedule,
  isOn: boolean,
  nowMs: number,
  formatters: Formatters,
): string | undefined {
  const policy = getGrayscalePolicy(schedule);
  const changeMs = listUpcomingBoundaries(policy, nowMs).find(
    (boundaryMs) => isGrayscaleExpected(policy, boundaryMs) !== isOn,
  );
  if (changeMs === undefined) {
    return isOn ? 'On until you turn it off' : undefined;
  }
  const changeTime = describeUpcomingTime(changeMs, nowMs, formatters);
  return isOn ? `Turns off ${changeTime}` : `Turns on ${changeTime}`;
}
