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
  /** Sizes each segment by its label, for labels that equal shares would cut. */
  isProportional?: boolean;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  selectedValue,
  isProportional = false,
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
          style={[
            styles.segment,
            isProportional ? styles.proportionalWidth : styles.equalWidth,
            value === selectedValue && styles.selectedSegment,
          ]}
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
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.cell,
  },
  equalWidth: { flex: 1 },
  proportionalWidth: { flexGrow: 1, flexShrink: 1 },
  selectedSegment: { backgroundColor: colors.primary },
}));
