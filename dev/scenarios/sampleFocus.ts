import { DEFAULT_FOCUS_CONFIG } from '../../app/domain/focus/focusConfig';
import { FOCUS_CONFIG_COLLECTION } from '../../app/storage/collections';
import { createTestApp } from '../../test/fixtures/apps';
import { createStoredEntry } from './storedEntry';

export const SAMPLE_FOCUS_ENTRY = createStoredEntry(FOCUS_CONFIG_COLLECTION, {
  ...DEFAULT_FOCUS_CONFIG,
  blockEnabled: true,
  blockedPackages: ['Clips', 'News', 'Social'].map((label) => createTestApp(label).packageName),
});
