import type { ReactElement } from 'react';
import { createThemedStyles } from '../../theme/theme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  /** Makes the chip one option of a single choice. */
  isSelected?: boolean;
  onPress(): void;
}

export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  isSelected,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const colorRole = isSelected ? 'onPrimary' : 'text';
  return (
    <PressableScale
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      hitSlop={SPACING.xs}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {icon && <Icon name={icon} size={SIZES.iconSmall} colorRole={colorRole} />}
      <AppText variant="smallStrong" colorRole={colorRole}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
