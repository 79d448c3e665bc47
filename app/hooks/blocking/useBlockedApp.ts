import type { ListedApp } from '../../domain/apps/appList';
import { getPhaseEndTime } from '../../domain/focus/focusPhases';
import { useAppList } from '../apps/useAppList';
import { useFocusSession } from '../focus/useFocusState';
import { useLocale } from '../useLocale';
import { useBlockedPackages } from './useBlockedPackages';

interface BlockedApp {
  /** Undefined until the app list has loaded, which a cold start does not wait for. */
  app: ListedApp | undefined;
  isBlocked: boolean;
  title: string;
  message: string;
}

export function useBlockedApp(packageName: string): BlockedApp {
  const { formatTime } = useLocale();
  const session = useFocusSession();
  const isBlocked = useBlockedPackages().has(packageName);
  const app = useAppList().apps.find((candidate) => candidate.packageName === packageName);
  const name = app?.displayName ?? 'That app';

  if (isBlocked && session.state === 'running') {
    const endTime = formatTime(getPhaseEndTime(session));
    const message = `You chose to block it while you work.\nIt opens again at ${endTime}.`;
    return { app, isBlocked, title: `${name} can wait`, message };
  }
  const message =
    session.state === 'awaitingConfirm'
      ? 'You finished this round of work.'
      : 'Tarn is no longer blocking it.';
  return { app, isBlocked, title: `${name} is available`, message };
}
