import { useState } from 'react';
import { useStore } from 'zustand';
import { PERMISSION_IDS, type PermissionId } from '../../domain/permissions/permission';
import { useAppNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/runtimeContext';
import { usePermissionRequest } from '../permissions/usePermissionRequest';
import { useOpenSystemSettings, usePermission } from '../usePermission';

export interface PermissionRowState {
  permissionId: PermissionId;
  isGranted: boolean;
  /** Opens the page or sheet where the permission is changed. */
  onOpen(): void;
}

interface PermissionsSectionState {
  rows: PermissionRowState[];
  hasUsageRequestFailed: boolean;
  isGrayscaleSheetOpen: boolean;
  closeGrayscaleSheet(): void;
  openGrayscaleGuide(): void;
}

export function usePermissionsSection(): PermissionsSectionState {
  const navigation = useAppNavigation();
  const grantsById = useStore(useRuntime().stores.permissions);
  const openSystemSettings = useOpenSystemSettings();
  const homeRole = usePermission('homeRole');
  const notifications = usePermission('notifications');
  const exactAlarms = usePermission('exactAlarms');
  const usageAccess = usePermissionRequest('usageAccess');
  const [isGrayscaleSheetOpen, setIsGrayscaleSheetOpen] = useState(false);

  const handlersById: Record<PermissionId, () => void> = {
    // Android's role dialog closes immediately for the app that already holds the role.
    homeRole: homeRole.isGranted ? () => openSystemSettings('homeApp') : homeRole.requestPermission,
    notifications: notifications.requestPermission,
    exactAlarms: exactAlarms.requestPermission,
    usageAccess: usageAccess.requestPermission,
    accessibility: () => navigation.navigate('AccessibilityDisclosure'),
    grayscale: () => setIsGrayscaleSheetOpen(true),
  };

  function closeGrayscaleSheet(): void {
    setIsGrayscaleSheetOpen(false);
  }

  function openGrayscaleGuide(): void {
    closeGrayscaleSheet();
    navigation.navigate('GuideTopic', { topicId: 'grayscale' });
  }

  return {
    rows: PERMISSION_IDS.map((permissionId) => ({
      permissionId,
      isGranted: grantsById[permissionId] === true,
      onOpen: handlersById[permissionId],
    })),
    hasUsageRequestFailed: usageAccess.hasFailed,
    isGrayscaleSheetOpen,
    closeGrayscaleSheet,
    openGrayscaleGuide,
  };
}
