import { useStore } from 'zustand';
import type { ListedApp } from '../../domain/apps/appList';
import { useRuntime } from '../../runtime/runtimeContext';
import { useVisibleApps } from '../apps/useVisibleApps';
import { useSettings } from '../useSettings';

interface HomeFavorites {
  favorites: ListedApp[];
  /** Counts the stored favorites while the app list loads, so that their arrival moves nothing. */
  favoriteCount: number;
  isHintShown: boolean;
  dismissHint(): void;
}

export function useHomeFavorites(): HomeFavorites {
  const { stores } = useRuntime();
  const { favorites, status } = useVisibleApps();
  const storedCount = useStore(stores.favoriteApps, (state) => state.data.length);
  const isHintDismissed = useSettings(({ dismissedHintIds }) =>
    dismissedHintIds.includes('favorites'),
  );
  return {
    favorites,
    favoriteCount: status === 'loading' ? storedCount : favorites.length,
    isHintShown: status === 'ready' && favorites.length === 0 && !isHintDismissed,
    dismissHint: () => stores.settings.dismissHint('favorites'),
  };
}
