import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../theme/tokens';

export const COLLAPSED_ROW_COUNT = 3;

/** The loaded cards and their skeleton share these styles, so that their heights are equal. */
export const usageLayout = StyleSheet.create({
  chartCard: { gap: SPACING.sm, paddingTop: SPACING.sm },
  titleRow: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: -SPACING.sm,
    zIndex: 1,
  },
  appRow: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SIZES.cardPaddingVertical },
  note: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
});
