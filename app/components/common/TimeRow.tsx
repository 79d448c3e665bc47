import { type ReactElement, useState } from 'react';
import type { TimeOfDay } from '../../domain/time/timeOfDay';
import { useLocale } from '../../hooks/useLocale';
import { AppText } from './AppText';
import { DateTimeDialog } from './DateTimeDialog';
import { FieldRow } from './FieldRow';

interface TimeRowProps {
  title: string;
  time: TimeOfDay;
  error?: string;
  onChange(time: TimeOfDay): void;
}

/** A row of a `ListCard` that opens the system time picker. */
export function TimeRow({ title, time, error, onChange }: TimeRowProps): ReactElement {
  const { formatTime } = useLocale();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleConfirm(pickedTime: TimeOfDay): void {
    setIsPickerOpen(false);
    onChange(pickedTime);
  }

  return (
    <>
      <FieldRow
        hasChevron
        title={title}
        error={error}
        trailing={<AppText variant="bodyStrong">{formatTime(time)}</AppText>}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimeDialog
          mode="time"
          initialValue={time}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
