import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDays, type DateKey } from '../../domain/time/calendar';
import { useToday } from '../../hooks/useSystemState';
import { SPACING } from '../../theme/tokens';
import { Chip } from '../common/Chip';
import { DateTimeDialog } from '../common/DateTimeDialog';

interface DueDatePickerProps {
  dueDate: DateKey | null;
  onChange(dueDate: DateKey | null): void;
}

/** The labels are constant so that they fit one line at 360 dp. The caller shows the date itself. */
export function DueDatePicker({ dueDate, onChange }: DueDatePickerProps): ReactElement {
  const today = useToday();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const presets = [
    { label: 'None', date: null },
    { label: 'Today', date: today },
    { label: 'Tomorrow', date: addDays(today, 1) },
  ];
  const isCustomDate = presets.every(({ date }) => date !== dueDate);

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
      <Chip label="Other" isSelected={isCustomDate} onPress={() => setIsDialogOpen(true)} />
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
