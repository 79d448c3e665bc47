import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_REMINDERS_PER_HABIT } from '../../../domain/habits/habit';
import type { TimeOfDay } from '../../../domain/time/timeOfDay';
import { useLocale } from '../../../hooks/useLocale';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';

const MAX_24_HOUR_COLUMN_COUNT = 5;
const MAX_12_HOUR_COLUMN_COUNT = 4;
const ROW_HEIGHT = 24;
const MAX_FONT_SCALE = 1.15;

export function ReminderPreview({ times }: { times: TimeOfDay[] }): ReactElement {
  const { formatTime, uses24HourClock } = useLocale();
  const maxColumnCount = uses24HourClock ? MAX_24_HOUR_COLUMN_COUNT : MAX_12_HOUR_COLUMN_COUNT;
  const rowCount = Math.ceil(times.length / maxColumnCount);
  const columnCount = Math.ceil(times.length / rowCount);
  // The height fits the longest list, so the sheet's stepper does not move while the count changes.
  const minHeight = Math.ceil(MAX_REMINDERS_PER_HABIT / maxColumnCount) * ROW_HEIGHT;

  return (
    <Card variant="surface" style={styles.card}>
      <AppText isCentered variant="small" colorRole="secondaryText">
        You will be reminded at
      </AppText>
      <View role="list" style={[styles.list, { minHeight }]}>
        {times.map((time) => (
          <AppText
            key={time}
            isCentered
            role="listitem"
            variant="smallStrong"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={{ width: `${Math.floor(100 / columnCount)}%`, minHeight: ROW_HEIGHT }}
          >
            {formatTime(time)}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignContent: 'center',
  },
});
