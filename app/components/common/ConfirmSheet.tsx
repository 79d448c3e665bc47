import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onCancel}>
      <AppText colorRole="secondaryText" style={styles.message}>
        {message}
      </AppText>
      <ButtonRow
        secondary={{ label: cancelLabel, onPress: onCancel }}
        primary={{
          label: confirmLabel,
          variant: isDestructive ? 'destructive' : 'primary',
          onPress: onConfirm,
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: -SPACING.sm, marginBottom: SPACING.sm },
});
