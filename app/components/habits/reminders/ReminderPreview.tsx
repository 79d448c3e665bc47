import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TimeOfDay } from '../../../domain/time/timeOfDay';
import { useLocale } from '../../../hooks/useLocale';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';

/** Two lines, so that the sheet's stepper does not move while the count changes. */
const MIN_LIST_HEIGHT = 48;

export function ReminderPreview({ times }: { times: TimeOfDay[] }): ReactElement {
  const { formatTime } = useLocale();
  return (
    <Card variant="surface" style={styles.card}>
      <AppText variant="small" colorRole="secondaryText">
        You will be reminded at
      </AppText>
      <View role="list" style={styles.list}>
        {times.map((time) => (
          <AppText key={time} role="listitem" variant="bodyStrong" style={styles.time}>
            {formatTime(time)}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  list: { minHeight: MIN_LIST_HEIGHT, flexDirection: 'row', flexWrap: 'wrap' },
  time: { minWidth: '20%', paddingRight: SPACING.md },
});
