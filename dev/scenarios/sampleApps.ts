import { createAppReference } from '../../app/domain/apps/appReferences';
import type { InstalledApp } from '../../app/domain/apps/installedApp';
import { FAVORITE_APPS_COLLECTION } from '../../app/storage/collections';
import { SETTINGS_PACKAGE_NAME } from '../../test/fakes/fakePermissions';
import { createTestApp } from '../../test/fixtures/apps';
import { createStoredEntry, type StoredEntry } from './storedEntry';

const WORK_PROFILE = { userSerial: 10, isWorkProfile: true };
const EDITION_NAMES = ['Lite', 'Pro', 'Go', 'Plus', 'Beta', 'Kids', 'Studio', 'Classic', 'Remote'];
const LONG_LABEL = 'Regional Public Transport Tickets and Live Departures';
const FAVORITE_LABELS = ['Phone', 'Messages', 'Camera', 'Maps'];

const APP_LABELS = [
  ...['Authenticator', 'Bank', 'Books', 'Browser', 'Calculator', 'Calendar', 'Camera', 'Clips'],
  ...['Clock', 'Contacts', 'Files', 'Gallery', 'Mail', 'Maps', 'Messages', 'Music', 'News'],
  ...['Notes', 'Podcasts', 'Recorder', 'Social', 'Transit', 'Translate', 'Video', 'Wallet'],
  ...['Weather', '2048'],
];

export const SAMPLE_APPS: InstalledApp[] = [
  ...APP_LABELS.map((label) => createTestApp(label)),
  createTestApp('Phone'),
  createTestApp('Settings', { packageName: SETTINGS_PACKAGE_NAME }),
  createTestApp('Calendar', WORK_PROFILE),
  createTestApp('Mail', WORK_PROFILE),
];

export const MAX_APPS: InstalledApp[] = [
  ...SAMPLE_APPS,
  ...APP_LABELS.flatMap((label) =>
    EDITION_NAMES.map((edition) => createTestApp(`${label} ${edition}`)),
  ),
  ...['Cámara', 'Łódź', 'Телефон', 'الطقس', '地図'].map((label) => createTestApp(label)),
  createTestApp(LONG_LABEL),
];

function createFavoritesEntry(labels: string[]): StoredEntry {
  const references = labels.map((label) => createAppReference(createTestApp(label)));
  return createStoredEntry(FAVORITE_APPS_COLLECTION, references);
}

export const SAMPLE_APP_ENTRIES: StoredEntry[] = [createFavoritesEntry(FAVORITE_LABELS)];

export const MAX_APP_ENTRIES: StoredEntry[] = [
  createFavoritesEntry([...FAVORITE_LABELS, LONG_LABEL, 'Clips']),
];
