import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListedApp } from '../../domain/apps/appList';
import type { DrawerRow } from '../../domain/apps/drawerRows';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { AppButton } from './AppButton';

const MAX_LETTER_FONT_SCALE = 1.2;

interface DrawerAppRowProps extends DrawerRow {
  isBlocked: boolean;
  hasStar: boolean;
  onLaunch(app: ListedApp): void;
  onOpenSheet(app: ListedApp): void;
}

export const DrawerAppRow = memo(function DrawerAppRow({
  sectionLetter,
  ...buttonProps
}: DrawerAppRowProps): ReactElement {
  return (
    <View style={drawerRowStyles.row}>
      <View style={drawerRowStyles.leading}>
        {sectionLetter !== undefined && (
          <AppText
            role="heading"
            variant="section"
            colorRole="accent"
            maxFontSizeMultiplier={MAX_LETTER_FONT_SCALE}
          >
            {sectionLetter}
          </AppText>
        )}
      </View>
      <AppButton {...buttonProps} style={drawerRowStyles.button} />
    </View>
  );
});

export const drawerRowStyles = StyleSheet.create({
  row: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingRight: SPACING.xxl,
  },
  leading: { width: 28, alignItems: 'center' },
  button: { flex: 1, alignSelf: 'stretch' },
});
