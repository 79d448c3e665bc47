import { memo, type ReactElement } from 'react';
import Svg, { Path, type PathProps } from 'react-native-svg';
import type { HabitWeek } from '../../../domain/habits/habitDetail';
import { DAYS_PER_WEEK } from '../../../domain/time/calendar';
import { applyAlpha, getTrackColor } from '../../../theme/colorUtilities';
import { useTheme } from '../../../theme/theme';
import { type DayAppearance, getPartialFillColor } from './dayAppearance';
import { buildCellPaths, CELL_PITCH } from './yearGridGeometry';

const EMPTY_CELL_ALPHA = 0.04;

interface YearGridCellsProps {
  weeks: HabitWeek[];
  color: string;
}

export const YearGridCells = memo(function YearGridCells({
  weeks,
  color,
}: YearGridCellsProps): ReactElement {
  const { colors } = useTheme();
  const pathPropsByAppearance: Record<DayAppearance, PathProps> = {
    done: { fill: color },
    partial: { fill: getPartialFillColor(color) },
    missed: { fill: getTrackColor(colors.text) },
    skipped: { fill: 'none', stroke: colors.outline, strokeDasharray: '2 2' },
    notDue: { fill: colors.outline },
    empty: { fill: applyAlpha(colors.text, EMPTY_CELL_ALPHA) },
  };

  return (
    <Svg width={weeks.length * CELL_PITCH} height={DAYS_PER_WEEK * CELL_PITCH}>
      {[...buildCellPaths(weeks)].map(([appearance, path]) => (
        <Path key={appearance} d={path} {...pathPropsByAppearance[appearance]} />
      ))}
    </Svg>
  );
});
