import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { formatDueDate } from '../../domain/tasks/taskText';
import type { DateKey } from '../../domain/time/calendar';
import { useAddTask } from '../../hooks/tasks/useAddTask';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useSystemState';
import { SIZES, SPACING } from '../../theme/tokens';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { TextField } from '../common/TextField';
import { DueDatePicker } from './DueDatePicker';

const ADD_BUTTON_SIZE = 32;

interface AddTaskFieldProps {
  shouldFocus?: boolean;
  onAdded(taskId: string): void;
}

export function AddTaskField({ shouldFocus, onAdded }: AddTaskFieldProps): ReactElement {
  const locale = useLocale();
  const today = useToday();
  const inputRef = useRef<TextInput>(null);
  const { draft, error, changeDraft, submitDraft } = useAddTask(onAdded);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasTitle = draft.title !== '';
  const dateText = draft.dueDate === null ? 'No date' : formatDueDate(draft.dueDate, today, locale);

  function selectDueDate(dueDate: DateKey | null): void {
    changeDraft({ dueDate });
    setIsPickerOpen(false);
    inputRef.current?.focus();
  }

  function handleAddPress(): void {
    inputRef.current?.focus();
    if (hasTitle) {
      submitDraft();
    }
  }

  return (
    <View style={styles.container}>
      <TextField
        ref={inputRef}
        accessibilityLabel="New task"
        placeholder="Add a task"
        autoFocus={shouldFocus}
        returnKeyType="done"
        // Equal to submitBehavior="submit", which react-native-web does not implement.
        blurOnSubmit={false}
        value={draft.title}
        error={error}
        onChangeText={(title) => changeDraft({ title })}
        onSubmitEditing={submitDraft}
        frameStyle={styles.frame}
        leading={
          <IconButton
            icon="add"
            accessibilityLabel="Add task"
            variant={hasTitle ? 'filled' : 'plain'}
            size={ADD_BUTTON_SIZE}
            onPress={handleAddPress}
          />
        }
        trailing={
          <Chip
            icon="calendar-clear-outline"
            label={dateText}
            accessibilityLabel={`Due date: ${dateText}`}
            onPress={() => setIsPickerOpen(!isPickerOpen)}
          />
        }
      />
      {isPickerOpen && <DueDatePicker dueDate={draft.dueDate} onChange={selectDueDate} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingHorizontal: SIZES.gutter, paddingBottom: SPACING.md },
  // The button and the text line up with the check circles and titles below.
  frame: {
    minHeight: SIZES.row,
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
});
