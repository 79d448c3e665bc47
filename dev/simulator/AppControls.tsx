import type { ReactElement } from 'react';
import { getAppKey, type InstalledApp } from '../../app/domain/apps/installedApp';
import type { FakeInstalledApps } from '../../test/fakes/fakeInstalledApps';
import { createTestApp } from '../../test/fixtures/apps';

interface AppSelectProps {
  label: string;
  apps: InstalledApp[];
  onSelect(app: InstalledApp): void;
}

function AppSelect({ label, apps, onSelect }: AppSelectProps): ReactElement {
  function handleChange(appKey: string): void {
    const app = apps.find((candidate) => getAppKey(candidate) === appKey);
    if (app) {
      onSelect(app);
    }
  }

  return (
    <select
      aria-label={label}
      value=""
      style={{ width: 126 }}
      onChange={(event) => handleChange(event.target.value)}
    >
      <option value="">{label}</option>
      {apps.map((app) => (
        <option key={getAppKey(app)} value={getAppKey(app)}>
          {app.isWorkProfile ? `${app.label} (Work)` : app.label}
        </option>
      ))}
    </select>
  );
}

export function AppControls({ installedApps }: { installedApps: FakeInstalledApps }): ReactElement {
  const apps = installedApps.getApps();

  function installNamedApp(): void {
    const label = prompt('App name');
    if (label) {
      installedApps.installApp(
        createTestApp(label, { packageName: `com.example.app${Date.now()}` }),
      );
    }
  }

  return (
    <div className="button-row">
      <AppSelect label="Open…" apps={apps} onSelect={installedApps.launch} />
      <AppSelect label="Uninstall…" apps={apps} onSelect={installedApps.uninstallApp} />
      <button onClick={installNamedApp}>Install…</button>
    </div>
  );
}
