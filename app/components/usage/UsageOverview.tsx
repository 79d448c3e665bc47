import type { ReactElement } from 'react';
import type { ScreenTime } from '../../hooks/usage/useScreenTime';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { UsageAccessPrompt } from './UsageAccessPrompt';
import { UsageChartCard } from './UsageChartCard';
import { UsageSkeleton } from './UsageSkeleton';

const EMPTY_STATES = {
  empty: {
    icon: 'leaf-outline',
    title: 'No usage yet',
    message: 'Time in other apps will show up here. Time on your home screen is not counted.',
  },
  slow: {
    icon: 'hourglass-outline',
    title: 'No usage yet',
    message: 'Android is still adding it up. Your screen time will appear here.',
  },
  failed: {
    icon: 'alert-circle-outline',
    title: 'Screen time did not load',
    message: 'Android could not provide your usage. Trying again usually helps.',
  },
} as const;

/** The total and its chart, or the state that explains why there is none. */
export function UsageOverview({ screenTime }: { screenTime: ScreenTime }): ReactElement {
  const { period, state, selectSegment, retryQuery } = screenTime;
  switch (state.status) {
    case 'loading':
      return <UsageSkeleton period={period} />;
    case 'loaded':
      return <UsageChartCard selection={state.selection} onSelectSegment={selectSegment} />;
    case 'noAccess':
      return <UsageAccessPrompt />;
    case 'empty':
    case 'slow':
    case 'failed':
      return (
        <Card>
          <EmptyState
            {...EMPTY_STATES[state.status]}
            action={state.status === 'empty' ? undefined : { label: 'Retry', onPress: retryQuery }}
          />
        </Card>
      );
  }
}
