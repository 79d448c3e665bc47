import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import type { DayAppearance } from './dayAppearance';
import { DayBackground } from './DayBackground';

const SWATCH_PROGRESS = 0.55;
const LEGEND_ITEMS: { appearance: DayAppearance; label: string }[] = [
  { appearance: 'done', label: 'Done' },
  { appearance: 'partial', label: 'Partly' },
  { appearance: 'missed', label: 'Missed' },
  { appearance: 'skipped', label: 'Skipped' },
  { appearance: 'notDue', label: 'Day off' },
];

export function CalendarLegend({ color }: { color: string }): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND_ITEMS.map(({ appearance, label }) => (
        <View key={appearance} style={styles.item}>
          <View style={styles.swatch}>
            <DayBackground
              isLegendSwatch
              appearance={appearance}
              progress={SWATCH_PROGRESS}
              color={color}
            />
          </View>
          <AppText variant="caption" colorRole="secondaryText">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 12, height: 12, justifyContent: 'center' },
});
