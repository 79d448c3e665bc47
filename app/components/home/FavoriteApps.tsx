import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListedApp } from '../../domain/apps/appList';
import { getAppKey } from '../../domain/apps/installedApp';
import { useAppSheetTarget } from '../../hooks/apps/useAppSheetTarget';
import { useLaunchApp } from '../../hooks/apps/useLaunchApp';
import { useBlockedPackages } from '../../hooks/blocking/useBlockedPackages';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppButton } from '../apps/AppButton';
import { AppSheet } from '../apps/AppSheet';
import { WIDGET_TEXT_PROPS } from '../common/widgetRow';

export const FAVORITE_ROW_HEIGHT = SIZES.touchTarget;

interface FavoriteAppsProps {
  favorites: ListedApp[];
  columnCount: number;
}

export function FavoriteApps({ favorites, columnCount }: FavoriteAppsProps): ReactElement {
  const launchApp = useLaunchApp();
  const blockedPackages = useBlockedPackages();
  const { sheetApp, openSheet, closeSheet } = useAppSheetTarget();
  return (
    <View role="group" aria-label="Favorite apps" style={styles.grid}>
      {favorites.map((app) => (
        <AppButton
          key={getAppKey(app)}
          app={app}
          isBlocked={blockedPackages.has(app.packageName)}
          textVariant="appName"
          maxFontSizeMultiplier={WIDGET_TEXT_PROPS.maxFontSizeMultiplier}
          onLaunch={launchApp}
          onOpenSheet={openSheet}
          style={[styles.cell, { width: `${100 / columnCount}%` }]}
        />
      ))}
      {sheetApp && <AppSheet app={sheetApp} favorites={favorites} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { height: FAVORITE_ROW_HEIGHT, paddingLeft: SPACING.sm },
});
