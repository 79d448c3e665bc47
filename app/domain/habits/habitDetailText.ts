import { selectPlural } from '../common/text';
import type { Habit } from './habit';
import type { HabitDay } from './habitDay';
import type { AmountLocale } from './habitDayText';
import type { HabitDetail } from './habitDetail';
import { formatUnitCount, getUnitLabel } from './habitUnits';
import { type FormatNumber, getVolumeParts } from './volume';

interface Quantity {
  valueText: string;
  unitText: string;
}

export interface Statistic extends Quantity {
  title: string;
}

const UNAVAILABLE_QUANTITY: Quantity = { valueText: '–', unitText: 'no days due' };

function getAmountQuantity(habit: Habit, amount: number, locale: AmountLocale): Quantity {
  const { value, label } = habit.builtIn
    ? getVolumeParts(amount, locale.volumeUnit)
    : { value: amount, label: getUnitLabel(amount, habit.unit) };
  return { valueText: locale.formatNumber(value), unitText: label };
}

function getDayQuantity(dayCount: number, { formatNumber }: AmountLocale): Quantity {
  return { valueText: formatNumber(dayCount), unitText: selectPlural(dayCount, 'day') };
}

function getRateQuantity(rate: number | null, { formatPercent }: AmountLocale): Quantity {
  return rate === null
    ? UNAVAILABLE_QUANTITY
    : { valueText: formatPercent(rate), unitText: 'on target' };
}

/** Returns a volume for water, such as "1.25 L", and otherwise a count, such as "12 pages". */
export function formatHabitAmount(habit: Habit, amount: number, locale: AmountLocale): string {
  const { valueText, unitText } = getAmountQuantity(habit, amount, locale);
  return `${valueText} ${unitText}`;
}

/** Returns what is left to do on `todayDay`, or why nothing is. */
export function formatTodayStatus(
  todayDay: HabitDay,
  unit: string,
  formatNumber: FormatNumber,
): string {
  const { count, target, status } = todayDay;
  switch (status) {
    case 'done':
      return count > target ? `${formatNumber(count - target)} over target` : 'Done for today';
    case 'skipped':
      return 'Skipped today';
    case 'paused':
      return 'Paused';
    case 'unscheduled':
      return 'Day off';
    default:
      return `${formatUnitCount(target - count, unit, formatNumber)} to go`;
  }
}

export function listStatistics(
  habit: Habit,
  detail: HabitDetail,
  locale: AmountLocale,
): Statistic[] {
  const { currentStreak, bestStreak, allTimeTotals } = detail;
  const { rate, averageAmount } = detail.last30DayTotals;
  const statistics = [
    { title: 'Current streak', ...getDayQuantity(currentStreak, locale) },
    { title: 'Best streak', ...getDayQuantity(bestStreak, locale) },
    { title: 'Last 30 days', ...getRateQuantity(rate, locale) },
    { title: 'All time', ...getAmountQuantity(habit, allTimeTotals.amount, locale) },
  ];
  if (!habit.builtIn) {
    return statistics;
  }
  const averageQuantity =
    averageAmount === null ? UNAVAILABLE_QUANTITY : getAmountQuantity(habit, averageAmount, locale);
  return [
    ...statistics,
    { title: 'Daily average', ...averageQuantity },
    { title: 'Target met', ...getDayQuantity(allTimeTotals.doneDayCount, locale) },
  ];
}
