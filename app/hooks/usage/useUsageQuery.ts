import { useEffect, useState } from 'react';
import type { UsagePeriod } from '../../domain/usage/usagePeriod';
import type { UsageReport } from '../../domain/usage/usageReport';
import { useRuntime } from '../../runtime/runtimeContext';
import { NoAccess, type UsageSource } from '../../services/UsageSource';
import { usePermission } from '../usePermission';
import { useIsScreenVisible, useToday } from '../useSystemState';

const SLOW_QUERY_TIMEOUT_MS = 5000;

export type UsageQueryState =
  | { status: 'loading' | 'slow' | 'empty' | 'noAccess' | 'failed' }
  | { status: 'loaded'; report: UsageReport };

interface UsageQuery {
  state: UsageQueryState;
  retryQuery(): void;
}

async function runQuery(usageSource: UsageSource, period: UsagePeriod): Promise<UsageQueryState> {
  try {
    const report = await usageSource.query(period);
    return report.totalMs > 0 ? { status: 'loaded', report } : { status: 'empty' };
  } catch (error) {
    return { status: error instanceof NoAccess ? 'noAccess' : 'failed' };
  }
}

/** Queries again whenever the screen becomes visible, and shows the previous result meanwhile. */
export function useUsageQuery(period: UsagePeriod): UsageQuery {
  const { clock, usageSource } = useRuntime().services;
  const { isGranted } = usePermission('usageAccess');
  const isVisible = useIsScreenVisible();
  const today = useToday();
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<{ queryKey: string; state: UsageQueryState }>();
  const queryKey = [period, today, isGranted, retryCount].join();

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    let isCurrent = true;
    const cancelTimeout = clock.startTimer(() => {
      setResult((previous) =>
        previous?.queryKey === queryKey ? previous : { queryKey, state: { status: 'slow' } },
      );
    }, SLOW_QUERY_TIMEOUT_MS);
    void runQuery(usageSource, period).then((state) => {
      cancelTimeout();
      if (isCurrent) {
        setResult({ queryKey, state });
      }
    });
    return () => {
      isCurrent = false;
      cancelTimeout();
    };
  }, [clock, isVisible, period, queryKey, usageSource]);

  return {
    state: result?.queryKey === queryKey ? result.state : { status: 'loading' },
    retryQuery: () => setRetryCount(retryCount + 1),
  };
}
