import type { InstalledApp } from '../../app/domain/apps/installedApp';
import { PERMISSION_IDS, type PermissionId } from '../../app/domain/permissions/permission';
import { getLocalDate } from '../../app/domain/time/calendar';
import { SETTINGS_COLLECTION } from '../../app/storage/collections';
import { createOnboardedSettings } from '../../test/fixtures/settings';
import { MAX_APP_ENTRIES, MAX_APPS, SAMPLE_APP_ENTRIES, SAMPLE_APPS } from './sampleApps';
import { SAMPLE_FOCUS_ENTRY } from './sampleFocus';
import { createMaxHabitEntries, createSampleHabitEntries } from './sampleHabits';
import { createMaxTaskEntries, createSampleTaskEntries } from './sampleTasks';
import { createStoredEntry, type StoredEntry } from './storedEntry';

export const SCENARIO_NAMES = ['firstLaunch', 'noUserData', 'sampleData', 'maxLimits'] as const;

export interface Scenario {
  storedEntries: StoredEntry[];
  apps: InstalledApp[];
  grantedPermissionIds: readonly PermissionId[];
}

function createOnboardedScenario(apps: InstalledApp[], storedEntries: StoredEntry[]): Scenario {
  const settingsEntry = createStoredEntry(SETTINGS_COLLECTION, createOnboardedSettings());
  return {
    apps,
    storedEntries: [settingsEntry, ...storedEntries],
    grantedPermissionIds: PERMISSION_IDS,
  };
}

export function createScenario(name: string, nowMs: number): Scenario {
  const today = getLocalDate(nowMs);
  switch (name) {
    case 'firstLaunch':
      return { apps: SAMPLE_APPS, storedEntries: [], grantedPermissionIds: [] };
    case 'noUserData':
      return createOnboardedScenario(SAMPLE_APPS, []);
    case 'sampleData':
      return createOnboardedScenario(SAMPLE_APPS, [
        ...createSampleHabitEntries(today),
        ...createSampleTaskEntries(today),
        ...SAMPLE_APP_ENTRIES,
        SAMPLE_FOCUS_ENTRY,
      ]);
    case 'maxLimits':
      return createOnboardedScenario(MAX_APPS, [
        ...createMaxHabitEntries(today),
        ...createMaxTaskEntries(today),
        ...MAX_APP_ENTRIES,
        SAMPLE_FOCUS_ENTRY,
      ]);
    default:
      throw new RangeError(
        `scenario must be one of ${SCENARIO_NAMES.join(', ')}, received ${name}`,
      );
  }
}
