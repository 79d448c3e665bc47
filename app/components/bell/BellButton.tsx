import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { selectPlural } from '../../domain/common/text';
import { useBell } from '../../hooks/bell/useBell';
import { useLocale } from '../../hooks/useLocale';
import { getForegroundColor } from '../../theme/colorUtilities';
import { createThemedStyles } from '../../theme/theme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { BellSheet } from './BellSheet';

const MAX_BADGE_COUNT = 99;
const BADGE_SIZE = 20;

/** Renders nothing while no item is pending. */
export function BellButton(): ReactElement | null {
  const styles = useStyles();
  const { formatNumber } = useLocale();
  const { items, itemCount, clearAll } = useBell();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (itemCount === 0) {
    // Otherwise the next pending item would reopen the sheet.
    if (isSheetOpen) {
      setIsSheetOpen(false);
    }
    return null;
  }

  const countText = formatNumber(itemCount);
  return (
    <>
      <PressableScale
        aria-label={`${countText} ${selectPlural(itemCount, 'item needs', 'items need')} attention`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Icon name="notifications-outline" />
        <View style={styles.badge}>
          <AppText variant="captionStrong" maxFontSizeMultiplier={1.2} style={styles.badgeText}>
            {itemCount > MAX_BADGE_COUNT ? `${formatNumber(MAX_BADGE_COUNT)}+` : countText}
          </AppText>
        </View>
      </PressableScale>
      {isSheetOpen && (
        <BellSheet items={items} onClearAll={clearAll} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  badge: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.xs,
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: colors.accent,
  },
  badgeText: { color: getForegroundColor(colors.accent) },
}));
