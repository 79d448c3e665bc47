import { useEffect, useState } from 'react';
import {
  createDraftFromHabit,
  createEmptyDraft,
  getDraftChanges,
  type HabitDraft,
  type HabitDraftChanges,
} from '../../../domain/habits/habitDraft';
import { useRuntime } from '../../../runtime/runtimeContext';
import { useLocale } from '../../useLocale';

export interface HabitDraftControl {
  draft: HabitDraft;
  /** The fields of `draft` that differ from the saved habit, or from an empty draft. */
  changes: HabitDraftChanges;
  /** The draft holds changes that a Home press interrupted. */
  isRestored: boolean;
  changeDraft(changes: HabitDraftChanges): void;
  resetDraft(): void;
}

export function useHabitDraft(habitId: string | undefined): HabitDraftControl {
  const { habits, habitDraftCache } = useRuntime().stores;
  const { volumeUnit } = useLocale();
  const [initialDraft] = useState(() => {
    const { data } = habits.getState();
    const habit = data.find(({ id }) => id === habitId);
    return habit ? createDraftFromHabit(habit, volumeUnit) : createEmptyDraft(data);
  });
  const [draft, setDraft] = useState(() => ({ ...initialDraft, ...habitDraftCache.get(habitId) }));
  const [isRestored, setIsRestored] = useState(() => habitDraftCache.has(habitId));

  useEffect(() => {
    habitDraftCache.delete(habitId);
  }, [habitDraftCache, habitId]);

  function resetDraft(): void {
    setDraft(initialDraft);
    setIsRestored(false);
  }

  return {
    draft,
    changes: getDraftChanges(initialDraft, draft),
    isRestored,
    changeDraft: (changes) => setDraft((currentDraft) => ({ ...currentDraft, ...changes })),
    resetDraft,
  };
}
