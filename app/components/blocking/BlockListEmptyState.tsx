import type { ReactElement } from 'react';
import { useRuntime } from '../../runtime/runtimeContext';
import type { LoadStatus } from '../../stores/collectionStore';
import { EmptyState } from '../common/EmptyState';

interface BlockListEmptyStateProps {
  status: LoadStatus;
  onClearQuery(): void;
}

export function BlockListEmptyState({
  status,
  onClearQuery,
}: BlockListEmptyStateProps): ReactElement {
  const { installedApps } = useRuntime().stores;
  if (status === 'loading') {
    return (
      <EmptyState icon="apps-outline" title="Loading your apps" message="This takes a moment." />
    );
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Your apps could not be loaded"
        message="Your block list has not changed."
        action={{ label: 'Retry', onPress: installedApps.refresh }}
      />
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title="No apps found"
      message="Check the spelling or try a shorter name."
      action={{ label: 'Show all apps', variant: 'secondary', onPress: onClearQuery }}
    />
  );
}
