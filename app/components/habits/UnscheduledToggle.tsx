import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';

interface UnscheduledToggleProps {
  habitCount: number;
  isToday: boolean;
  isExpanded: boolean;
  onPress(): void;
}

export function UnscheduledToggle({
  habitCount,
  isToday,
  isExpanded,
  onPress,
}: UnscheduledToggleProps): ReactElement {
  const { formatNumber } = useLocale();
  return (
    <PressableScale aria-expanded={isExpanded} onPress={onPress} style={styles.toggle}>
      <AppText variant="small" colorRole="secondaryText">
        {`Not scheduled ${isToday ? 'today' : 'that day'} · ${formatNumber(habitCount)}`}
      </AppText>
      <Icon
        name={isExpanded ? 'chevron-up' : 'chevron-down'}
        size={SIZES.iconSmall}
        colorRole="secondaryText"
      />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
});
