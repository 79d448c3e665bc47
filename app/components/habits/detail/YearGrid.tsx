import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, type PathProps } from 'react-native-svg';
import type { HabitWeek } from '../../../domain/habits/habitDetail';
import { DAYS_PER_WEEK } from '../../../domain/time/calendar';
import { useLocale } from '../../../hooks/useLocale';
import { applyAlpha, getTrackColor } from '../../../theme/colorUtilities';
import { useTheme } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { type DayAppearance, getPartialFillColor } from './dayAppearance';
import { buildCellPaths, CELL_PITCH, listMonthOffsets } from './yearGridGeometry';

const EMPTY_CELL_ALPHA = 0.04;
/** A month that starts nearer than this to the right edge has its label aligned to that edge. */
const MONTH_LABEL_WIDTH = 3 * CELL_PITCH;
const MAX_FONT_SCALE = 1.2;

export function YearGrid({ weeks, color }: { weeks: HabitWeek[]; color: string }): ReactElement {
  const { colors } = useTheme();
  const { formatDate } = useLocale();
  const width = weeks.length * CELL_PITCH;
  const pathPropsByAppearance: Record<DayAppearance, PathProps> = {
    done: { fill: color },
    partial: { fill: getPartialFillColor(color) },
    missed: { fill: getTrackColor(colors.text) },
    skipped: { fill: 'none', stroke: colors.outline, strokeDasharray: '2 2' },
    notDue: { fill: colors.outline },
    empty: { fill: applyAlpha(colors.text, EMPTY_CELL_ALPHA) },
  };

  return (
    <View aria-hidden style={styles.grid}>
      <Svg width={width} height={DAYS_PER_WEEK * CELL_PITCH}>
        {[...buildCellPaths(weeks)].map(([appearance, path]) => (
          <Path key={appearance} d={path} {...pathPropsByAppearance[appearance]} />
        ))}
      </Svg>
      {listMonthOffsets(weeks).map(({ date, offset }) => (
        <AppText
          key={date}
          variant="caption"
          colorRole="secondaryText"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.monthLabel,
            width - offset < MONTH_LABEL_WIDTH ? { right: 0 } : { left: offset },
          ]}
        >
          {formatDate(date, 'monthShort')}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingBottom: SPACING.xl },
  monthLabel: { position: 'absolute', bottom: 0 },
});
