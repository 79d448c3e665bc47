import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Task } from '../../domain/tasks/task';
import { useTaskEditor } from '../../hooks/tasks/useTaskEditor';
import { useLocale } from '../../hooks/useLocale';
import { SPACING } from '../../theme/tokens';
import { ButtonRow } from '../common/ButtonRow';
import { DiscardChangesSheet } from '../common/DiscardChangesSheet';
import { SectionTitle } from '../common/SectionTitle';
import { Sheet } from '../common/Sheet';
import { TextButton } from '../common/TextButton';
import { TextField } from '../common/TextField';
import { DueDatePicker } from './DueDatePicker';

interface TaskEditorSheetProps {
  task: Task;
  onClose(): void;
}

export function TaskEditorSheet({ task, onClose }: TaskEditorSheetProps): ReactElement {
  const { formatDate } = useLocale();
  const editor = useTaskEditor(task, onClose);
  const { draft, changeDraft, submitDraft } = editor;
  const dueDateText =
    draft.dueDate === null ? undefined : formatDate(draft.dueDate, 'monthDayYear');

  if (editor.isConfirmingDiscard) {
    return (
      <DiscardChangesSheet
        message="Your changes to this task haven’t been saved."
        onConfirm={onClose}
        onCancel={editor.cancelDiscard}
      />
    );
  }

  return (
    <Sheet
      title="Edit task"
      action={
        <TextButton
          label="Delete"
          accessibilityLabel="Delete task"
          colorRole="error"
          onPress={editor.deleteTask}
        />
      }
      onClose={editor.requestClose}
    >
      <TextField
        multiline
        accessibilityLabel="Title"
        placeholder="Title"
        returnKeyType="done"
        submitBehavior="submit"
        value={draft.title}
        error={editor.error}
        onChangeText={(title) => changeDraft({ title })}
        onSubmitEditing={submitDraft}
      />
      <SectionTitle title="Due date" detail={dueDateText} />
      <DueDatePicker dueDate={draft.dueDate} onChange={(dueDate) => changeDraft({ dueDate })} />
      <View style={styles.buttons}>
        <ButtonRow
          secondary={{ label: 'Cancel', onPress: editor.requestClose }}
          primary={{ label: 'Save', onPress: submitDraft }}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: SPACING.md },
});
