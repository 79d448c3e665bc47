import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AppServices } from '../AppServices';
import { androidClipboard } from './androidClipboard';
import { androidClock } from './androidClock';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { androidFiles } from './androidFiles';
import { androidForegroundWatcher } from './androidForegroundWatcher';
import { androidGrayscale } from './androidGrayscale';
import { androidHaptics } from './androidHaptics';
import { androidInstalledApps } from './androidInstalledApps';
import { androidLifecycle } from './androidLifecycle';
import { androidLocalization } from './androidLocalization';
import { androidNotifier } from './androidNotifier';
import { androidPermissions } from './androidPermissions';
import { androidSystemBars } from './androidSystemBars';
import { androidSystemNavigation } from './androidSystemNavigation';
import { androidUsageSource } from './androidUsageSource';
import { androidWallpaperPhotos } from './androidWallpaperPhotos';

export function createAndroidServices(): AppServices {
  return {
    clipboard: androidClipboard,
    clock: androidClock,
    DateTimePicker: AndroidDateTimePicker,
    files: androidFiles,
    foregroundWatcher: androidForegroundWatcher,
    grayscale: androidGrayscale,
    haptics: androidHaptics,
    installedApps: androidInstalledApps,
    keyValueStorage: AsyncStorage,
    lifecycle: androidLifecycle,
    localization: androidLocalization,
    notifier: androidNotifier,
    permissions: androidPermissions,
    systemBars: androidSystemBars,
    systemNavigation: androidSystemNavigation,
    usageSource: androidUsageSource,
    wallpaperPhotos: androidWallpaperPhotos,
  };
}
