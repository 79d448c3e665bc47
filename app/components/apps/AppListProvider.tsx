import type { PropsWithChildren, ReactElement } from 'react';
import { AppListContext, useSortedAppList } from '../../hooks/apps/useAppList';

/** Sorts the apps once for all screens, because on Hermes each comparison calls into Java. */
export function AppListProvider({ children }: PropsWithChildren): ReactElement {
  return <AppListContext value={useSortedAppList()}>{children}</AppListContext>;
}
