import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { UNAVAILABLE_DAY_TEXT } from '../../domain/habits/habitDayText';
import { getOverallProgress } from '../../domain/habits/habitsOverview';
import { type DateKey, getDayOfMonth } from '../../domain/time/calendar';
import { useFullDateLabel } from '../../hooks/habits/useFullDateLabel';
import { useIsDayUnavailable } from '../../hooks/habits/useLogFailure';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useSystemState';
import { useRuntime } from '../../runtime/runtimeContext';
import { getTrackColor } from '../../theme/colorUtilities';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { PressableScale } from '../common/PressableScale';
import { ProgressRing } from '../common/ProgressRing';

const RING_SIZE = 36;
const RING_STROKE_WIDTH = 3;
/** Seven cells share the width, so their text cannot grow further. */
const MAX_FONT_SCALE = 1.2;

interface DateSelectorCellProps {
  date: DateKey;
  width: number;
  isSelected: boolean;
  onSelect(date: DateKey): void;
}

export const DateSelectorCell = memo(function DateSelectorCell({
  date,
  width,
  isSelected,
  onSelect,
}: DateSelectorCellProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatDate, formatNumber, formatPercent } = useLocale();
  const { stores } = useRuntime();
  const today = useToday();
  const dateLabel = useFullDateLabel(date);
  const isUnavailable = useIsDayUnavailable(date);
  const habits = useStore(stores.habits, (state) => state.data);
  const progress = useStore(stores.habitLogs, (state) =>
    getOverallProgress(habits, state.logsByMonth, date, today),
  );
  const progressLabel = progress === null ? 'nothing due' : `${formatPercent(progress)} done`;

  return (
    <PressableScale
      role="radio"
      aria-label={`${dateLabel}, ${isUnavailable ? UNAVAILABLE_DAY_TEXT : progressLabel}`}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={[styles.cell, { width }, isSelected && styles.selectedCell]}
    >
      <AppText
        variant={isSelected || date === today ? 'captionStrong' : 'caption'}
        colorRole={isSelected ? 'onPrimary' : 'secondaryText'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {date === today ? 'Today' : formatDate(date, 'weekdayShort')}
      </AppText>
      <ProgressRing
        fraction={progress ?? 0}
        size={RING_SIZE}
        strokeWidth={RING_STROKE_WIDTH}
        color={isSelected ? colors.onPrimary : colors.accent}
        trackColor={getTrackColor(isSelected ? colors.onPrimary : colors.text)}
      >
        <AppText
          variant="smallStrong"
          colorRole={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatNumber(getDayOfMonth(date))}
        </AppText>
      </ProgressRing>
    </PressableScale>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  selectedCell: { backgroundColor: colors.primary },
}));
