import type { FocusConfig } from '../../domain/focus/focusConfig';
import { FOCUS_CONFIG_COLLECTION } from '../../storage/collections';
import type { Database } from '../../storage/database';
import { type CollectionStore, createCollectionStore } from '../collectionStore';

export interface FocusConfigStore extends CollectionStore<FocusConfig> {
  changeConfig(changes: Partial<FocusConfig>): boolean;
  setPackageBlocked(packageName: string, isBlocked: boolean): boolean;
}

export function createFocusConfigStore(database: Database): FocusConfigStore {
  const store = createCollectionStore(database, FOCUS_CONFIG_COLLECTION);

  function changeConfig(changes: Partial<FocusConfig>): boolean {
    return store.update((config) => ({ ...config, ...changes }));
  }

  function setPackageBlocked(packageName: string, isBlocked: boolean): boolean {
    const otherPackages = store
      .getState()
      .data.blockedPackages.filter((name) => name !== packageName);
    return changeConfig({
      blockedPackages: isBlocked ? [...otherPackages, packageName] : otherPackages,
    });
  }

  return { ...store, changeConfig, setPackageBlocked };
}
