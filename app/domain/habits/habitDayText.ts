import type { Formatters } from '../common/formatters';
import type { VolumeUnit } from '../settings/settings';
import type { DayChange } from './dayChange';
import type { Habit } from './habit';
import type { DayStatus, HabitDay } from './habitDay';
import { formatSingleUnit, formatUnitCount } from './habitUnits';
import { type FormatNumber, formatVolume } from './volume';

/** The placeholder for a count that could not be read. */
export const UNAVAILABLE_DAY_TEXT = 'Not loaded';

const NOTES_BY_STATUS: Partial<Record<DayStatus, string>> = {
  skipped: 'Skipped',
  paused: 'Paused',
  beforeStart: 'Not started',
};

export interface AmountLocale extends Pick<Formatters, 'formatNumber' | 'formatPercent'> {
  volumeUnit: VolumeUnit;
}

/** Returns text such as "5 / 8 glasses". */
export function formatDayCount(habit: Habit, day: HabitDay, formatNumber: FormatNumber): string {
  return `${formatNumber(day.count)} / ${formatUnitCount(day.target, habit.unit, formatNumber)}`;
}

/** Returns text such as "5 / 8 glasses · 1.25 L" or "Skipped · 0 / 20 pages". */
export function describeHabitDay(
  habit: Habit,
  day: HabitDay,
  { volumeUnit, formatNumber }: AmountLocale,
): string {
  const hasVolume = habit.builtIn && day.amount > 0;
  const parts = [
    NOTES_BY_STATUS[day.status],
    formatDayCount(habit, day, formatNumber),
    hasVolume && formatVolume(day.amount, volumeUnit, formatNumber),
  ];
  return parts.filter(Boolean).join(' · ');
}

function getChangeVerb(delta: number): string {
  return delta < 0 ? 'Removed' : 'Added';
}

/** Names every habit but water: several can share a unit, and Home's ring buttons show no name. */
function describeUnitChange(habit: Habit, delta: number, formatNumber: FormatNumber): string {
  const unitCount = Math.abs(delta);
  const unitText =
    unitCount === 1
      ? formatSingleUnit(habit.unit)
      : formatUnitCount(unitCount, habit.unit, formatNumber);
  const text = `${getChangeVerb(delta)} ${unitText}`;
  const preposition = delta < 0 ? 'from' : 'to';
  return habit.builtIn ? text : `${text} ${preposition} ${habit.name}`;
}

/** Returns the confirmation of an applied `change`, such as "Added a glass". */
export function describeDayChange(
  habit: Habit,
  change: DayChange,
  { volumeUnit, formatNumber }: AmountLocale,
): string {
  switch (change.type) {
    case 'addUnits':
      return describeUnitChange(habit, change.unitCount, formatNumber);
    case 'addAmount':
      return habit.builtIn
        ? `${getChangeVerb(change.amount)} ${formatVolume(Math.abs(change.amount), volumeUnit, formatNumber)}`
        : describeUnitChange(habit, change.amount, formatNumber);
    case 'setCount':
      return `Set to ${formatUnitCount(change.count, habit.unit, formatNumber)}`;
    case 'complete':
      return `Completed ${habit.name}`;
    case 'setSkipped':
      return `${change.isSkipped ? 'Skipped' : 'Unskipped'} ${habit.name}`;
  }
}
