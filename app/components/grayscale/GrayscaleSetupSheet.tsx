import type { ReactElement } from 'react';
import { usePermission } from '../../hooks/usePermission';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { GrayscaleSetup } from './GrayscaleSetup';

interface GrayscaleSetupSheetProps {
  onOpenGuide(): void;
  onClose(): void;
}

export function GrayscaleSetupSheet({
  onOpenGuide,
  onClose,
}: GrayscaleSetupSheetProps): ReactElement {
  const { isGranted } = usePermission('grayscale');
  return (
    <Sheet title="Set up grayscale" subtitle="You only need to do this once." onClose={onClose}>
      <GrayscaleSetup />
      {isGranted ? (
        <Button label="Done" onPress={onClose} />
      ) : (
        <Button
          variant="plain"
          icon="book-outline"
          label="Read the full guide"
          onPress={onOpenGuide}
        />
      )}
    </Sheet>
  );
}
