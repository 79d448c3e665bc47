import type { DateKey } from '../time/calendar';
import type { Habit, HabitRevision } from './habit';

type HabitRules = Omit<HabitRevision, 'effectiveDate'>;

/** Returns the revision in effect on `date`. */
export function getRevision(habit: Habit, date: DateKey): HabitRevision {
  for (let index = habit.revisions.length - 1; index > 0; index -= 1) {
    const revision = habit.revisions[index];
    if (revision && revision.effectiveDate <= date) {
      return revision;
    }
  }
  return habit.revisions[0];
}

/** Returns the rules saved last. They differ from today's only after travel to an earlier date. */
export function getLatestRevision(habit: Habit): HabitRevision {
  return habit.revisions.at(-1) ?? habit.revisions[0];
}

function hasSameRules(first: HabitRules, second: HabitRules): boolean {
  return (
    first.dailyTarget === second.dailyTarget &&
    first.isPaused === second.isPaused &&
    first.amountPerUnit === second.amountPerUnit &&
    first.weekdays.length === second.weekdays.length &&
    first.weekdays.every((weekday) => second.weekdays.includes(weekday))
  );
}

/**
 * Applies `changes` from `today` on, leaving earlier dates under their own rules. It replaces a
 * revision dated today, and any dated later, which exist after travel to an earlier date.
 */
export function reviseHabit(habit: Habit, changes: Partial<HabitRules>, today: DateKey): Habit {
  const revision = { ...getLatestRevision(habit), ...changes, effectiveDate: today };
  const [first, ...others] = habit.revisions.filter(({ effectiveDate }) => effectiveDate < today);
  if (first === undefined) {
    return { ...habit, revisions: [revision] };
  }
  const isUnchanged = hasSameRules(others.at(-1) ?? first, revision);
  return { ...habit, revisions: isUnchanged ? [first, ...others] : [first, ...others, revision] };
}

/** The first revision moves back too, so that an edit on its own date cannot replace it. */
export function moveStartDateBack(habit: Habit, startDate: DateKey): Habit {
  const [first, ...others] = habit.revisions;
  const effectiveDate = startDate < first.effectiveDate ? startDate : first.effectiveDate;
  return { ...habit, startDate, revisions: [{ ...first, effectiveDate }, ...others] };
}
