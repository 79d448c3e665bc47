import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { type DataActionId, useDataActions } from '../../hooks/backup/useDataActions';
import { useRuntime } from '../../runtime/runtimeContext';
import { useTheme } from '../../theme/theme';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { SectionTitle } from '../common/SectionTitle';
import { DataActionSheet } from './DataActionSheet';
import { SnapshotOffer } from './SnapshotOffer';

export function DataSection(): ReactElement {
  const { dailySnapshot } = useRuntime();
  const hasSnapshotFailed = useStore(dailySnapshot, (state) => state.hasFailed);
  const { colors } = useTheme();
  const actions = useDataActions();

  function renderProgress(actionId: DataActionId): ReactNode {
    const isRunning = actions.runningActionId === actionId;
    return isRunning && <ActivityIndicator aria-label="In progress" color={colors.secondaryText} />;
  }

  return (
    <>
      <SectionTitle title="Your data" />
      <SnapshotOffer />
      {hasSnapshotFailed && (
        <Notice
          colorRole="error"
          message="Today’s safety copy could not be saved. Your phone may be out of space."
          actionLabel="Retry"
          actionAccessibilityLabel="Retry safety copy"
          onAction={dailySnapshot.saveIfDue}
        />
      )}
      <ListCard>
        <ListRow
          icon="download-outline"
          title="Back up"
          subtitle="Save everything to a folder you choose"
          trailing={renderProgress('backup')}
          onPress={actions.saveBackup}
        />
        <ListRow
          icon="folder-open-outline"
          title="Restore"
          subtitle="Replace your data with a backup"
          trailing={renderProgress('restore')}
          onPress={actions.reviewBackupFile}
        />
        <ListRow
          icon="document-text-outline"
          title="Export habit history"
          subtitle="A CSV file for spreadsheets"
          trailing={renderProgress('export')}
          onPress={actions.saveHabitHistory}
        />
        <ListRow
          icon="trash-outline"
          title="Reset"
          subtitle="Delete everything and start over"
          colorRole="error"
          trailing={renderProgress('reset')}
          onPress={actions.requestReset}
        />
      </ListCard>
      <DataActionSheet {...actions} />
    </>
  );
}
