import type { ReactElement } from 'react';
import { PermissionNotice } from '../../common/PermissionNotice';

/** Renders one notice per missing permission, as siblings that take the parent's `gap`. */
export function ReminderPermissionNotices(): ReactElement {
  return (
    <>
      <PermissionNotice
        permissionId="notifications"
        message="Notifications are off, so reminders will not appear."
      />
      <PermissionNotice
        permissionId="exactAlarms"
        message="Exact alarms are off, so reminders may arrive late."
      />
    </>
  );
}
