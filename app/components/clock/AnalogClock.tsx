import type { ReactElement } from 'react';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { HOURS_PER_HALF_DAY } from '../../domain/appearance/clockText';
import { MINUTES_PER_HOUR, toMinuteOfDay } from '../../domain/time/timeOfDay';
import { useTheme } from '../../theme/theme';
import type { ClockFaceProps } from './clockFaceProps';

const DIAMETER_RATIO = 1.7;
const DIAL_OPACITY = 0.7;
const HOURS_PER_QUADRANT = 3;
/** Radii and widths in a view box of 100 by 100. */
const MAJOR_TICK = { innerRadius: 37, outerRadius: 44, width: 2.4 };
const MINOR_TICK = { innerRadius: 41, outerRadius: 44, width: 1.2 };
const HOUR_HAND = { innerRadius: 0, outerRadius: 23, width: 5 };
const MINUTE_HAND = { innerRadius: 0, outerRadius: 35, width: 3 };

interface RadialLineProps {
  /** Clockwise from twelve o'clock; 1 is a full turn. */
  turns: number;
  shape: typeof MAJOR_TICK;
}

function RadialLine({
  turns,
  shape: { innerRadius, outerRadius, width },
}: RadialLineProps): ReactElement {
  const x = Math.sin(2 * Math.PI * turns);
  const y = -Math.cos(2 * Math.PI * turns);
  return (
    <Line
      x1={x * innerRadius}
      y1={y * innerRadius}
      x2={x * outerRadius}
      y2={y * outerRadius}
      strokeWidth={width}
    />
  );
}

export function AnalogClock({ time, size }: ClockFaceProps): ReactElement {
  const { accent, card, border } = useTheme().colors;
  const elapsedHours = toMinuteOfDay(time) / MINUTES_PER_HOUR;
  const diameter = size * DIAMETER_RATIO;
  return (
    <Svg width={diameter} height={diameter} viewBox="-50 -50 100 100">
      <Circle r={49.5} fill={card} fillOpacity={DIAL_OPACITY} stroke={border} strokeWidth={0.8} />
      <G stroke={accent} strokeLinecap="round">
        {Array.from({ length: HOURS_PER_HALF_DAY }, (_, hour) => (
          <RadialLine
            key={hour}
            turns={hour / HOURS_PER_HALF_DAY}
            shape={hour % HOURS_PER_QUADRANT === 0 ? MAJOR_TICK : MINOR_TICK}
          />
        ))}
        <RadialLine turns={elapsedHours / HOURS_PER_HALF_DAY} shape={HOUR_HAND} />
        <RadialLine turns={elapsedHours} shape={MINUTE_HAND} />
        <Circle r={3} fill={card} strokeWidth={2.4} />
      </G>
    </Svg>
  );
}
