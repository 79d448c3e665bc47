import type { ReactElement } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import type { Task } from '../../domain/tasks/task';
import { AppText } from '../common/AppText';

export function TaskTitle({ task, style, ...textProps }: TextProps & { task: Task }): ReactElement {
  return (
    <AppText
      {...textProps}
      colorRole={task.done ? 'secondaryText' : 'text'}
      style={[task.done && styles.done, style]}
    >
      {task.title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  done: { textDecorationLine: 'line-through' },
});
