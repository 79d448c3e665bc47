import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { getClockText } from '../../domain/appearance/clockText';
import { type Dot, DOT_ROW_COUNT, getDotMatrix } from '../../domain/appearance/dotMatrix';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../theme/theme';
import type { ClockFaceProps } from './clockFaceProps';
import { DayPeriodRow } from './DayPeriodRow';

const CELL_SIZE_RATIO = 0.108;
/** In cells. */
const DOT_RADIUS = 0.43;
/** One empty row above the digits and one below. */
const PADDED_ROW_COUNT = DOT_ROW_COUNT + 2;
const UNLIT_OPACITY = 0.1;

/** One path for all of `dots`, since each SVG element is a native view. */
function getDotsPath(dots: Dot[]): string {
  const arc = `a${DOT_RADIUS} ${DOT_RADIUS} 0 1 0`;
  const circle = `m${-DOT_RADIUS} 0${arc} ${2 * DOT_RADIUS} 0${arc} ${-2 * DOT_RADIUS} 0`;
  return dots.map(({ column, row }) => `M${column + 0.5} ${row + 0.5}${circle}`).join('');
}

export function DotMatrixClock({ time, size }: ClockFaceProps): ReactElement {
  const { accent } = useTheme().colors;
  const text = getClockText(time, useLocale());
  const { dots, columnCount } = getDotMatrix(`${text.hour}:${text.minute}`);
  const cellSize = size * CELL_SIZE_RATIO;
  return (
    <DayPeriodRow text={text} size={size}>
      <Svg
        width={columnCount * cellSize}
        height={PADDED_ROW_COUNT * cellSize}
        viewBox={`0 -1 ${columnCount} ${PADDED_ROW_COUNT}`}
      >
        <Path d={getDotsPath(dots)} fill={accent} fillOpacity={UNLIT_OPACITY} />
        <Path d={getDotsPath(dots.filter((dot) => dot.isLit))} fill={accent} />
      </Svg>
    </DayPeriodRow>
  );
}
