import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Habit } from '../../domain/habits/habit';
import { countVisibleRings } from '../../domain/home/habitsWidgetLayout';
import type { OpenDaySheet } from '../../hooks/habits/useDaySheetTarget';
import { useLocale } from '../../hooks/useLocale';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useAppNavigation } from '../../navigation/routes';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { PressableScale } from '../common/PressableScale';
import { WIDGET_ROW_HEIGHT, WIDGET_TEXT_PROPS } from '../common/widgetRow';
import { HabitsWidgetRing } from './HabitsWidgetRing';

/** What a 360 dp phone fits; it applies until the row is measured. */
const DEFAULT_SLOT_COUNT = 6;

interface HabitsWidgetOverflowProps {
  habits: Habit[];
  onOpenSheet: OpenDaySheet;
}

export function HabitsWidgetOverflow({
  habits,
  onOpenSheet,
}: HabitsWidgetOverflowProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatNumber } = useLocale();
  const [size, handleLayout] = useMeasuredSize();
  const slotCount = size ? Math.floor(size.width / SIZES.touchTarget) : DEFAULT_SLOT_COUNT;
  const ringCount = countVisibleRings(habits.length, slotCount);
  const hiddenCount = habits.length - ringCount;

  return (
    <View onLayout={handleLayout} style={styles.row}>
      {habits.slice(0, ringCount).map((habit) => (
        <HabitsWidgetRing key={habit.id} habit={habit} onOpenSheet={onOpenSheet} />
      ))}
      {hiddenCount > 0 && (
        <PressableScale
          accessibilityHint="Opens Habits"
          onPress={() => navigation.navigate('Habits')}
          style={styles.moreButton}
        >
          <AppText {...WIDGET_TEXT_PROPS} variant="smallStrong" colorRole="secondaryText">
            {`+${formatNumber(hiddenCount)} more`}
          </AppText>
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: WIDGET_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -SPACING.xs,
  },
  moreButton: {
    flex: 1,
    height: '100%',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.xs,
  },
});
