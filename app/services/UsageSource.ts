import type { UsagePeriod } from '../domain/usage/usagePeriod';
import type { UsageReport } from '../domain/usage/usageReport';

export class NoAccess extends Error {
  constructor() {
    super('The usageAccess permission is not granted');
    this.name = 'NoAccess';
  }
}

export interface UsageSource {
  /**
   * Reads the `UsageRecord` list of `period` from the system, along with its breakdown by hour, day
   * or week. Nothing is stored. Rejects with `NoAccess` unless usage access is granted.
   */
  query(period: UsagePeriod): Promise<UsageReport>;
}
