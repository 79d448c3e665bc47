import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '../components/common/EmptyState';
import { Header } from '../components/common/Header';
import { Screen } from '../components/common/Screen';
import { TextButton } from '../components/common/TextButton';
import { HabitDetailContent } from '../components/habits/detail/HabitDetailContent';
import type { ScreenProps } from '../navigation/routes';
import { useRuntime } from '../runtime/runtimeContext';

export function HabitDetailScreen({ navigation, route }: ScreenProps<'HabitDetail'>): ReactElement {
  const { habitId } = route.params;
  const habit = useStore(useRuntime().stores.habits, ({ data }) =>
    data.find(({ id }) => id === habitId),
  );

  if (habit === undefined) {
    return (
      <Screen header={<Header title="Habit" />}>
        <EmptyState
          icon="leaf-outline"
          title="This habit isn’t here"
          message="It may have been deleted."
          action={{ label: 'See your habits', onPress: () => navigation.popTo('Habits') }}
        />
      </Screen>
    );
  }

  const editButton = (
    <TextButton
      label="Edit"
      accessibilityLabel={`Edit ${habit.name}`}
      onPress={() => navigation.navigate('HabitEditor', { habitId })}
    />
  );
  return (
    <Screen header={<Header title={habit.name} action={editButton} />}>
      <HabitDetailContent habit={habit} />
    </Screen>
  );
}
