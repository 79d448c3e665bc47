import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/runtimeContext';
import { useBlockListApps } from './useBlockListApps';

/** Returns the names of the installed apps that a work phase blocks, in alphabetical order. */
export function useBlockListLabels(): string[] {
  const { focusConfig } = useRuntime().stores;
  const listedPackages = useStore(focusConfig, (state) => state.data.blockedPackages);
  return useBlockListApps()
    .filter((app) => !app.isProtected && listedPackages.includes(app.packageName))
    .map((app) => app.label);
}
