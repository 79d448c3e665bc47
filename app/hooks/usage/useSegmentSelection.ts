import { useState } from 'react';
import type { UsageReport, UsageSegment } from '../../domain/usage/usageReport';

interface SegmentSelection {
  selectedSegment: UsageSegment | undefined;
  /** Selects the segment at `index`, or clears the selection if that one is selected. */
  toggleSegment(index: number): void;
  clearSelection(): void;
}

/** Keeps the selection by start time, so that it survives a refresh of `report`. */
export function useSegmentSelection({ segments }: UsageReport): SegmentSelection {
  const [selectedStartMs, setSelectedStartMs] = useState<number>();

  function toggleSegment(index: number): void {
    const startMs = segments[index]?.startMs;
    setSelectedStartMs(startMs === selectedStartMs ? undefined : startMs);
  }

  return {
    selectedSegment: segments.find(({ startMs }) => startMs === selectedStartMs),
    toggleSegment,
    clearSelection: () => setSelectedStartMs(undefined),
  };
}
