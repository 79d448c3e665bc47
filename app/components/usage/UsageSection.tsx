import type { ReactElement } from 'react';
import type { UsagePeriod } from '../../domain/usage/usagePeriod';
import { useUsageQuery } from '../../hooks/usage/useUsageQuery';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { UsageAccessPrompt } from './UsageAccessPrompt';
import { UsageReportCards } from './UsageReportCards';
import { UsageSkeleton } from './UsageSkeleton';

const NO_USAGE_MESSAGES = {
  empty: 'Time in other apps will show up here. Time on your home screen is not counted.',
  slow: 'Android is taking a while to answer. Your screen time will show up as soon as it does.',
};

export function UsageSection({ period }: { period: UsagePeriod }): ReactElement {
  const { state, retryQuery } = useUsageQuery(period);
  switch (state.status) {
    case 'loading':
      return <UsageSkeleton hasNote={period === 'month'} />;
    case 'loaded':
      return <UsageReportCards report={state.report} />;
    case 'noAccess':
      return <UsageAccessPrompt />;
    case 'empty':
    case 'slow':
      return (
        <Card>
          <EmptyState
            icon="leaf-outline"
            title="No usage yet"
            message={NO_USAGE_MESSAGES[state.status]}
          />
        </Card>
      );
    case 'failed':
      return (
        <Card>
          <EmptyState
            icon="alert-circle-outline"
            title="Screen time did not load"
            message="Android could not provide your usage. Trying again usually helps."
            action={{ label: 'Retry', onPress: retryQuery }}
          />
        </Card>
      );
  }
}
