import type { ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardChangesSheetProps {
  message: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Confirms closing a form that has unsaved input. */
export function DiscardChangesSheet(props: DiscardChangesSheetProps): ReactElement {
  return (
    <ConfirmSheet
      {...props}
      isDestructive
      title="Discard changes?"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
    />
  );
}
