import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={accessibilityLabel} style={styles.track}>
      {options.map(({ value, label }) => (
        <PressableScale
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
          onPress={() => onSelect(value)}
          style={[styles.segment, value === selectedValue && styles.selectedSegment]}
        >
          <AppText
            adjustsFontSizeToFit
            numberOfLines={1}
            variant="smallStrong"
            colorRole={value === selectedValue ? 'onPrimary' : 'secondaryText'}
          >
            {label}
          </AppText>
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  segment: {
    flex: 1,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.cell,
  },
  selectedSegment: { backgroundColor: colors.primary },
}));
