import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { ListedApp } from '../../domain/apps/appList';
import { SPACING } from '../../theme/tokens';
import type { TextVariant } from '../../theme/typography';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { Tag } from '../common/Tag';

const STAR_SIZE = 14;
const SHEET_ACTIONS = [{ name: 'longpress', label: 'App options' }];

interface AppButtonProps {
  app: ListedApp;
  isBlocked: boolean;
  hasStar?: boolean;
  textVariant?: TextVariant;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
  onLaunch(app: ListedApp): void;
  onOpenSheet?(app: ListedApp): void;
}

/** An app's name and tags. A tap opens the app, and a long press its sheet. */
export function AppButton({
  app,
  isBlocked,
  hasStar = false,
  textVariant = 'large',
  maxFontSizeMultiplier,
  style,
  onLaunch,
  onOpenSheet,
}: AppButtonProps): ReactElement {
  const tags = [...(app.isWorkProfile ? ['Work'] : []), ...(isBlocked ? ['Blocked'] : [])];
  const sheetProps = onOpenSheet && {
    accessibilityActions: SHEET_ACTIONS,
    onAccessibilityAction: () => onOpenSheet(app),
    onLongPress: () => onOpenSheet(app),
  };

  return (
    <PressableScale
      aria-label={[app.displayName, ...tags].join(', ')}
      accessibilityHint={hasStar ? 'On Home' : undefined}
      {...sheetProps}
      onPress={() => onLaunch(app)}
      style={[styles.button, style]}
    >
      <AppText
        variant={textVariant}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={[styles.name, isBlocked && styles.blockedName]}
      >
        {app.displayName}
      </AppText>
      {hasStar && <Icon name="star" size={STAR_SIZE} colorRole="secondaryText" />}
      {tags.map((tag) => (
        <Tag key={tag} label={tag} />
      ))}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flexShrink: 1 },
  // The secondary text color has too little contrast on a wallpaper.
  blockedName: { opacity: 0.7 },
});
