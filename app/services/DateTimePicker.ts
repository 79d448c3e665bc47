import type { ComponentType } from 'react';
import type { Weekday } from '../domain/time/calendar';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** A `DateKey` in date mode and a `TimeOfDay` in time mode, as is the confirmed value. */
  initialValue: string;
  is24Hour: boolean;
  firstWeekday: Weekday;
  onConfirm(value: string): void;
  onCancel(): void;
}

/** The system's date or time dialog. It is open for as long as it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
