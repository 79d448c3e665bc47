import type { HintId, Settings } from '../domain/settings/settings';
import { SETTINGS_COLLECTION } from '../storage/collections';
import type { Database } from '../storage/database';
import { type CollectionStore, createCollectionStore } from './collectionStore';

export interface SettingsStore extends CollectionStore<Settings> {
  changeSettings(changes: Partial<Settings>): boolean;
  dismissHint(hintId: HintId): boolean;
}

export function createSettingsStore(database: Database): SettingsStore {
  const store = createCollectionStore(database, SETTINGS_COLLECTION);
  return {
    ...store,
    changeSettings: (changes) => store.update((settings) => ({ ...settings, ...changes })),
    dismissHint: (hintId) =>
      store.update((settings) => ({
        ...settings,
        dismissedHintIds: [...new Set([...settings.dismissedHintIds, hintId])],
      })),
  };
}
