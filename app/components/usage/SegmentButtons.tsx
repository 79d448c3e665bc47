import type { ReactElement } from 'react';
import type { UsagePeriod } from '../../domain/usage/usagePeriod';
import { getAdjacentSegment } from '../../domain/usage/usageSelection';
import { IconButton } from '../common/IconButton';
import type { UsageChartProps } from './UsageChart';

const BUTTON_PROPS = { variant: 'outlined', size: 36 } as const;
const SEGMENT_NAMES: Record<UsagePeriod, string> = { day: 'hour', week: 'day', month: 'week' };

/** Moves or clears the selection, since an hour's bar is too narrow for an exact tap. */
export function SegmentButtons({ selection, onSelectSegment }: UsageChartProps): ReactElement {
  const { period } = selection.report;
  const previousSegment = getAdjacentSegment(selection, -1);
  const nextSegment = getAdjacentSegment(selection, 1);
  return (
    <>
      <IconButton
        {...BUTTON_PROPS}
        icon="chevron-back"
        accessibilityLabel={`Previous ${SEGMENT_NAMES[period]}`}
        isDisabled={previousSegment === undefined}
        onPress={() => onSelectSegment(previousSegment)}
      />
      <IconButton
        {...BUTTON_PROPS}
        icon="chevron-forward"
        accessibilityLabel={`Next ${SEGMENT_NAMES[period]}`}
        isDisabled={nextSegment === undefined}
        onPress={() => onSelectSegment(nextSegment)}
      />
      <IconButton
        {...BUTTON_PROPS}
        icon="close"
        accessibilityLabel={`Show whole ${period}`}
        onPress={() => onSelectSegment(undefined)}
      />
    </>
  );
}
