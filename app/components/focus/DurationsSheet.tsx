import type { ReactElement } from 'react';
import { useDurationsForm } from '../../hooks/focus/useDurationsForm';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { DurationFields } from './DurationFields';

export function DurationsSheet({ onClose }: { onClose(): void }): ReactElement {
  const form = useDurationsForm();
  return (
    <Sheet
      title="Durations"
      subtitle="Changes apply from the next work or break."
      onClose={onClose}
    >
      <DurationFields form={form} />
      <Button label="Done" onPress={() => form.submitForm(onClose)} />
    </Sheet>
  );
}
