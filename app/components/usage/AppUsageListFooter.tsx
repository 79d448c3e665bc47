import type { ReactElement } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { CardSegment } from '../common/CardSegment';
import { Icon } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { COLLAPSED_ROW_COUNT } from './usageLayout';

interface AppUsageListFooterProps {
  appCount: number;
  isExpanded: boolean;
  onToggle(): void;
}

/** The last row of a list that is empty or expandable. */
export function AppUsageListFooter({
  appCount,
  isExpanded,
  onToggle,
}: AppUsageListFooterProps): ReactElement | null {
  const { formatNumber } = useLocale();
  if (appCount === 0) {
    return (
      <ListCard>
        <ListRow icon="leaf-outline" title="No apps used" colorRole="secondaryText" />
      </ListCard>
    );
  }
  if (appCount <= COLLAPSED_ROW_COUNT) {
    return null;
  }
  return (
    <CardSegment isLast isFirst={false}>
      <ListRow
        title={isExpanded ? 'Show fewer apps' : `Show all ${formatNumber(appCount)} apps`}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} colorRole="secondaryText" />
        }
        onPress={onToggle}
      />
    </CardSegment>
  );
}
