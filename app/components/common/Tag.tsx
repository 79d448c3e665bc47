import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';

const MAX_FONT_SCALE = 1.3;

/** A word of status beside a name. It is not a control. */
export function Tag({ label }: { label: string }): ReactElement {
  return (
    <View style={useStyles().tag}>
      <AppText variant="caption" colorRole="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tag: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
