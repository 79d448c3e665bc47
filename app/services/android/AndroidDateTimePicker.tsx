import type { AndroidNativeProps } from '@react-native-community/datetimepicker';
import { useEffect, useRef, useState } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { getLocalDate } from '../../domain/time/calendar';
import { getLocalTime, toEpochMs } from '../../domain/time/timeOfDay';
import type { DateTimePicker, DateTimePickerProps } from '../DateTimePicker';

/** Today could be a date on which DST skips the initial time. */
const DATE_WITHOUT_DST_CHANGE = '2025-01-15';
const NOON = '12:00';

function getInitialDate({ mode, initialValue }: DateTimePickerProps): Date {
  if (mode === 'date') {
    return new Date(toEpochMs(initialValue, NOON));
  }
  return new Date(toEpochMs(DATE_WITHOUT_DST_CHANGE, initialValue));
}

export const AndroidDateTimePicker: DateTimePicker = (props) => {
  const { mode, is24Hour, firstWeekday } = props;
  // A different `date` would replace the user's selection in the open dialog.
  const [initialDate] = useState(() => getInitialDate(props));
  // The library is memoized on `isVisible` and `date`, so it keeps its first render's handlers.
  const latestPropsRef = useRef(props);
  useEffect(() => {
    latestPropsRef.current = props;
  });

  function handleConfirm(date: Date): void {
    const epochMs = date.getTime();
    const value = mode === 'date' ? getLocalDate(epochMs) : getLocalTime(epochMs);
    latestPropsRef.current.onConfirm(value);
  }

  return (
    <DateTimePickerModal
      isVisible
      mode={mode}
      date={initialDate}
      is24Hour={is24Hour}
      firstDayOfWeek={firstWeekday as AndroidNativeProps['firstDayOfWeek']}
      onConfirm={handleConfirm}
      onCancel={() => latestPropsRef.current.onCancel()}
    />
  );
};
