import type { ReactElement } from 'react';
import { selectPlural } from '../../../domain/common/text';
import type { PendingDeletion } from '../../../hooks/habits/editor/useHabitDeletion';
import { useLocale } from '../../../hooks/useLocale';
import { ConfirmSheet } from '../../common/ConfirmSheet';

interface DeleteHabitSheetProps extends PendingDeletion {
  onConfirm(): void;
  onCancel(): void;
}

export function DeleteHabitSheet({
  habitName,
  loggedDayCount,
  onConfirm,
  onCancel,
}: DeleteHabitSheetProps): ReactElement {
  const { formatNumber } = useLocale();
  const dayCountText = `${formatNumber(loggedDayCount)} ${selectPlural(loggedDayCount, 'day')}`;
  const message =
    loggedDayCount === 0
      ? 'It has no history yet. This cannot be undone.'
      : `This also deletes ${dayCountText} of history, and cannot be undone. To keep the history, pause the habit instead.`;
  return (
    <ConfirmSheet
      isDestructive
      title={`Delete “${habitName}”?`}
      message={message}
      confirmLabel="Delete"
      cancelLabel="Keep"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
