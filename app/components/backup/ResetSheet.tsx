import type { ReactElement } from 'react';
import { useHasElapsed } from '../../hooks/backup/useHasElapsed';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

/** The confirm button can open under the finger, where a double tap on Reset would press it. */
const CONFIRM_DELAY_MS = 600;

interface ResetSheetProps {
  onBackUp(): void;
  onConfirm(): void;
  onCancel(): void;
}

export function ResetSheet({ onBackUp, onConfirm, onCancel }: ResetSheetProps): ReactElement {
  const canConfirm = useHasElapsed(CONFIRM_DELAY_MS);
  return (
    <Sheet title="Reset Tarn?" subtitle="All of this is deleted for good." onClose={onCancel}>
      <ListCard>
        <ListRow icon="leaf-outline" title="Habits, history and reminders" />
        <ListRow icon="checkmark-circle-outline" title="Tasks" />
        <ListRow icon="options-outline" title="Settings and app lists" />
        <ListRow icon="image-outline" title="Wallpaper photo and safety copy" />
      </ListCard>
      <AppText variant="small" colorRole="secondaryText">
        Focus and grayscale turn off. Your backup files are kept.
      </AppText>
      <Button
        variant="secondary"
        icon="download-outline"
        label="Back up first"
        onPress={onBackUp}
      />
      <ButtonRow
        secondary={{ label: 'Cancel', onPress: onCancel }}
        primary={{
          label: 'Delete everything',
          variant: 'destructive',
          isDisabled: !canConfirm,
          onPress: onConfirm,
        }}
      />
    </Sheet>
  );
}
