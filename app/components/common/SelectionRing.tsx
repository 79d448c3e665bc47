import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/theme';

interface SelectionRingProps {
  isSelected: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Outlines the selected option. It keeps its space when hidden, so that selecting moves nothing. */
export function SelectionRing({ isSelected, style, children }: SelectionRingProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.ring, isSelected && styles.selectedRing, style]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.primary },
}));
