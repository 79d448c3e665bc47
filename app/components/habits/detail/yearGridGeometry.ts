import type { IntegerRange } from '../../../domain/common/integerRange';
import type { HabitWeek } from '../../../domain/habits/habitDetail';
import { type DateKey, getDayOfMonth } from '../../../domain/time/calendar';
import { APPEARANCES_BY_STATUS, type DayAppearance } from './dayAppearance';

/** The distance between the origins of adjacent cells. */
export const CELL_PITCH = 16;

/** The width of a month label. */
const LABEL_COLUMN_COUNT = 2;

/** Both are relative to a cell's origin, and centered in its 16 x 16 area. */
const ROUNDED_SQUARE_PATH = 'm4.5 1.5h7q3 0 3 3v7q0 3-3 3h-7q-3 0-3-3v-7q0-3 3-3z';
const DASH_PATH = 'm6 7.5h4v1h-4z';

/** Returns one path per appearance, so that a year is at most six native views instead of 365. */
export function buildCellPaths(weeks: HabitWeek[]): Map<DayAppearance, string> {
  const pathsByAppearance = new Map<DayAppearance, string>();
  weeks.forEach((week, columnIndex) => {
    week.forEach((day, rowIndex) => {
      if (day === null) {
        return;
      }
      const appearance = APPEARANCES_BY_STATUS[day.status];
      const shape = appearance === 'notDue' ? DASH_PATH : ROUNDED_SQUARE_PATH;
      const cellPath = `M${columnIndex * CELL_PITCH} ${rowIndex * CELL_PITCH}${shape}`;
      pathsByAppearance.set(appearance, (pathsByAppearance.get(appearance) ?? '') + cellPath);
    });
  });
  return pathsByAppearance;
}

/** Returns the month labels that fit wholly in `visibleColumnRange`, so that none is clipped. */
export function listMonthLabels(
  weeks: HabitWeek[],
  visibleColumnRange: IntegerRange,
): { date: DateKey; columnIndex: number }[] {
  return weeks.flatMap((week, weekIndex) => {
    const firstDay = week.find((day) => day !== null && getDayOfMonth(day.date) === 1);
    const columnIndex = Math.min(weekIndex, weeks.length - LABEL_COLUMN_COUNT);
    const lastColumnIndex = columnIndex + LABEL_COLUMN_COUNT - 1;
    const isVisible =
      columnIndex >= visibleColumnRange.min && lastColumnIndex <= visibleColumnRange.max;
    return firstDay && isVisible ? [{ date: firstDay.date, columnIndex }] : [];
  });
}
