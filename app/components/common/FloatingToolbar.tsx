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

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    alignSelf: 'flex-end',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
}));
