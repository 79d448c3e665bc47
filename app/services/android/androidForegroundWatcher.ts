import type { ForegroundWatcher } from '../ForegroundWatcher';
import type { AndroidPermission } from './androidPermissions';

export const androidForegroundWatcher: ForegroundWatcher = {};

export declare const accessibilityPermission: AndroidPermission;
