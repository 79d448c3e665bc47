import type { ReactElement } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { useOnLaunchRequest } from '../../hooks/useOnLaunchRequest';
import { useRuntime } from '../../runtime/runtimeContext';
import type { DateTimePickerProps } from '../../services/DateTimePicker';

type DateTimeDialogProps = Omit<DateTimePickerProps, 'is24Hour' | 'firstWeekday'>;

/** The system's date or time picker in the user's locale, open for as long as it is mounted. */
export function DateTimeDialog(props: DateTimeDialogProps): ReactElement {
  const { DateTimePicker } = useRuntime().services;
  const { uses24HourClock, firstWeekday } = useLocale();
  useOnLaunchRequest(props.onCancel);
  return <DateTimePicker {...props} is24Hour={uses24HourClock} firstWeekday={firstWeekday} />;
}
