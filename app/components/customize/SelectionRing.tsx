import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';

interface SelectionRingProps {
  isSelected: boolean;
  radius: number;
  children: ReactNode;
}

/** Outlines the selected option. It keeps its space when hidden, so that selecting moves nothing. */
export function SelectionRing({ isSelected, radius, children }: SelectionRingProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.ring, isSelected && styles.selectedRing, { borderRadius: radius }]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: { flexGrow: 1, padding: 2, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.primary },
}));
