import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getForegroundColor } from '../../theme/colorUtilities';
import { useTheme } from '../../theme/theme';
import { RADII, SIZES } from '../../theme/tokens';
import { Icon } from './Icon';

interface CheckCircleProps {
  isChecked: boolean;
  /** Replaces the neutral outline and fill. */
  color?: string;
}

/** Decorative: the row around it carries the checkbox role and state. */
export function CheckCircle({ isChecked, color }: CheckCircleProps): ReactElement {
  const { colors } = useTheme();
  const fillColor = color ?? colors.primary;
  const colorStyle = isChecked
    ? { borderColor: fillColor, backgroundColor: fillColor }
    : { borderColor: color ?? colors.outline };
  return (
    <View aria-hidden style={[styles.circle, colorStyle]}>
      {isChecked && (
        <Icon name="checkmark" size={SIZES.iconSmall} color={getForegroundColor(fillColor)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: 1.5,
  },
});
