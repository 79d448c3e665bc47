import { type ReactElement, useState } from 'react';
import { Header } from '../components/common/Header';
import { Screen } from '../components/common/Screen';
import { ScreenScrollView } from '../components/common/ScreenScrollView';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { GrayscaleCard } from '../components/grayscale/GrayscaleCard';
import { UsageSection } from '../components/usage/UsageSection';
import type { UsagePeriod } from '../domain/usage/usagePeriod';

const PERIOD_OPTIONS: { value: UsagePeriod; label: string }[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

export function WellbeingScreen(): ReactElement {
  const [period, setPeriod] = useState<UsagePeriod>('day');
  return (
    <Screen header={<Header title="Wellbeing" />}>
      <ScreenScrollView>
        <SegmentedControl<UsagePeriod>
          accessibilityLabel="Screen time period"
          options={PERIOD_OPTIONS}
          selectedValue={period}
          onSelect={setPeriod}
        />
        <UsageSection key={period} period={period} />
        <GrayscaleCard />
      </ScreenScrollView>
    </Screen>
  );
}
