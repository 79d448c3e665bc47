import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { Habit } from '../../../domain/habits/habit';
import type { HabitDetail } from '../../../domain/habits/habitDetail';
import { formatSingleUnit } from '../../../domain/habits/habitUnits';
import { useCompletionAnimation } from '../../../hooks/habits/detail/useCompletionAnimation';
import { useChangeHabitDay } from '../../../hooks/habits/useChangeHabitDay';
import { useHabitPause } from '../../../hooks/habits/useHabitPause';
import { SIZES, SPACING } from '../../../theme/tokens';
import { Button, type ButtonProps } from '../../common/Button';
import { Card } from '../../common/Card';
import { IconButton } from '../../common/IconButton';
import { DailyProgressSummary } from './DailyProgressSummary';

export interface ProgressCardProps {
  habit: Habit;
  detail: HabitDetail;
  color: string;
  onEditToday(): void;
}

interface DailyProgressCardProps extends ProgressCardProps {
  illustration: ReactNode;
  volumeText?: string;
  logButton: Pick<ButtonProps, 'label' | 'accessibilityLabel'>;
  secondaryAction: ButtonProps;
}

export function DailyProgressCard({
  habit,
  detail,
  color,
  illustration,
  volumeText,
  logButton,
  secondaryAction,
  onEditToday,
}: DailyProgressCardProps): ReactElement {
  const { todayDay } = detail;
  const changeHabitDay = useChangeHabitDay();
  const { isPaused, togglePause } = useHabitPause(habit.id);
  const completionStyle = useCompletionAnimation(todayDay.status === 'done');

  function addUnits(unitCount: number): void {
    void changeHabitDay(habit, { type: 'addUnits', unitCount });
  }

  return (
    <Card>
      <View style={styles.summaryRow}>
        <Animated.View style={completionStyle}>{illustration}</Animated.View>
        <DailyProgressSummary habit={habit} day={todayDay} volumeText={volumeText} />
      </View>
      {isPaused ? (
        <Button
          icon="play-outline"
          label="Resume"
          accessibilityLabel={`Resume ${habit.name}`}
          color={color}
          onPress={togglePause}
        />
      ) : (
        <>
          <View style={styles.primaryRow}>
            <IconButton
              icon="remove"
              variant="outlined"
              size={SIZES.button}
              accessibilityLabel={`Remove ${formatSingleUnit(habit.unit)} from ${habit.name}`}
              isDisabled={todayDay.amount === 0}
              onPress={() => addUnits(-1)}
            />
            <Button
              icon="add"
              {...logButton}
              color={color}
              style={styles.primaryButton}
              onPress={() => addUnits(1)}
            />
          </View>
          <View style={styles.secondaryRow}>
            <Button isCompact variant="plain" {...secondaryAction} style={styles.secondaryButton} />
            <Button
              isCompact
              variant="plain"
              icon="create-outline"
              label="Edit or skip"
              accessibilityLabel="Edit or skip today"
              style={styles.secondaryButton}
              onPress={onEditToday}
            />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summaryRow: {
    // Fits the tallest summary, so the buttons stay put when a log removes the reminder line.
    minHeight: 152,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xl,
    marginTop: SPACING.sm,
    marginBottom: SPACING.lg,
    paddingLeft: SPACING.xs,
  },
  primaryRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  primaryButton: { flex: 1 },
  secondaryRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: SPACING.sm,
    marginBottom: -SPACING.sm,
  },
  secondaryButton: { flexGrow: 1 },
});
