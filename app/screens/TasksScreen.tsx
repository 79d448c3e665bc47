import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Header } from '../components/common/Header';
import { Screen } from '../components/common/Screen';
import { AddTaskField } from '../components/tasks/AddTaskField';
import { TaskEditorSheet } from '../components/tasks/TaskEditorSheet';
import { TaskList } from '../components/tasks/TaskList';
import { useTasksScreen } from '../hooks/tasks/useTasksScreen';
import { useLocale } from '../hooks/useLocale';
import { useSwipeGesture } from '../hooks/useSwipeGesture';
import type { ScreenProps } from '../navigation/routes';

export function TasksScreen({ navigation, route }: ScreenProps<'Tasks'>): ReactElement {
  const { formatNumber } = useLocale();
  const swipeGesture = useSwipeGesture({ right: () => navigation.popTo('Home') });
  const { groups, editedTask, addedTaskId, setAddedTaskId, openEditor, closeEditor } =
    useTasksScreen(route.params?.taskId);
  const openCount = groups.openTasks.length;
  const detail = openCount > 0 ? `${formatNumber(openCount)} open` : undefined;

  return (
    <>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.gestureArea}>
          <Screen header={<Header title="Tasks" detail={detail} />}>
            <AddTaskField shouldFocus={route.params?.shouldFocusInput} onAdded={setAddedTaskId} />
            <TaskList groups={groups} revealedTaskId={addedTaskId} onEdit={openEditor} />
          </Screen>
        </View>
      </GestureDetector>
      {editedTask && (
        <TaskEditorSheet key={editedTask.id} task={editedTask} onClose={closeEditor} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  gestureArea: { flex: 1 },
});
