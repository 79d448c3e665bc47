import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import type { ListedApp } from '../../domain/apps/appList';
import { createSearchText, isBlankQuery, searchApps } from '../../domain/apps/appSearch';
import { buildSectionRows, type DrawerRow } from '../../domain/apps/drawerRows';
import { BUILT_IN_SCREENS, type BuiltInScreen } from '../../navigation/builtInScreens';
import { useAppNavigation } from '../../navigation/routes';
import type { LoadStatus } from '../../stores/collectionStore';
import { useLocale } from '../useLocale';
import { useSettings } from '../useSettings';
import { useLaunchApp } from './useLaunchApp';
import { useVisibleApps } from './useVisibleApps';

const SEARCHABLE_SCREENS = BUILT_IN_SCREENS.map((screen) => ({
  ...screen,
  searchText: createSearchText([screen.route]),
}));

export interface Drawer {
  query: string;
  isSearching: boolean;
  status: LoadStatus;
  rows: DrawerRow[];
  favorites: ListedApp[];
  /** Tarn's own screens, listed after the apps. */
  screens: BuiltInScreen[];
  setQuery(query: string): void;
  launchApp(app: ListedApp): void;
  openScreen(screen: BuiltInScreen): void;
  openFirstResult(): void;
}

export function useDrawer(): Drawer {
  const navigation = useAppNavigation();
  const { languageTag } = useLocale();
  const { visibleApps, favorites, status } = useVisibleApps();
  const isToolbarVisible = useSettings((settings) => settings.isToolbarVisible);
  const launchApp = useLaunchApp();
  const [query, setQuery] = useState('');
  const isSearching = !isBlankQuery(query);
  const rows = useMemo(
    () =>
      isSearching
        ? searchApps(visibleApps, query).map((app) => ({ app }))
        : buildSectionRows(visibleApps, languageTag),
    [visibleApps, isSearching, query, languageTag],
  );
  const screens = isSearching || !isToolbarVisible ? searchApps(SEARCHABLE_SCREENS, query) : [];

  // The screen replaces the Drawer, so that Back leads to Home as it does from an app.
  function openScreen({ route }: BuiltInScreen): void {
    Keyboard.dismiss();
    navigation.replace(route);
  }

  function openFirstResult(): void {
    if (!isSearching) {
      Keyboard.dismiss();
    } else if (rows[0]) {
      void launchApp(rows[0].app);
    } else if (screens[0]) {
      openScreen(screens[0]);
    }
  }

  return {
    query,
    isSearching,
    status,
    rows,
    favorites,
    screens,
    setQuery,
    launchApp,
    openScreen,
    openFirstResult,
  };
}
