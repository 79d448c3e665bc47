import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { getClockText } from '../../domain/appearance/clockText';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../theme/theme';
import type { ClockFaceProps } from './clockFaceProps';
import { ClockLine } from './ClockLine';

const LARGE_RATIOS = { digits: 1, dayPeriod: 0.24, height: 1.03 };
const SMALL_RATIOS = { digits: 0.5, dayPeriod: 0.2, height: 0.6 };

interface InlineClockProps extends ClockFaceProps {
  ratios: typeof LARGE_RATIOS;
}

function InlineClock({ time, size, ratios }: InlineClockProps): ReactElement {
  const font = useTheme().fonts.display;
  const { hour, minute, prefix, suffix } = getClockText(time, useLocale());
  const dayPeriodStyle = {
    fontFamily: font.strong,
    fontSize: size * ratios.dayPeriod * font.sizeScale,
  };
  return (
    <ClockLine fontSize={size * ratios.digits} height={size * ratios.height}>
      {prefix !== '' && <Text style={dayPeriodStyle}>{`${prefix} `}</Text>}
      {`${hour}:${minute}`}
      {suffix !== '' && <Text style={dayPeriodStyle}>{` ${suffix}`}</Text>}
    </ClockLine>
  );
}

export function LargeClock(props: ClockFaceProps): ReactElement {
  return <InlineClock {...props} ratios={LARGE_RATIOS} />;
}

export function SmallClock(props: ClockFaceProps): ReactElement {
  return <InlineClock {...props} ratios={SMALL_RATIOS} />;
}
