import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type DayStatus, getDayProgress, type HabitDay } from '../../../domain/habits/habitDay';
import { getDayOfMonth } from '../../../domain/time/calendar';
import { useLocale } from '../../../hooks/useLocale';
import { useToday } from '../../../hooks/useSystemState';
import { getForegroundColor } from '../../../theme/colorUtilities';
import { createThemedStyles } from '../../../theme/theme';
import { RADII, SIZES, SMALL_CONTROL_PRESSED_SCALE } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { PressableScale } from '../../common/PressableScale';
import { APPEARANCES_BY_STATUS } from './dayAppearance';
import { DayBackground } from './DayBackground';

const CELL_MARGIN = 3;
const MAX_FONT_SCALE = 1.3;
const STATUS_LABELS: Record<DayStatus, string> = {
  done: 'done',
  partial: 'partly done',
  pending: 'nothing logged yet',
  missed: 'missed',
  skipped: 'skipped',
  paused: 'paused',
  unscheduled: 'not scheduled',
  beforeStart: 'before you started',
  future: 'upcoming',
};

interface CalendarDayCellProps {
  day: HabitDay;
  color: string;
  onPress(): void;
}

export function CalendarDayCell({ day, color, onPress }: CalendarDayCellProps): ReactElement {
  const styles = useStyles();
  const { formatDate, formatNumber } = useLocale();
  const { date, status, count, target } = day;
  const isToday = date === useToday();
  const isFuture = status === 'future';
  const labelParts = [
    formatDate(date, 'weekdayMonthDay'),
    isToday && 'today',
    STATUS_LABELS[status],
    count > 0 && `${formatNumber(count)} / ${formatNumber(target)}`,
  ];

  return (
    <PressableScale
      aria-label={labelParts.filter(Boolean).join(', ')}
      disabled={isFuture}
      pressedScale={SMALL_CONTROL_PRESSED_SCALE}
      onPress={onPress}
      style={styles.cell}
    >
      {isToday && <View style={styles.todayOutline} />}
      <View style={styles.content}>
        <DayBackground
          appearance={APPEARANCES_BY_STATUS[status]}
          progress={getDayProgress(day)}
          color={color}
        />
        <AppText
          isCentered
          variant={isFuture ? 'small' : 'smallStrong'}
          colorRole={isToday || status === 'partial' ? 'text' : 'secondaryText'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={status === 'done' && { color: getForegroundColor(color) }}
        >
          {formatNumber(getDayOfMonth(date))}
        </AppText>
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // A future day is disabled, but its number must stay legible.
  cell: { height: SIZES.touchTarget, opacity: 1 },
  content: { flex: 1, justifyContent: 'center', margin: CELL_MARGIN },
  todayOutline: {
    position: 'absolute',
    inset: -1,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.text,
  },
}));
