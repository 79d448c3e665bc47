import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getClockWords } from '../../domain/appearance/clockWords';
import type { ClockFaceProps } from './clockFaceProps';
import { ClockLine } from './ClockLine';

const MINUTE_RATIOS = { fontSize: 0.39, height: 0.48 };
const HOUR_RATIOS = { fontSize: 0.76, height: 0.82 };
const DESCENDER_RATIO = 0.16;
/** In the picker, a text box that only just holds the hour would cut its slanted last letter. */
const MIN_WIDTH_RATIO = 1.5;

export function WordClock({ time, size }: ClockFaceProps): ReactElement {
  const { minutePhrase, hourName } = getClockWords(time);
  return (
    <View style={{ minWidth: size * MIN_WIDTH_RATIO, paddingBottom: size * DESCENDER_RATIO }}>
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
