import type { UsageBucket, UsageEvent } from '../../app/domain/usage/usageEvent';
import { createUsageSource } from '../../app/services/createUsageSource';
import type { UsageSource } from '../../app/services/UsageSource';
import type { FakeSystem } from './fakeSystem';
import { TARN_PACKAGE_NAME } from './fakeWindowManager';

/** What the system holds at one time. */
export interface UsageHistory {
  events: UsageEvent[];
  buckets?: UsageBucket[];
}

export interface FakeUsageSource extends UsageSource {
  /** `getHistory` is called once per query, with the current time. */
  setHistory(getHistory: (nowMs: number) => UsageHistory): void;
  /** Holds the reply to the next query until the clock has advanced by `delayMs`. */
  delayNextQuery(delayMs: number): void;
  failNextQuery(): void;
}

export function createFakeUsageSource(system: FakeSystem): FakeUsageSource {
  const { clock, installedApps, permissions } = system;
  let getCurrentHistory: (nowMs: number) => UsageHistory = () => ({ events: [] });
  let beforeNextReply: (() => Promise<void>) | undefined;

  function createSource({ events, buckets = [] }: UsageHistory): UsageSource {
    return createUsageSource(
      {
        hasAccess: async () => permissions.hasPermission('usageAccess'),
        queryEvents: async (startMs, endMs) =>
          events.filter(({ timestampMs }) => timestampMs >= startMs && timestampMs < endMs),
        queryWeeklyBuckets: async () => buckets,
        loadLabels: async () =>
          Object.fromEntries(installedApps.getApps().map((app) => [app.packageName, app.label])),
        getOwnPackageName: async () => TARN_PACKAGE_NAME,
      },
      clock,
    );
  }

  return {
    async query(period) {
      const interception = beforeNextReply?.();
      beforeNextReply = undefined;
      const source = createSource(getCurrentHistory(clock.getNowMs()));
      const [report] = await Promise.all([source.query(period), interception]);
      return report;
    },
    setHistory(getHistory) {
      getCurrentHistory = getHistory;
    },
    delayNextQuery(delayMs) {
      beforeNextReply = () => new Promise((resolve) => clock.startTimer(resolve, delayMs));
    },
    failNextQuery() {
      beforeNextReply = () => Promise.reject(new Error('Simulated BadParcelableException'));
    },
  };
}
