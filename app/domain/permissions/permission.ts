export const PERMISSION_IDS = [
  'homeRole',
  'notifications',
  'exactAlarms',
  'usageAccess',
  'accessibility',
  'grayscale',
] as const;

export type PermissionId = (typeof PERMISSION_IDS)[number];

export const PERMISSION_NAMES: Record<PermissionId, string> = {
  homeRole: 'Default home app',
  notifications: 'Notifications',
  exactAlarms: 'Exact alarms',
  usageAccess: 'Usage access',
  accessibility: 'Accessibility',
  grayscale: 'Grayscale',
};

export function isPermissionOptional(permissionId: PermissionId): boolean {
  return permissionId === 'accessibility' || permissionId === 'grayscale';
}
