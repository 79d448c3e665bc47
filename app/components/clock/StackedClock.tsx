import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getClockText } from '../../domain/appearance/clockText';
import { useLocale } from '../../hooks/useLocale';
import type { ClockFaceProps } from './clockFaceProps';
import { ClockLine } from './ClockLine';
import { DayPeriodSpan } from './DayPeriodSpan';

const RATIOS = { digits: 1.04, lineHeight: 0.93, dayPeriod: 0.24, gap: 0.05 };

export function StackedClock({ time, size }: ClockFaceProps): ReactElement {
  const { hour, minute, prefix, suffix } = getClockText(time, useLocale());
  const lineProps = {
    weight: 'strong',
    fontSize: size * RATIOS.digits,
    height: size * RATIOS.lineHeight,
  } as const;
  const dayPeriodSize = size * RATIOS.dayPeriod;
  const gap = size * RATIOS.gap;
  return (
    <View style={[styles.row, { gap, paddingBottom: gap }]}>
      {prefix !== '' && (
        <ClockLine {...lineProps} fontSize={dayPeriodSize}>
          {prefix}
        </ClockLine>
      )}
      <View style={styles.digits}>
        <ClockLine {...lineProps}>{hour.padStart(2, '0')}</ClockLine>
        <ClockLine {...lineProps}>
          {minute}
          {suffix !== '' && <DayPeriodSpan fontSize={dayPeriodSize}>{` ${suffix}`}</DayPeriodSpan>}
        </ClockLine>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // Android would cut a slanted digit at the edge of a text box that only just holds it.
  digits: { flexGrow: 1 },
});
