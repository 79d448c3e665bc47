import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Task } from '../../domain/tasks/task';
import { describeTask, formatDueDate } from '../../domain/tasks/taskText';
import type { DateKey } from '../../domain/time/calendar';
import { useTaskActions } from '../../hooks/tasks/useTaskActions';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useSystemState';
import { useAppNavigation } from '../../navigation/routes';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { CheckCircle } from '../common/CheckCircle';
import { PressableScale } from '../common/PressableScale';
import { WIDGET_ROW_HEIGHT, WIDGET_TEXT_PROPS } from '../common/widgetRow';
import { TaskTitle } from './TaskTitle';

interface TasksWidgetRowProps {
  task: Task;
  /** The open tasks that have no row. Above 0, a link to them replaces the due date. */
  overflowCount: number;
}

function DueDateText({ dueDate, today }: { dueDate: DateKey; today: DateKey }): ReactElement {
  const locale = useLocale();
  const isOverdue = dueDate < today;
  return (
    <AppText
      {...WIDGET_TEXT_PROPS}
      variant="small"
      colorRole={isOverdue ? 'error' : 'secondaryText'}
    >
      {isOverdue ? 'Overdue' : formatDueDate(dueDate, today, locale)}
    </AppText>
  );
}

export function TasksWidgetRow({ task, overflowCount }: TasksWidgetRowProps): ReactElement {
  const styles = useStyles();
  const { accent } = useTheme().colors;
  const navigation = useAppNavigation();
  const locale = useLocale();
  const today = useToday();
  const { toggleTaskWithUndo } = useTaskActions();
  const dueDate = task.done || overflowCount > 0 ? null : task.dueDate;

  return (
    <View style={styles.row}>
      <PressableScale
        role="checkbox"
        aria-checked={task.done}
        aria-label={describeTask(task, today, locale)}
        onPress={() => toggleTaskWithUndo(task)}
        style={styles.checkbox}
      >
        <CheckCircle isChecked={task.done} color={accent} />
        <TaskTitle {...WIDGET_TEXT_PROPS} task={task} style={styles.title} />
        {dueDate !== null && <DueDateText dueDate={dueDate} today={today} />}
      </PressableScale>
      {overflowCount > 0 && (
        <PressableScale
          accessibilityHint="Opens Tasks"
          onPress={() => navigation.navigate('Tasks')}
          style={styles.overflowButton}
        >
          <View style={styles.separator} />
          <AppText {...WIDGET_TEXT_PROPS} variant="smallStrong" colorRole="secondaryText">
            {`+${locale.formatNumber(overflowCount)} more`}
          </AppText>
        </PressableScale>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { height: WIDGET_ROW_HEIGHT, flexDirection: 'row', gap: SPACING.md },
  checkbox: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  overflowButton: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  separator: { width: 1, height: SPACING.xl, backgroundColor: colors.border },
}));
