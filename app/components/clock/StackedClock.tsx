import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getClockText } from '../../domain/appearance/clockText';
import { useLocale } from '../../hooks/useLocale';
import type { ClockFaceProps } from './clockFaceProps';
import { ClockLine } from './ClockLine';
import { DayPeriodRow } from './DayPeriodRow';

const FONT_SIZE_RATIO = 1.06;
const LINE_HEIGHT_RATIO = 0.92;
const DESCENDER_RATIO = 0.07;
/** Wider than any two digits, since Android cuts a slanted one at the edge of its text box. */
const WIDTH_RATIO = 1.46;

export function StackedClock({ time, size }: ClockFaceProps): ReactElement {
  const text = getClockText(time, useLocale());
  const lineProps = {
    weight: 'strong',
    fontSize: size * FONT_SIZE_RATIO,
    height: size * LINE_HEIGHT_RATIO,
  } as const;
  return (
    <DayPeriodRow text={text} size={size}>
      <View style={{ width: size * WIDTH_RATIO, paddingBottom: size * DESCENDER_RATIO }}>
        <ClockLine {...lineProps}>{text.hour.padStart(2, '0')}</ClockLine>
        <ClockLine {...lineProps}>{text.minute}</ClockLine>
      </View>
    </DayPeriodRow>
  );
}
