import type { DayEntry } from './dayEntry';
import type { HabitDay } from './habitDay';
import { DAILY_COUNT_RANGE } from './habitLog';

export type DayChange =
  /** A negative `unitCount` subtracts. */
  | { type: 'addUnits'; unitCount: number }
  /** `amount` is in milliliters for water. A negative one subtracts. */
  | { type: 'addAmount'; amount: number }
  | { type: 'setCount'; count: number }
  /** Raises the amount to the target; a higher amount is kept. */
  | { type: 'complete' }
  | { type: 'setSkipped'; isSkipped: boolean };

/** Subtracting more than is logged, such as a glass from 100 ml, empties the day. */
function addToAmount(amount: number, delta: number): number {
  return amount > 0 ? Math.max(0, amount + delta) : delta;
}

function convertUnitsToAmount(unitCount: number, day: HabitDay): number {
  return Number.isInteger(unitCount) ? unitCount * day.amountPerUnit : NaN;
}

function getChangedAmount(day: HabitDay, change: DayChange): number {
  switch (change.type) {
    case 'addUnits':
      return addToAmount(day.amount, convertUnitsToAmount(change.unitCount, day));
    case 'addAmount':
      return addToAmount(day.amount, change.amount);
    case 'setCount':
      // Confirming the current count must not discard part of a glass.
      return change.count === day.count ? day.amount : convertUnitsToAmount(change.count, day);
    case 'complete':
      return Math.max(day.amount, convertUnitsToAmount(day.target, day));
    case 'setSkipped':
      return day.amount;
  }
}

/** Returns the entry after `change`, or null if its count is not an integer from 0 to 9,999. */
export function applyDayChange(day: HabitDay, change: DayChange): DayEntry | null {
  const amount = getChangedAmount(day, change);
  // A smaller glass size can put the logged amount above the limit; it can still be lowered.
  const maxAmount = Math.max(day.amount, DAILY_COUNT_RANGE.max * day.amountPerUnit);
  if (!Number.isInteger(amount) || amount < 0 || amount > maxAmount) {
    return null;
  }
  return { amount, isSkipped: change.type === 'setSkipped' ? change.isSkipped : day.isSkipped };
}

/** The inverse is relative, so it preserves the amounts logged after `nextEntry`. */
export function getInverseChange(previousEntry: DayEntry, nextEntry: DayEntry): DayChange {
  return previousEntry.isSkipped === nextEntry.isSkipped
    ? { type: 'addAmount', amount: previousEntry.amount - nextEntry.amount }
    : { type: 'setSkipped', isSkipped: previousEntry.isSkipped };
}
