import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { WIDGET_TEXT_PROPS } from '../common/widgetRow';

export function FavoritesHint({ onDismiss }: { onDismiss(): void }): ReactElement {
  return (
    <View style={styles.hint}>
      <Icon name="star-outline" size={SIZES.iconSmall} />
      <AppText
        isOnWallpaper
        variant="small"
        maxFontSizeMultiplier={WIDGET_TEXT_PROPS.maxFontSizeMultiplier}
        style={styles.text}
      >
        Swipe up for your apps. Touch and hold one to add it here.
      </AppText>
      <IconButton icon="close-outline" accessibilityLabel="Dismiss tip" onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  text: { flex: 1 },
});
