import { useEffect, useState } from 'react';
import type { InstalledApp } from '../domain/apps/installedApp';
import type { InstalledApps } from '../services/InstalledApps';

interface RecoveryApps {
  apps: InstalledApp[];
  errorMessage: string | undefined;
  launchApp(app: InstalledApp): void;
}

/** Reads the app list straight from the service, because the stores may be what failed. */
export function useRecoveryApps(installedApps: InstalledApps): RecoveryApps {
  const [apps, setApps] = useState<InstalledApp[]>([]);
  const [errorMessage, setErrorMessage] = useState<string>();

  useEffect(() => {
    const collator = new Intl.Collator();
    installedApps.list().then(
      (list) => setApps(list.sort((first, second) => collator.compare(first.label, second.label))),
      () => setErrorMessage('Your apps could not be listed. Try restarting Tarn.'),
    );
  }, [installedApps]);

  function launchApp(app: InstalledApp): void {
    installedApps.launch(app).catch(() => setErrorMessage(`${app.label} could not be opened.`));
  }

  return { apps, errorMessage, launchApp };
}
