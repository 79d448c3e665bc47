import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { useTheme } from '../../theme/theme';

interface DayPeriodSpanProps {
  fontSize: number;
  children: string;
}

/** The day period inside a `ClockLine`, on the baseline of its digits. */
export function DayPeriodSpan({ fontSize, children }: DayPeriodSpanProps): ReactElement {
  const font = useTheme().fonts.display;
  return (
    <Text style={{ fontFamily: font.strong, fontSize: fontSize * font.sizeScale }}>{children}</Text>
  );
}
