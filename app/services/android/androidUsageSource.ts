import { usageStatsModule } from '../../../modules/usage-stats';
import { createUsageSource } from '../createUsageSource';
import { androidClock } from './androidClock';
import type { AndroidPermission } from './androidPermissions';

export const androidUsageSource = createUsageSource(usageStatsModule, androidClock);

export const usageAccessPermission: AndroidPermission = {
  isGranted: () => usageStatsModule.hasAccess(),
  request: () => usageStatsModule.openAccessSettings(),
};
