import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { applyAlpha } from '../../theme/colorUtilities';
import { createThemedStyles } from '../../theme/theme';
import { Card } from './Card';

/** The height that a widget's padding and border add to its rows. */
export const WIDGET_CHROME_HEIGHT = 14;

/** A card on Home, through which the wallpaper shows faintly. */
export function WidgetCard({ style, ...viewProps }: ViewProps): ReactElement {
  return <Card {...viewProps} style={[useStyles().card, style]} />;
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  card: {
    paddingVertical: WIDGET_CHROME_HEIGHT / 2 - 1,
    borderColor: applyAlpha(colors.text, 0.08),
    backgroundColor: applyAlpha(colors.card, isDark ? 0.8 : 0.92),
  },
}));
