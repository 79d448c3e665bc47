import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Habit } from '../../domain/habits/habit';
import type { DateKey } from '../../domain/time/calendar';
import { useFullDateLabel } from '../../hooks/habits/useFullDateLabel';
import { useHabitDaySheet } from '../../hooks/habits/useHabitDaySheet';
import { getHabitColor } from '../../theme/habitColors';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import type { ButtonProps } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ProgressBar } from '../common/ProgressBar';
import { Sheet } from '../common/Sheet';
import { TextButton } from '../common/TextButton';
import { DayCountEditor } from './DayCountEditor';

interface HabitDaySheetProps {
  habit: Habit;
  date: DateKey;
  onClose(): void;
}

/** Corrects one habit on one date. Each button applies immediately and offers Undo. */
export function HabitDaySheet({ habit, date, onClose }: HabitDaySheetProps): ReactElement {
  const color = getHabitColor(habit.colorId, useTheme());
  const dateLabel = useFullDateLabel(date);
  const sheet = useHabitDaySheet(habit, date, onClose);
  const { day, hasTypedCount } = sheet;
  const isComplete = day.status === 'done' && !hasTypedCount;
  const completeButton: ButtonProps = isComplete
    ? { label: 'Completed', variant: 'secondary', onPress: onClose }
    : { label: 'Complete', onPress: () => void sheet.applyChangeAndClose({ type: 'complete' }) };

  function toggleSkipped(): void {
    if (day.isSkipped) {
      void sheet.applyChange({ type: 'setSkipped', isSkipped: false });
    } else {
      void sheet.applyChangeAndClose({ type: 'setSkipped', isSkipped: true });
    }
  }

  return (
    <Sheet
      title={habit.name}
      subtitle={dateLabel}
      action={
        <TextButton
          label={hasTypedCount ? 'Save' : 'Done'}
          onPress={() => void sheet.saveAndClose()}
        />
      }
      onClose={sheet.dismissSheet}
    >
      <View style={styles.progress}>
        <DayCountEditor habit={habit} color={color} sheet={sheet} />
        <ProgressBar value={sheet.draftAmount / day.amountPerUnit} max={day.target} color={color} />
      </View>
      <ButtonRow
        secondary={{ label: day.isSkipped ? 'Unskip day' : 'Skip day', onPress: toggleSkipped }}
        primary={{ ...completeButton, icon: 'checkmark', color }}
      />
      <AppText isCentered variant="caption" colorRole="secondaryText">
        A skipped day never breaks a streak.
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.lg, paddingVertical: SPACING.md },
});
