import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TimeOfDay } from '../../../domain/time/timeOfDay';
import { useLocale } from '../../../hooks/useLocale';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';

/** Fits ten times, so that the sheet's stepper does not move while the count changes. */
const MIN_HEIGHT = 98;

export function ReminderPreview({ times }: { times: TimeOfDay[] }): ReactElement {
  const { formatTime } = useLocale();
  return (
    <Card variant="surface" role="list" aria-label="Reminder preview" style={styles.card}>
      {times.map((time) => (
        <AppText key={time} isCentered role="listitem" variant="smallStrong" style={styles.time}>
          {formatTime(time)}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: MIN_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    rowGap: SPACING.xs,
  },
  time: { minWidth: '25%', paddingHorizontal: SPACING.xs },
});
