import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ALL_WEEKDAYS, listWeekdays, type Weekday } from '../../domain/time/calendar';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles } from '../../theme/theme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { PressableScale } from './PressableScale';

interface WeekdayPickerProps {
  weekdays: readonly Weekday[];
  error?: string;
  /** Receives the selection in ascending order. */
  onChange(weekdays: Weekday[]): void;
}

export function WeekdayPicker({ weekdays, error, onChange }: WeekdayPickerProps): ReactElement {
  const styles = useStyles();
  const { firstWeekday, formatWeekday } = useLocale();

  function setSelected(changedWeekday: Weekday, isSelected: boolean): void {
    onChange(
      ALL_WEEKDAYS.filter((weekday) =>
        weekday === changedWeekday ? isSelected : weekdays.includes(weekday),
      ),
    );
  }

  return (
    <View>
      <View style={styles.row}>
        {listWeekdays(firstWeekday).map((weekday) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <PressableScale
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday, 'weekday')}
              aria-checked={isSelected}
              hitSlop={SPACING.xs}
              onPress={() => setSelected(weekday, !isSelected)}
              style={[styles.day, isSelected && styles.selectedDay]}
            >
              <AppText variant="bodyStrong" colorRole={isSelected ? 'onPrimary' : 'text'}>
                {formatWeekday(weekday, 'weekdayNarrow')}
              </AppText>
            </PressableScale>
          );
        })}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between', alignItems: 'center', gap: 6 },
  day: {
    flex: 1,
    maxWidth: SIZES.touchTarget,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
