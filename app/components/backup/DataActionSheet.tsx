import type { ReactElement } from 'react';
import type { DataActions } from '../../hooks/backup/useDataActions';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { ResetSheet } from './ResetSheet';
import { RestoreSheet } from './RestoreSheet';

export function DataActionSheet({
  sheet,
  confirmRestore,
  confirmReset,
  saveBackup,
  closeSheet,
}: DataActions): ReactElement | null {
  if (sheet === null) {
    return null;
  }
  if (sheet.type === 'restore') {
    return <RestoreSheet backup={sheet.backup} onConfirm={confirmRestore} onCancel={closeSheet} />;
  }
  if (sheet.type === 'reset') {
    return <ResetSheet onBackUp={saveBackup} onConfirm={confirmReset} onCancel={closeSheet} />;
  }
  return (
    <Sheet title={sheet.title} onClose={closeSheet}>
      <AppText role="alert">{sheet.message}</AppText>
      <AppText colorRole="secondaryText">Your data on this phone has not changed.</AppText>
      <Button label="OK" onPress={closeSheet} />
    </Sheet>
  );
}
