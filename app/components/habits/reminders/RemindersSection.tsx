import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_REMINDERS_PER_HABIT } from '../../../domain/habits/habit';
import {
  type ReminderEditorOptions,
  useReminderEditor,
} from '../../../hooks/habits/editor/useReminderEditor';
import { useLocale } from '../../../hooks/useLocale';
import { SPACING } from '../../../theme/tokens';
import { Button } from '../../common/Button';
import { DateTimeDialog } from '../../common/DateTimeDialog';
import { SectionTitle } from '../../common/SectionTitle';
import { ReminderChip } from './ReminderChip';
import { ReminderPermissionNotice } from './ReminderPermissionNotice';
import { ReminderSpreadSheet } from './ReminderSpreadSheet';

export function RemindersSection(props: ReminderEditorOptions): ReactElement {
  const { times } = props;
  const { formatNumber } = useLocale();
  const { dialog, ...editor } = useReminderEditor(props);
  const hasReminders = times.length > 0;
  return (
    <>
      <SectionTitle
        title="Reminders"
        detail={`${formatNumber(times.length)} of ${formatNumber(MAX_REMINDERS_PER_HABIT)}`}
      />
      {hasReminders && (
        <View style={styles.row}>
          {times.map((time) => (
            <ReminderChip
              key={time}
              time={time}
              onPress={() => editor.openChangeDialog(time)}
              onRemove={() => editor.removeTime(time)}
            />
          ))}
        </View>
      )}
      <View style={styles.row}>
        <Button
          isCompact
          variant="secondary"
          icon="add"
          label="Add a time"
          onPress={editor.openAddDialog}
        />
        <Button
          isCompact
          variant="secondary"
          icon="repeat"
          label="Spread over the day"
          onPress={editor.openSpreadDialog}
        />
      </View>
      {hasReminders && <ReminderPermissionNotice />}
      {dialog?.type === 'timePicker' && (
        <DateTimeDialog
          mode="time"
          initialValue={dialog.initialTime}
          onConfirm={(time) => editor.confirmTime(time, dialog.otherTimes)}
          onCancel={editor.closeDialog}
        />
      )}
      {dialog?.type === 'spread' && (
        <ReminderSpreadSheet
          currentTimes={times}
          onConfirm={editor.replaceTimes}
          onClose={editor.closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
