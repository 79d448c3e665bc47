import type { ReactElement } from 'react';
import { PERMISSION_NAMES, type PermissionId } from '../../app/domain/permissions/permission';
import type { FakePermissions } from '../../test/fakes/fakePermissions';

interface PermissionCheckboxProps {
  permissions: FakePermissions;
  permissionId: PermissionId;
}

export function PermissionCheckbox({
  permissions,
  permissionId,
}: PermissionCheckboxProps): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        checked={permissions.hasPermission(permissionId)}
        onChange={(event) => permissions.setGranted(permissionId, event.target.checked)}
      />{' '}
      {PERMISSION_NAMES[permissionId]}
    </label>
  );
}
