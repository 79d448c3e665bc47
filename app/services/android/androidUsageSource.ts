import type { UsageSource } from '../UsageSource';
import type { AndroidPermission } from './androidPermissions';

export const androidUsageSource: UsageSource = {};

export declare const usageAccessPermission: AndroidPermission;
