import type { ReactElement } from 'react';
import { View } from 'react-native';
import { sortByDueDate } from '../../domain/tasks/taskOrder';
import { useHomeTasks } from '../../hooks/tasks/useHomeTasks';
import { WidgetCard } from '../common/WidgetCard';
import { WIDGET_ROW_HEIGHT } from '../common/widgetRow';
import { TasksWidgetEmptyRow } from './TasksWidgetEmptyRow';
import { TasksWidgetRow } from './TasksWidgetRow';

export function TasksWidget({ rowCount }: { rowCount: number }): ReactElement {
  const tasks = sortByDueDate(useHomeTasks());
  const overflowCount = tasks.slice(rowCount).filter((task) => !task.done).length;
  return (
    <WidgetCard>
      <View style={{ height: rowCount * WIDGET_ROW_HEIGHT }}>
        {tasks.slice(0, rowCount).map((task, index) => (
          <TasksWidgetRow
            key={task.id}
            task={task}
            overflowCount={index === rowCount - 1 ? overflowCount : 0}
          />
        ))}
        {tasks.length < rowCount && <TasksWidgetEmptyRow />}
      </View>
    </WidgetCard>
  );
}
