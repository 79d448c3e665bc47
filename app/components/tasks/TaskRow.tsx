import { memo, type ReactElement } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { Task } from '../../domain/tasks/task';
import { describeTask } from '../../domain/tasks/taskText';
import { useSwipeToDelete } from '../../hooks/tasks/useSwipeToDelete';
import { useTaskActions } from '../../hooks/tasks/useTaskActions';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useSystemState';
import { getForegroundColor } from '../../theme/colorUtilities';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { SIZES, SPACING } from '../../theme/tokens';
import { CardSegment } from '../common/CardSegment';
import { CheckCircle } from '../common/CheckCircle';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { DueDateLabel } from './DueDateLabel';
import { TaskTitle } from './TaskTitle';

const ACCESSIBILITY_ACTIONS = [
  { name: 'longpress', label: 'Edit' },
  { name: 'delete', label: 'Delete' },
];

interface TaskRowProps {
  task: Task;
  isFirst: boolean;
  isLast: boolean;
  onEdit(taskId: string): void;
}

export const TaskRow = memo(function TaskRow({
  task,
  isFirst,
  isLast,
  onEdit,
}: TaskRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const locale = useLocale();
  const today = useToday();
  const { toggleTask, deleteTask } = useTaskActions();
  const swipe = useSwipeToDelete(task.id, () => deleteTask(task));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'delete') {
      deleteTask(task);
    } else {
      onEdit(task.id);
    }
  }

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.swipeArea}>
          <Animated.View style={[styles.deleteBackground, swipe.backgroundStyle]}>
            <Icon name="trash-outline" color={getForegroundColor(colors.error)} />
          </Animated.View>
          <Animated.View style={[styles.content, swipe.contentStyle]}>
            <PressableScale
              role="checkbox"
              aria-checked={task.done}
              aria-label={describeTask(task, today, locale)}
              accessibilityActions={ACCESSIBILITY_ACTIONS}
              onAccessibilityAction={handleAccessibilityAction}
              onPress={() => toggleTask(task)}
              onLongPress={() => onEdit(task.id)}
              style={styles.checkbox}
            >
              <CheckCircle isChecked={task.done} />
              <View style={styles.text}>
                <TaskTitle task={task} />
                {!task.done && task.dueDate !== null && (
                  <DueDateLabel dueDate={task.dueDate} today={today} />
                )}
              </View>
            </PressableScale>
          </Animated.View>
        </View>
      </GestureDetector>
    </CardSegment>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  // Extends over the card's padding, so that a swipe reveals the background edge to edge.
  swipeArea: { marginHorizontal: -SPACING.lg },
  deleteBackground: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.xl,
    backgroundColor: colors.error,
  },
  content: { paddingHorizontal: SPACING.lg, backgroundColor: colors.card },
  checkbox: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
}));
