import type { ReactElement } from 'react';
import { PermissionNotice } from '../common/PermissionNotice';

const MESSAGES = {
  notifications: 'Notifications are off, so you will get no alert when time is up.',
  exactAlarms: 'Exact alarms are off, so the alert may arrive late.',
};

export function FocusPermissionNotices(): ReactElement {
  return (
    <>
      <PermissionNotice permissionId="notifications" message={MESSAGES.notifications} />
      <PermissionNotice permissionId="exactAlarms" message={MESSAGES.exactAlarms} />
    </>
  );
}
