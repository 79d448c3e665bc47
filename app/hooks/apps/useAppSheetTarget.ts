import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import type { ListedApp } from '../../domain/apps/appList';
import { useRuntime } from '../../runtime/runtimeContext';

interface AppSheetTarget {
  /** The app whose sheet is open. */
  sheetApp: ListedApp | null;
  openSheet(app: ListedApp): void;
  closeSheet(): void;
}

export function useAppSheetTarget(): AppSheetTarget {
  const { haptics } = useRuntime().services;
  const [sheetApp, setSheetApp] = useState<ListedApp | null>(null);

  const openSheet = useCallback(
    (app: ListedApp) => {
      Keyboard.dismiss();
      haptics.playLight();
      setSheetApp(app);
    },
    [haptics],
  );

  return { sheetApp, openSheet, closeSheet: () => setSheetApp(null) };
}
