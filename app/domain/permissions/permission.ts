export const PERMISSION_IDS = ['homeRole', 'notifications', 'exactAlarms'] as const;

export type PermissionId = (typeof PERMISSION_IDS)[number];
