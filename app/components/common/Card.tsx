import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';

interface CardProps extends ViewProps {
  /** `surface` is the gray fill of summaries and statistics. */
  variant?: 'card' | 'surface';
}

export function Card({ variant = 'card', style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.container, styles[variant], style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    paddingVertical: SIZES.cardPaddingVertical,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  card: { backgroundColor: colors.card },
  surface: { backgroundColor: colors.surface },
}));
