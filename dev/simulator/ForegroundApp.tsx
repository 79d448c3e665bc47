import type { ReactElement } from 'react';
import { PERMISSION_IDS } from '../../app/domain/permissions/permission';
import type { FakeDevice } from '../../test/fakes/fakeDevice';
import { TARN_PACKAGE_NAME } from '../../test/fakes/fakeWindowManager';
import { PermissionCheckbox } from './PermissionCheckbox';

/** Covers Tarn while another app or a system settings page is in the foreground. */
export function ForegroundApp({ device }: { device: FakeDevice }): ReactElement | null {
  const { installedApps, permissions, systemNavigation } = device;
  const packageName = systemNavigation.getForegroundPackage();
  if (packageName === TARN_PACKAGE_NAME) {
    return null;
  }
  const app = installedApps.getApps().find((candidate) => candidate.packageName === packageName);
  const permissionId = PERMISSION_IDS.find((id) => id === permissions.getOpenSettingsPage());
  return (
    <section className="foreground-app" aria-label="Foreground app">
      <h1>{app?.label ?? packageName}</h1>
      {permissionId ? (
        <PermissionCheckbox permissions={permissions} permissionId={permissionId} />
      ) : (
        <p>On a phone, this app would be open now.</p>
      )}
      <button onClick={systemNavigation.pressBack}>Return to Tarn</button>
    </section>
  );
}
