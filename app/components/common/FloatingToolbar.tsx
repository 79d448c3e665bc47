import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { FLOATING_SHADOW } from '../../theme/palettes';
import { createThemedStyles } from '../../theme/theme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';

/** The bottom padding that keeps a screen's content clear of its toolbar. */
export const TOOLBAR_CLEARANCE = SIZES.toolbar + 2 * SPACING.md;

export function FloatingToolbar({ children }: PropsWithChildren): ReactElement {
  return (
    <View role="toolbar" style={useStyles().toolbar}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  toolbar: {
    alignSelf: 'flex-end',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.border,
    // A shadow does not show on a dark background, so a lighter fill sets it off from the cards.
    backgroundColor: isDark ? colors.surface : colors.card,
    boxShadow: FLOATING_SHADOW,
  },
}));
