import { useState } from 'react';
import { Keyboard } from 'react-native';
import {
  findReminderLimitMessage,
  mergeReminderTimes,
  suggestReminderTime,
} from '../../../domain/habits/reminderTimes';
import type { TimeOfDay } from '../../../domain/time/timeOfDay';
import { useRuntime } from '../../../runtime/runtimeContext';
import { useLocale } from '../../useLocale';
import { usePermission } from '../../usePermission';

export interface ReminderEditorOptions {
  habitId: string | undefined;
  times: TimeOfDay[];
  onChange(times: TimeOfDay[]): void;
}

type ReminderDialog =
  { type: 'timePicker'; initialTime: TimeOfDay; otherTimes: TimeOfDay[] } | { type: 'spread' };

interface ReminderEditor {
  dialog: ReminderDialog | null;
  openAddDialog(): void;
  openChangeDialog(time: TimeOfDay): void;
  openSpreadDialog(): void;
  closeDialog(): void;
  confirmTime(time: TimeOfDay, otherTimes: TimeOfDay[]): void;
  /** Closes the dialog, unless `times` exceed a limit. */
  replaceTimes(times: TimeOfDay[]): void;
  removeTime(time: TimeOfDay): void;
}

export function useReminderEditor({
  habitId,
  times,
  onChange,
}: ReminderEditorOptions): ReminderEditor {
  const { habits, snackbar } = useRuntime().stores;
  const { formatTime } = useLocale();
  const notifications = usePermission('notifications');
  const [dialog, setDialog] = useState<ReminderDialog | null>(null);

  /** Returns false, and says why, if the habit cannot have `reminderCount` reminders. */
  function checkLimits(reminderCount: number): boolean {
    const otherHabits = habits.getState().data.filter(({ id }) => id !== habitId);
    const message = findReminderLimitMessage(reminderCount, otherHabits);
    if (message !== null) {
      snackbar.showMessage({ text: message });
    }
    return message === null;
  }

  function listOtherTimes(excludedTime: TimeOfDay): TimeOfDay[] {
    return times.filter((time) => time !== excludedTime);
  }

  function openDialog(nextDialog: ReminderDialog): void {
    Keyboard.dismiss();
    setDialog(nextDialog);
  }

  function openAddDialog(): void {
    if (checkLimits(times.length + 1)) {
      openDialog({
        type: 'timePicker',
        initialTime: suggestReminderTime(times),
        otherTimes: times,
      });
    }
  }

  function replaceTimes(nextTimes: TimeOfDay[]): void {
    if (!checkLimits(nextTimes.length)) {
      return;
    }
    setDialog(null);
    onChange(nextTimes);
    if (times.length === 0 && !notifications.isGranted) {
      void notifications.requestPermission();
    }
  }

  function confirmTime(time: TimeOfDay, otherTimes: TimeOfDay[]): void {
    setDialog(null);
    if (otherTimes.includes(time)) {
      snackbar.showMessage({ text: `Merged with your ${formatTime(time)} reminder.` });
    }
    replaceTimes(mergeReminderTimes([...otherTimes, time]));
  }

  return {
    dialog,
    openAddDialog,
    openChangeDialog: (time) =>
      openDialog({ type: 'timePicker', initialTime: time, otherTimes: listOtherTimes(time) }),
    openSpreadDialog: () => openDialog({ type: 'spread' }),
    closeDialog: () => setDialog(null),
    confirmTime,
    replaceTimes,
    removeTime: (time) => onChange(listOtherTimes(time)),
  };
}
