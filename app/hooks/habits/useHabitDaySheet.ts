import { useState } from 'react';
import { parseIntegerText } from '../../domain/common/integerRange';
import { applyDayChange, type DayChange } from '../../domain/habits/dayChange';
import type { Habit } from '../../domain/habits/habit';
import type { HabitDay } from '../../domain/habits/habitDay';
import { createHabitRefusal } from '../../domain/habits/habitRefusal';
import type { DateKey } from '../../domain/time/calendar';
import { useRuntime } from '../../runtime/runtimeContext';
import { useChangeHabitDay } from './useChangeHabitDay';
import { useHabitDay } from './useHabitDay';

const INVALID_COUNT_MESSAGE = createHabitRefusal('countOutOfRange').message;

export interface HabitDaySheetState {
  day: HabitDay;
  countText: string;
  countError: string | undefined;
  hasTypedCount: boolean;
  /** The amount that saving would leave: that of a valid typed count, or else the logged one. */
  draftAmount: number;
  changeCountText(text: string): void;
  /** Saves a typed count first; an invalid one shows its error and prevents `change`. */
  applyChange(change: DayChange): Promise<boolean>;
  applyChangeAndClose(change: DayChange): Promise<void>;
  /** Stays open while the typed count is invalid. */
  saveAndClose(): Promise<void>;
  /** Always closes, as Back and Home must. It saves a typed count, or says that it could not. */
  dismissSheet(): void;
}

export function useHabitDaySheet(
  habit: Habit,
  date: DateKey,
  onClose: () => void,
): HabitDaySheetState {
  const { snackbar } = useRuntime().stores;
  const changeHabitDay = useChangeHabitDay();
  const day = useHabitDay(habit, date);
  const [typedText, setTypedText] = useState<string | null>(null);
  const [countError, setCountError] = useState<string>();
  const countText = typedText ?? String(day.count);
  const typedChange = { type: 'setCount', count: parseIntegerText(countText) } as const;
  const hasTypedCount = typedChange.count !== day.count;
  const typedEntry = applyDayChange(day, typedChange);
  const isCountValid = typedEntry !== null;

  function changeCountText(text: string): void {
    setTypedText(text);
    setCountError(undefined);
  }

  async function saveTypedCount(): Promise<boolean> {
    if (!isCountValid) {
      setCountError(INVALID_COUNT_MESSAGE);
      return false;
    }
    const isSaved = !hasTypedCount || (await changeHabitDay(habit, typedChange, date)).isApplied;
    if (isSaved) {
      setTypedText(null);
    }
    return isSaved;
  }

  async function applyChange(change: DayChange): Promise<boolean> {
    return (await saveTypedCount()) && (await changeHabitDay(habit, change, date)).isApplied;
  }

  function closeIfSaved(isSaved: boolean): void {
    if (isSaved) {
      onClose();
    }
  }

  function dismissSheet(): void {
    if (isCountValid) {
      void saveTypedCount();
    } else {
      snackbar.showMessage({ text: `That count wasn’t saved. ${INVALID_COUNT_MESSAGE}` });
    }
    onClose();
  }

  return {
    day,
    countText,
    countError,
    hasTypedCount,
    draftAmount: typedEntry?.amount ?? day.amount,
    changeCountText,
    applyChange,
    applyChangeAndClose: (change) => applyChange(change).then(closeIfSaved),
    saveAndClose: () => saveTypedCount().then(closeIfSaved),
    dismissSheet,
  };
}
