import { useState } from 'react';
import type { UsagePeriod } from '../../domain/usage/usagePeriod';
import type { UsageSegment } from '../../domain/usage/usageReport';
import type { UsageSelection } from '../../domain/usage/usageSelection';
import { type UsageQueryState, useUsageQuery } from './useUsageQuery';

type ScreenTimeState =
  Exclude<UsageQueryState, { status: 'loaded' }> | { status: 'loaded'; selection: UsageSelection };

export interface ScreenTime {
  period: UsagePeriod;
  state: ScreenTimeState;
  selectPeriod(period: UsagePeriod): void;
  /** Undefined selects the whole period. */
  selectSegment(segment: UsageSegment | undefined): void;
  retryQuery(): void;
}

function applySelection(state: UsageQueryState, selectedStartMs?: number): ScreenTimeState {
  if (state.status !== 'loaded') {
    return state;
  }
  const { report } = state;
  const segment = report.segments.find(({ startMs }) => startMs === selectedStartMs);
  return { status: 'loaded', selection: { report, segment } };
}

export function useScreenTime(): ScreenTime {
  const [period, setPeriod] = useState<UsagePeriod>('day');
  // A start time identifies the same segment after the report is refreshed.
  const [selectedStartMs, setSelectedStartMs] = useState<number>();
  const { state, retryQuery } = useUsageQuery(period);

  function selectPeriod(nextPeriod: UsagePeriod): void {
    setPeriod(nextPeriod);
    setSelectedStartMs(undefined);
  }

  return {
    period,
    state: applySelection(state, selectedStartMs),
    selectPeriod,
    selectSegment: (segment) => setSelectedStartMs(segment?.startMs),
    retryQuery,
  };
}
