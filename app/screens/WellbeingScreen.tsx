import type { ReactElement } from 'react';
import { Header } from '../components/common/Header';
import { Screen } from '../components/common/Screen';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { GrayscaleCard } from '../components/grayscale/GrayscaleCard';
import { AppUsageList } from '../components/usage/AppUsageList';
import { UsageCoverageNote } from '../components/usage/UsageCoverageNote';
import { UsageOverview } from '../components/usage/UsageOverview';
import type { UsagePeriod } from '../domain/usage/usagePeriod';
import { useScreenTime } from '../hooks/usage/useScreenTime';

const PERIOD_OPTIONS: { value: UsagePeriod; label: string }[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

export function WellbeingScreen(): ReactElement {
  const screenTime = useScreenTime();
  const { period, state, selectPeriod } = screenTime;
  const selection = state.status === 'loaded' ? state.selection : undefined;
  return (
    <Screen header={<Header title="Wellbeing" />}>
      <AppUsageList
        selection={selection}
        header={
          <>
            <SegmentedControl<UsagePeriod>
              accessibilityLabel="Screen time period"
              options={PERIOD_OPTIONS}
              selectedValue={period}
              onSelect={selectPeriod}
            />
            <UsageOverview screenTime={screenTime} />
          </>
        }
        footer={
          <>
            {selection && <UsageCoverageNote selection={selection} />}
            <GrayscaleCard />
          </>
        }
      />
    </Screen>
  );
}
