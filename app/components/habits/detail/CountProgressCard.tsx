import type { ReactElement } from 'react';
import { type DayStatus, getDayProgress } from '../../../domain/habits/habitDay';
import { formatSingleUnit } from '../../../domain/habits/habitUnits';
import { useChangeHabitDay } from '../../../hooks/habits/useChangeHabitDay';
import { getTintColor } from '../../../theme/colorUtilities';
import { Icon, type IconName } from '../../common/Icon';
import { ProgressRing } from '../../common/ProgressRing';
import { DailyProgressCard, type ProgressCardProps } from './DailyProgressCard';

const RING_SIZE = 120;
const RING_STROKE_WIDTH = 11;
const ICON_SIZE = 44;
const ICONS_BY_STATUS: Partial<Record<DayStatus, IconName>> = {
  done: 'checkmark',
  skipped: 'play-skip-forward-outline',
  paused: 'pause-outline',
};

/** Today's card for every habit but water. */
export function CountProgressCard(props: ProgressCardProps): ReactElement {
  const { habit, color } = props;
  const { todayDay } = props.detail;
  const changeHabitDay = useChangeHabitDay();
  const logLabel = `Add ${formatSingleUnit(habit.unit)}`;
  const ring = (
    <ProgressRing
      fraction={getDayProgress(todayDay)}
      size={RING_SIZE}
      strokeWidth={RING_STROKE_WIDTH}
      color={color}
      trackColor={getTintColor(color)}
    >
      <Icon
        name={ICONS_BY_STATUS[todayDay.status] ?? `${habit.iconId}-outline`}
        size={ICON_SIZE}
        color={color}
      />
    </ProgressRing>
  );
  return (
    <DailyProgressCard
      {...props}
      illustration={ring}
      logButton={{ label: logLabel, accessibilityLabel: `${logLabel} to ${habit.name}` }}
      secondaryAction={{
        icon: 'checkmark-done',
        label: 'Complete today',
        isDisabled: todayDay.status === 'done',
        onPress: () => void changeHabitDay(habit, { type: 'complete' }),
      }}
    />
  );
}
