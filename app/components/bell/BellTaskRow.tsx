import type { ReactElement } from 'react';
import type { TaskBellItem } from '../../domain/bell/bellItems';
import { describeDueDate } from '../../domain/tasks/taskText';
import { useTask } from '../../hooks/tasks/useTask';
import { useTaskActions } from '../../hooks/tasks/useTaskActions';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useSystemState';
import { useAppNavigation } from '../../navigation/routes';
import { type BellItemRowProps, BellRow } from './BellRow';

export function BellTaskRow({ item, onClose }: BellItemRowProps<TaskBellItem>): ReactElement {
  const { id: taskId, dueDate } = item.task;
  const navigation = useAppNavigation();
  const locale = useLocale();
  const today = useToday();
  const { toggleTaskWithUndo } = useTaskActions();
  // A retained item holds the task as it was before its completion.
  const task = useTask(taskId) ?? item.task;
  const dueText = dueDate === today ? 'Due today' : describeDueDate(dueDate, today, locale);

  function openTask(): void {
    onClose();
    navigation.navigate('Tasks', { taskId });
  }

  return (
    <BellRow
      icon="calendar-clear-outline"
      title={task.title}
      subtitle={task.done ? 'Done' : dueText}
      isResolved={task.done}
      action={{
        icon: 'checkmark',
        label: `${task.done ? 'Reopen' : 'Complete'} ${task.title}`,
        onPress: () => toggleTaskWithUndo(task),
      }}
      onOpen={openTask}
    />
  );
}
