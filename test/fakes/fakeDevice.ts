import type { InstalledApp } from '../../app/domain/apps/installedApp';
import type { DeviceLocale } from '../../app/domain/common/deviceLocale';
import type { PermissionId } from '../../app/domain/permissions/permission';
import type { AppServices } from '../../app/services/AppServices';
import { createFakeBroadcasts } from './fakeBroadcasts';
import { createFakeClipboard, type FakeClipboard } from './fakeClipboard';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeDateTimePicker, type FakeDateTimePicker } from './fakeDateTimePicker';
import { createFakeFiles, type FakeFiles } from './fakeFiles';
import { createFakeForegroundWatcher, type FakeForegroundWatcher } from './fakeForegroundWatcher';
import { createFakeGrayscale, type FakeGrayscale } from './fakeGrayscale';
import { createFakeHaptics, type FakeHaptics } from './fakeHaptics';
import { createFakeInstalledApps, type FakeInstalledApps } from './fakeInstalledApps';
import { createFakeKeyValueStorage, type FakeKeyValueStorage } from './fakeKeyValueStorage';
import { createFakeLifecycle, type FakeLifecycle } from './fakeLifecycle';
import { createFakeLocalization, type FakeLocalization } from './fakeLocalization';
import { createFakeNotifier, type FakeNotifier } from './fakeNotifier';
import { createFakePermissions, type FakePermissions } from './fakePermissions';
import { createFakeProcess } from './fakeProcess';
import { createFakeSystemBars, type FakeSystemBars } from './fakeSystemBars';
import { createFakeUsageSource, type FakeUsageSource } from './fakeUsageSource';
import { createFakeWallpaperPhotos, type FakeWallpaperPhotos } from './fakeWallpaperPhotos';
import { createFakeWindowManager, type FakeWindowManager } from './fakeWindowManager';

export interface FakeDeviceOptions {
  nowMs: number;
  apps: InstalledApp[];
  grantedPermissionIds: readonly PermissionId[];
  locale: DeviceLocale;
}

/** A simulated phone: every service, plus the controls that a user or Android would operate. */
export interface FakeDevice extends AppServices {
  clipboard: FakeClipboard;
  clock: FakeClock;
  files: FakeFiles;
  foregroundWatcher: FakeForegroundWatcher;
  grayscale: FakeGrayscale;
  haptics: FakeHaptics;
  installedApps: FakeInstalledApps;
  keyValueStorage: FakeKeyValueStorage;
  lifecycle: FakeLifecycle;
  localization: FakeLocalization;
  notifier: FakeNotifier;
  permissions: FakePermissions;
  systemBars: FakeSystemBars;
  systemNavigation: FakeWindowManager;
  usageSource: FakeUsageSource;
  wallpaperPhotos: FakeWallpaperPhotos;
  getOpenPickerDialog: FakeDateTimePicker['getOpenDialog'];
  /** Ends Tarn's process. Storage, alarms and notifications survive. */
  killProcess(): void;
  /** Powers off for `offDurationMs` and boots. Tarn's process is dead afterward. */
  reboot(offDurationMs?: number): void;
}

export function createFakeDevice(options: FakeDeviceOptions): FakeDevice {
  const process = createFakeProcess();
  const broadcasts = createFakeBroadcasts();
  const clock = createFakeClock(process, broadcasts, options.nowMs);
  const lifecycle = createFakeLifecycle(process);
  const windowManager = createFakeWindowManager(process, lifecycle);
  const permissions = createFakePermissions(
    windowManager,
    broadcasts,
    options.grantedPermissionIds,
  );
  const installedApps = createFakeInstalledApps(process, windowManager, options.apps);
  const system = { broadcasts, clock, installedApps, permissions, process, windowManager };
  const dateTimePicker = createFakeDateTimePicker();

  return {
    clipboard: createFakeClipboard(),
    clock,
    DateTimePicker: dateTimePicker.Component,
    files: createFakeFiles(),
    foregroundWatcher: createFakeForegroundWatcher(system),
    grayscale: createFakeGrayscale(system),
    haptics: createFakeHaptics(),
    installedApps,
    keyValueStorage: createFakeKeyValueStorage(clock),
    lifecycle,
    localization: createFakeLocalization(options.locale),
    notifier: createFakeNotifier(system),
    permissions,
    systemBars: createFakeSystemBars(),
    systemNavigation: windowManager,
    usageSource: createFakeUsageSource(system),
    wallpaperPhotos: createFakeWallpaperPhotos(),
    getOpenPickerDialog: dateTimePicker.getOpenDialog,
    killProcess: process.kill,
    reboot(offDurationMs = 0) {
      process.kill();
      clock.clearAlarms();
      clock.advance(offDurationMs);
      broadcasts.sendBroadcast('bootCompleted');
    },
  };
}
