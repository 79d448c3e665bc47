import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getLocalTime } from '../../domain/time/timeOfDay';
import { useLocale } from '../../hooks/useLocale';
import { useMinuteStartMs, useToday } from '../../hooks/useSystemState';
import { AppText } from '../common/AppText';
import { WIDGET_TEXT_PROPS } from './widgetRow';

/** The time and the date. It is the only part of an idle Home that renders each minute. */
export function HomeClock({ isCompact }: { isCompact: boolean }): ReactElement {
  const { formatDate, formatTime } = useLocale();
  const [digits, dayPeriod] = formatTime(getLocalTime(useMinuteStartMs())).split(/\s/);
  return (
    <View>
      <AppText
        variant={isCompact ? 'hero' : 'clock'}
        colorRole="accent"
        allowFontScaling={false}
        numberOfLines={1}
      >
        {digits}
        {dayPeriod && <AppText variant="section" colorRole="accent">{` ${dayPeriod}`}</AppText>}
      </AppText>
      <AppText {...WIDGET_TEXT_PROPS} variant={isCompact ? 'body' : 'large'}>
        {formatDate(useToday(), 'weekdayMonthDay')}
      </AppText>
    </View>
  );
}
