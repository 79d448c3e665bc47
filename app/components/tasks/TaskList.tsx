import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import type { Task } from '../../domain/tasks/task';
import type { TaskGroups } from '../../domain/tasks/taskOrder';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppFlashList } from '../common/AppFlashList';
import { SNACKBAR_CLEARANCE } from '../common/SnackbarHost';
import { DoneTasksHeader } from './DoneTasksHeader';
import { TaskRow } from './TaskRow';
import { TasksEmptyState } from './TasksEmptyState';

const DONE_HEADER_ITEM = 'doneHeader';

type ListItem = Task | typeof DONE_HEADER_ITEM;

interface TaskListProps {
  groups: TaskGroups;
  /** The list scrolls to this task whenever the id changes. */
  revealedTaskId: string | null;
  onEdit(taskId: string): void;
}

function isTask(item: ListItem | undefined): item is Task {
  return typeof item === 'object';
}

function buildListItems({ openTasks, doneTasks }: TaskGroups): ListItem[] {
  return doneTasks.length === 0 ? openTasks : [...openTasks, DONE_HEADER_ITEM, ...doneTasks];
}

export function TaskList({ groups, revealedTaskId, onEdit }: TaskListProps): ReactElement {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const items = useMemo(() => buildListItems(groups), [groups]);
  const { openTasks, doneTasks } = groups;

  const scrollToTask = useEffectEvent((taskId: string | null) => {
    const index = openTasks.findIndex((task) => task.id === taskId);
    if (index >= 0) {
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
    }
  });
  useEffect(() => scrollToTask(revealedTaskId), [revealedTaskId]);

  function renderItem({ item, index }: ListRenderItemInfo<ListItem>): ReactElement {
    if (!isTask(item)) {
      return <DoneTasksHeader />;
    }
    return (
      <TaskRow
        task={item}
        isFirst={!isTask(items[index - 1])}
        isLast={!isTask(items[index + 1])}
        onEdit={onEdit}
      />
    );
  }

  return (
    <AppFlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => (isTask(item) ? item.id : item)}
      getItemType={(item) => (isTask(item) ? 'task' : item)}
      renderItem={renderItem}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        openTasks.length === 0 ? <TasksEmptyState hasDoneTasks={doneTasks.length > 0} /> : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SIZES.gutter, paddingBottom: SNACKBAR_CLEARANCE + SPACING.lg },
});
