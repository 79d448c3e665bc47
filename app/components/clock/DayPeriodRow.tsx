import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ClockText } from '../../domain/appearance/clockText';
import { ClockLine } from './ClockLine';

const FONT_SIZE_RATIO = 0.22;
const LINE_HEIGHT_RATIO = 0.36;
const GAP_RATIO = 0.1;

interface DayPeriodRowProps {
  text: ClockText;
  size: number;
  children: ReactNode;
}

/** Sets the day period, if there is one, on the side of `children` where the locale writes it. */
export function DayPeriodRow({
  text: { prefix, suffix },
  size,
  children,
}: DayPeriodRowProps): ReactElement {
  const lineProps = {
    weight: 'strong',
    fontSize: size * FONT_SIZE_RATIO,
    height: size * LINE_HEIGHT_RATIO,
  } as const;
  return (
    <View style={[styles.row, { gap: size * GAP_RATIO }]}>
      {prefix !== '' && <ClockLine {...lineProps}>{prefix}</ClockLine>}
      {children}
      {suffix !== '' && <ClockLine {...lineProps}>{suffix}</ClockLine>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
});
