import type { ReactElement } from 'react';
import { usePermission } from '../../hooks/usePermission';
import { Notice } from './Notice';

const PERMISSION_DETAILS = {
  notifications: { icon: 'notifications-off-outline', name: 'notifications' },
  exactAlarms: { icon: 'alarm-outline', name: 'exact alarms' },
} as const;

interface PermissionNoticeProps {
  permissionId: keyof typeof PERMISSION_DETAILS;
  /** Says what will not work without the permission. */
  message: string;
}

/** Renders nothing while the permission is granted. */
export function PermissionNotice({
  permissionId,
  message,
}: PermissionNoticeProps): ReactElement | null {
  const { isGranted, requestPermission } = usePermission(permissionId);
  if (isGranted) {
    return null;
  }
  const { icon, name } = PERMISSION_DETAILS[permissionId];
  return (
    <Notice
      icon={icon}
      message={message}
      actionLabel="Turn on"
      actionAccessibilityLabel={`Turn on ${name}`}
      onAction={requestPermission}
    />
  );
}
