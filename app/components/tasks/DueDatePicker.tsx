import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDueDate } from '../../domain/tasks/taskText';
import { addDays, type DateKey } from '../../domain/time/calendar';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useSystemState';
import { SPACING } from '../../theme/tokens';
import { Chip } from '../common/Chip';
import { DateTimeDialog } from '../common/DateTimeDialog';

interface DueDatePickerProps {
  dueDate: DateKey | null;
  onChange(dueDate: DateKey | null): void;
}

export function DueDatePicker({ dueDate, onChange }: DueDatePickerProps): ReactElement {
  const locale = useLocale();
  const today = useToday();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const presets = [
    { label: 'None', date: null },
    { label: 'Today', date: today },
    { label: 'Tomorrow', date: addDays(today, 1) },
  ];
  const customDate = presets.some(({ date }) => date === dueDate) ? null : dueDate;

  function confirmDialog(date: DateKey): void {
    setIsDialogOpen(false);
    onChange(date);
  }

  return (
    <View role="radiogroup" aria-label="Due date" style={styles.options}>
      {presets.map(({ label, date }) => (
        <Chip
          key={label}
          label={label}
          isSelected={date === dueDate}
          onPress={() => onChange(date)}
        />
      ))}
      <Chip
        icon={customDate === null ? undefined : 'calendar-clear-outline'}
        label={customDate === null ? 'Other' : formatDueDate(customDate, today, locale)}
        isSelected={customDate !== null}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DateTimeDialog
          mode="date"
          initialValue={dueDate ?? today}
          onConfirm={confirmDialog}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
