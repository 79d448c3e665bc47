import type { ReactElement } from 'react';
import { getClockText } from '../../domain/appearance/clockText';
import { useLocale } from '../../hooks/useLocale';
import type { ClockFaceProps } from './clockFaceProps';
import { ClockLine } from './ClockLine';
import { DayPeriodSpan } from './DayPeriodSpan';

const LARGE_RATIOS = { digits: 1, dayPeriod: 0.24, height: 1.03 };
const SMALL_RATIOS = { digits: 0.5, dayPeriod: 0.2, height: 0.6 };

interface InlineClockProps extends ClockFaceProps {
  ratios: typeof LARGE_RATIOS;
}

function InlineClock({ time, size, ratios }: InlineClockProps): ReactElement {
  const { hour, minute, prefix, suffix } = getClockText(time, useLocale());
  const dayPeriodSize = size * ratios.dayPeriod;
  return (
    <ClockLine fontSize={size * ratios.digits} height={size * ratios.height}>
      {prefix !== '' && <DayPeriodSpan fontSize={dayPeriodSize}>{`${prefix} `}</DayPeriodSpan>}
      {`${hour}:${minute}`}
      {suffix !== '' && <DayPeriodSpan fontSize={dayPeriodSize}>{` ${suffix}`}</DayPeriodSpan>}
    </ClockLine>
  );
}

export function LargeClock(props: ClockFaceProps): ReactElement {
  return <InlineClock {...props} ratios={LARGE_RATIOS} />;
}

export function SmallClock(props: ClockFaceProps): ReactElement {
  return <InlineClock {...props} ratios={SMALL_RATIOS} />;
}
