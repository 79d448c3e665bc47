import type { ReactElement } from 'react';
import { usePermission } from '../../../hooks/usePermission';
import { PermissionNotice } from '../../common/PermissionNotice';

const MESSAGES = {
  notifications: 'Notifications are off, so reminders will not appear.',
  exactAlarms: 'Exact alarms are off, so reminders may arrive late.',
};

/** Shows one missing permission at a time: a reminder that cannot appear cannot be late. */
export function ReminderPermissionNotice(): ReactElement {
  const permissionId = usePermission('notifications').isGranted ? 'exactAlarms' : 'notifications';
  return <PermissionNotice permissionId={permissionId} message={MESSAGES[permissionId]} />;
}
