import type { ReactElement } from 'react';
import { usePermission } from '../../hooks/usePermission';
import { PermissionNotice } from '../common/PermissionNotice';

const MESSAGES = {
  notifications: 'Notifications are off, so the timer ends silently.',
  exactAlarms: 'Exact alarms are off, so the alert may arrive late.',
};

/** Shows one missing permission at a time: exact alarms matter only once an alert can appear. */
export function FocusPermissionNotice(): ReactElement {
  const canNotify = usePermission('notifications').isGranted;
  const permissionId = canNotify ? 'exactAlarms' : 'notifications';
  return <PermissionNotice permissionId={permissionId} message={MESSAGES[permissionId]} />;
}
