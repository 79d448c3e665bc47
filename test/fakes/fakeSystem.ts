import type { FakeBroadcasts } from './fakeBroadcasts';
import type { FakeClock } from './fakeClock';
import type { FakeInstalledApps } from './fakeInstalledApps';
import type { FakePermissions } from './fakePermissions';
import type { FakeProcess } from './fakeProcess';
import type { FakeWindowManager } from './fakeWindowManager';

/** The parts of Android that the feature fakes are built on. */
export interface FakeSystem {
  broadcasts: FakeBroadcasts;
  clock: FakeClock;
  installedApps: FakeInstalledApps;
  permissions: FakePermissions;
  process: FakeProcess;
  windowManager: FakeWindowManager;
}
