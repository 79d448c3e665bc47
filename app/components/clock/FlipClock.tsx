import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getClockText } from '../../domain/appearance/clockText';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles } from '../../theme/theme';
import type { ClockFaceProps } from './clockFaceProps';
import { ClockLine } from './ClockLine';
import { DayPeriodRow } from './DayPeriodRow';

const CARD_RATIOS = {
  width: 1.24,
  height: 1.12,
  radius: 0.16,
  margin: 0.1,
  fontSize: 0.76,
  hinge: 0.024,
};

function FlipCard({ digits, size }: { digits: string; size: number }): ReactElement {
  const styles = useStyles();
  const cardStyle = {
    width: size * CARD_RATIOS.width,
    height: size * CARD_RATIOS.height,
    borderRadius: size * CARD_RATIOS.radius,
    marginBottom: size * CARD_RATIOS.margin,
  };
  return (
    <View style={[styles.card, cardStyle]}>
      <View style={styles.lowerFlap} />
      <ClockLine isCentered weight="strong" fontSize={size * CARD_RATIOS.fontSize}>
        {digits}
      </ClockLine>
      <View style={[styles.hinge, { height: size * CARD_RATIOS.hinge }]} />
    </View>
  );
}

export function FlipClock({ time, size }: ClockFaceProps): ReactElement {
  const text = getClockText(time, useLocale());
  return (
    <DayPeriodRow text={text} size={size}>
      <FlipCard digits={text.hour} size={size} />
      <FlipCard digits={text.minute} size={size} />
    </DayPeriodRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  lowerFlap: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: '50%',
    backgroundColor: colors.surface,
  },
  hinge: { position: 'absolute', left: 0, right: 0, backgroundColor: colors.border },
}));
