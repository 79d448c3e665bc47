import type { AppLifecycle } from './AppLifecycle';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { DateTimePicker } from './DateTimePicker';
import type { Files } from './Files';
import type { ForegroundWatcher } from './ForegroundWatcher';
import type { Grayscale } from './Grayscale';
import type { Haptics } from './Haptics';
import type { InstalledApps } from './InstalledApps';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Localization } from './Localization';
import type { Notifier } from './Notifier';
import type { Permissions } from './Permissions';
import type { SystemBars } from './SystemBars';
import type { SystemNavigation } from './SystemNavigation';
import type { UsageSource } from './UsageSource';
import type { WallpaperPhotos } from './WallpaperPhotos';

/** Everything that touches the device. An entry point passes one to `createAppRuntime`. */
export interface AppServices {
  clipboard: Clipboard;
  clock: Clock;
  DateTimePicker: DateTimePicker;
  files: Files;
  foregroundWatcher: ForegroundWatcher;
  grayscale: Grayscale;
  haptics: Haptics;
  installedApps: InstalledApps;
  keyValueStorage: KeyValueStorage;
  lifecycle: AppLifecycle;
  localization: Localization;
  notifier: Notifier;
  permissions: Permissions;
  systemBars: SystemBars;
  systemNavigation: SystemNavigation;
  usageSource: UsageSource;
  wallpaperPhotos: WallpaperPhotos;
}
