import type { ReactElement } from 'react';
import { useTaskActions } from '../../hooks/tasks/useTaskActions';
import { SectionTitle } from '../common/SectionTitle';
import { TextButton } from '../common/TextButton';

export function DoneTasksHeader(): ReactElement {
  const { clearDoneTasks } = useTaskActions();
  return (
    <SectionTitle
      title="Done"
      action={
        <TextButton
          label="Clear"
          accessibilityLabel="Clear done tasks"
          colorRole="secondaryText"
          onPress={clearDoneTasks}
        />
      }
    />
  );
}
