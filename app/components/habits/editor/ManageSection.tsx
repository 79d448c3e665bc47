import type { ReactElement } from 'react';
import { WATER_HABIT_ID } from '../../../domain/habits/waterHabit';
import { useHabitDeletion } from '../../../hooks/habits/editor/useHabitDeletion';
import { useHabitPause } from '../../../hooks/habits/useHabitPause';
import { ListCard } from '../../common/ListCard';
import { ListRow, type ListRowProps } from '../../common/ListRow';
import { SectionTitle } from '../../common/SectionTitle';
import { DeleteHabitSheet } from './DeleteHabitSheet';

const PAUSE_ROW: ListRowProps = {
  icon: 'pause-circle-outline',
  title: 'Pause habit',
  subtitle: 'Keeps its history and silences reminders',
};

const RESUME_ROW: ListRowProps = {
  icon: 'play-circle-outline',
  title: 'Resume habit',
  subtitle: 'Paused for now, so reminders are silent',
};

interface ManageSectionProps {
  habitId: string;
  closeEditor(screenCount: number): void;
}

export function ManageSection({ habitId, closeEditor }: ManageSectionProps): ReactElement {
  const { isPaused, togglePause } = useHabitPause(habitId);
  const { pendingDeletion, requestDeletion, cancelDeletion, confirmDeletion } = useHabitDeletion(
    habitId,
    closeEditor,
  );
  return (
    <>
      <SectionTitle title="Manage" />
      <ListCard>
        <ListRow {...(isPaused ? RESUME_ROW : PAUSE_ROW)} onPress={togglePause} />
        {habitId !== WATER_HABIT_ID && (
          <ListRow
            icon="trash-outline"
            title="Delete habit"
            colorRole="error"
            onPress={requestDeletion}
          />
        )}
      </ListCard>
      {pendingDeletion && (
        <DeleteHabitSheet
          {...pendingDeletion}
          onConfirm={confirmDeletion}
          onCancel={cancelDeletion}
        />
      )}
    </>
  );
}
