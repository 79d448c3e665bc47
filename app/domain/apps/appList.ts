import type { HiddenApp, RenamedApp } from './appPreferences';
import { findReferencedApp } from './appReferences';
import { createSearchText, type Searchable } from './appSearch';
import type { InstalledApp } from './installedApp';

/** An installed app with the user's preferences applied. */
export interface ListedApp extends InstalledApp, Searchable {
  /** The name that the user gave the app, or else its `label`. */
  displayName: string;
  isHidden: boolean;
}

interface AppListInput {
  installedApps: InstalledApp[];
  hiddenApps: HiddenApp[];
  renamedApps: RenamedApp[];
  languageTag: string;
}

/** Returns every installed app, sorted by display name in the collation of `languageTag`. */
export function buildAppList(input: AppListInput): ListedApp[] {
  const { installedApps, hiddenApps, renamedApps, languageTag } = input;
  const collator = new Intl.Collator(languageTag, { numeric: true });
  const hiddenPackages = new Set(hiddenApps.map(({ packageName }) => packageName));
  const customNames = new Map(
    renamedApps.map((entry) => [findReferencedApp(installedApps, entry), entry.label]),
  );

  return installedApps
    .map((app) => {
      const displayName = customNames.get(app) ?? app.label;
      return {
        ...app,
        displayName,
        isHidden: hiddenPackages.has(app.packageName),
        searchText: createSearchText([displayName, app.label]),
      };
    })
    .sort(
      (first, second) =>
        collator.compare(first.displayName, second.displayName) ||
        first.userSerial - second.userSerial,
    );
}
