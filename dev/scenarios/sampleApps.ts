import type { InstalledApp } from '../../app/domain/apps/installedApp';
import { SETTINGS_PACKAGE_NAME } from '../../test/fakes/fakePermissions';
import { createTestApp } from '../../test/fixtures/apps';
import type { StoredEntry } from './storedEntry';

const WORK_PROFILE = { userSerial: 10, isWorkProfile: true };
const EDITION_NAMES = ['Lite', 'Pro', 'Go', 'Plus', 'Beta', 'Kids', 'Studio', 'Classic', 'Remote'];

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
  createTestApp('Regional Public Transport Tickets and Live Departures'),
];

export const SAMPLE_APP_ENTRIES: StoredEntry[] = [];

export const MAX_APP_ENTRIES: StoredEntry[] = [];
