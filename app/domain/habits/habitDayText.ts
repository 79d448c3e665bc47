import type { VolumeUnit } from '../settings/settings';
import type { DayChange } from './dayChange';
import type { Habit } from './habit';
import type { HabitDay } from './habitDay';
import { formatUnitCount, getUnitLabel } from './habitUnits';
import { type FormatNumber, formatVolume } from './volume';

interface AmountLocale {
  volumeUnit: VolumeUnit;
  formatNumber: FormatNumber;
}

/** Returns text such as "5 / 8 glasses". */
export function formatDayCount(habit: Habit, day: HabitDay, formatNumber: FormatNumber): string {
  return `${formatNumber(day.count)} / ${formatUnitCount(day.target, habit.unit, formatNumber)}`;
}

function formatChangedUnits(habit: Habit, unitCount: number, formatNumber: FormatNumber): string {
  return unitCount === 1 && getUnitLabel(unitCount, habit.unit) === 'glass'
    ? 'a glass'
    : formatUnitCount(unitCount, habit.unit, formatNumber);
}

function describeDelta(delta: number, formatMagnitude: (magnitude: number) => string): string {
  return `${delta < 0 ? 'Removed' : 'Added'} ${formatMagnitude(Math.abs(delta))}`;
}

/** Returns the confirmation of an applied `change`, such as "Added a glass". */
export function describeDayChange(
  habit: Habit,
  change: DayChange,
  { volumeUnit, formatNumber }: AmountLocale,
): string {
  switch (change.type) {
    case 'addUnits':
      return describeDelta(change.unitCount, (unitCount) =>
        formatChangedUnits(habit, unitCount, formatNumber),
      );
    case 'addAmount':
      return describeDelta(change.amount, (amount) =>
        habit.builtIn
          ? formatVolume(amount, volumeUnit, formatNumber)
          : formatChangedUnits(habit, amount, formatNumber),
      );
    case 'setCount':
      return `Set to ${formatUnitCount(change.count, habit.unit, formatNumber)}`;
    case 'complete':
      return `Completed ${habit.name}`;
    case 'setSkipped':
      return `${change.isSkipped ? 'Skipped' : 'Unskipped'} ${habit.name}`;
  }
}
