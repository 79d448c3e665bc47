import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getClockText } from '../../domain/appearance/clockText';
import { MINUTES_PER_DAY, toMinuteOfDay } from '../../domain/time/timeOfDay';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../theme/theme';
import { ProgressRing } from '../common/ProgressRing';
import type { ClockFaceProps } from './clockFaceProps';
import { ClockLine } from './ClockLine';

const RATIOS = { diameter: 1.7, stroke: 0.075, digits: 0.42, dayPeriod: 0.2 };

/** The time inside a ring that fills from midnight to midnight. */
export function RingClock({ time, size }: ClockFaceProps): ReactElement {
  const { accent } = useTheme().colors;
  const { hour, minute, prefix, suffix } = getClockText(time, useLocale());
  const diameter = size * RATIOS.diameter;
  const dayPeriodProps = {
    isCentered: true,
    weight: 'strong',
    fontSize: size * RATIOS.dayPeriod,
  } as const;
  return (
    <ProgressRing
      fraction={toMinuteOfDay(time) / MINUTES_PER_DAY}
      size={diameter}
      strokeWidth={size * RATIOS.stroke}
      color={accent}
    >
      <View style={{ width: diameter }}>
        {prefix !== '' && <ClockLine {...dayPeriodProps}>{prefix}</ClockLine>}
        <ClockLine isCentered weight="strong" fontSize={size * RATIOS.digits}>
          {`${hour}:${minute}`}
        </ClockLine>
        {suffix !== '' && <ClockLine {...dayPeriodProps}>{suffix}</ClockLine>}
      </View>
    </ProgressRing>
  );
}
