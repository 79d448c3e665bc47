import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AppServices } from '../AppServices';
import { androidClock } from './androidClock';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { androidHaptics } from './androidHaptics';
import { androidInstalledApps } from './androidInstalledApps';
import { androidLifecycle } from './androidLifecycle';
import { androidLocalization } from './androidLocalization';
import { androidNotifier } from './androidNotifier';
import { androidPermissions } from './androidPermissions';
import { androidSystemNavigation } from './androidSystemNavigation';

export function createAndroidServices(): AppServices {
  return {
    clock: androidClock,
    DateTimePicker: AndroidDateTimePicker,
    haptics: androidHaptics,
    installedApps: androidInstalledApps,
    keyValueStorage: AsyncStorage,
    lifecycle: androidLifecycle,
    localization: androidLocalization,
    notifier: androidNotifier,
    permissions: androidPermissions,
    systemNavigation: androidSystemNavigation,
  };
}
