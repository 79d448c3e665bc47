import { useMemo, useState } from 'react';
import { searchApps } from '../../domain/apps/appSearch';
import { type BlockListApp, sortBySelection } from '../../domain/blocking/blockList';
import type { LoadStatus } from '../../stores/collectionStore';
import { useFocusConfig } from '../focus/useFocusState';
import { useBlockList } from './useBlockList';

interface BlockListPicker {
  query: string;
  setQuery(query: string): void;
  matchingApps: BlockListApp[];
  status: LoadStatus;
  selectedCount: number;
}

export function useBlockListPicker(): BlockListPicker {
  const { apps, status, selectedNames } = useBlockList();
  const [query, setQuery] = useState('');
  // The order follows the selection at mount, so that no row moves while the user picks.
  const [initialPackages] = useState(useFocusConfig().blockedPackages);
  const matchingApps = useMemo(
    () => searchApps(sortBySelection(apps, initialPackages), query),
    [apps, initialPackages, query],
  );
  return { query, setQuery, matchingApps, status, selectedCount: selectedNames.length };
}
