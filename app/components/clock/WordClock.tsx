import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getClockWords } from '../../domain/appearance/clockWords';
import type { ClockFaceProps } from './clockFaceProps';
import { ClockLine } from './ClockLine';

const MINUTE_RATIOS = { fontSize: 0.39, height: 0.48 };
const HOUR_RATIOS = { fontSize: 0.76, height: 0.82 };
const DESCENDER_RATIO = 0.16;

export function WordClock({ time, size }: ClockFaceProps): ReactElement {
  const { minutePhrase, hourName } = getClockWords(time);
  return (
    <View style={{ paddingBottom: size * DESCENDER_RATIO }}>
      <ClockLine fontSize={size * MINUTE_RATIOS.fontSize} height={size * MINUTE_RATIOS.height}>
        {minutePhrase}
      </ClockLine>
      <ClockLine
        weight="strong"
        fontSize={size * HOUR_RATIOS.fontSize}
        height={size * HOUR_RATIOS.height}
      >
        {hourName}
      </ClockLine>
    </View>
  );
}
