import { type ReactElement, useState } from 'react';
import type { UsageSummary } from '../../domain/usage/usageReport';
import { useDisplayNames } from '../../hooks/usage/useDisplayNames';
import { useLocale } from '../../hooks/useLocale';
import { Icon } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { AppUsageRow } from './AppUsageRow';
import { COLLAPSED_ROW_COUNT } from './usageLayout';

export function AppUsageList({ summary }: { summary: UsageSummary }): ReactElement {
  const { records } = summary;
  const { formatNumber } = useLocale();
  const displayNames = useDisplayNames();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRecords = isExpanded ? records : records.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <ListCard>
      {records.length === 0 && (
        <ListRow icon="leaf-outline" title="No apps used in this time" colorRole="secondaryText" />
      )}
      {visibleRecords.map((record) => (
        <AppUsageRow
          key={record.packageName}
          name={displayNames.get(record.packageName) ?? record.label}
          record={record}
          summary={summary}
        />
      ))}
      {records.length > COLLAPSED_ROW_COUNT && (
        <ListRow
          title={isExpanded ? 'Show fewer apps' : `Show all ${formatNumber(records.length)} apps`}
          trailing={
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} colorRole="secondaryText" />
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ListCard>
  );
}
