import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLocalTime } from '../../domain/time/timeOfDay';
import { useLocale } from '../../hooks/useLocale';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useSettings } from '../../hooks/useSettings';
import { useMinuteStartMs, useToday } from '../../hooks/useSystemState';
import { SPACING } from '../../theme/tokens';
import { MAX_CLOCK_WIDTH_RATIO } from '../clock/clockFaceProps';
import { CLOCK_STYLES } from '../clock/clockStyles';
import { AppText } from '../common/AppText';
import { WIDGET_TEXT_PROPS } from '../common/widgetRow';

const REGULAR_SIZE = 84;
/** Leaves room for every widget and six favorites under the tallest style at 360x640. */
const COMPACT_SIZE = 60;
const DATE_TEXT_PROPS = { ...WIDGET_TEXT_PROPS, adjustsFontSizeToFit: true, isOnWallpaper: true };

/** The time and the date. It is the only part of an idle Home that renders each minute. */
export function HomeClock({ isCompact }: { isCompact: boolean }): ReactElement {
  const { formatDate, formatTime } = useLocale();
  const { Face, isRound } = CLOCK_STYLES[useSettings((settings) => settings.clockStyleId)];
  const time = getLocalTime(useMinuteStartMs());
  const today = useToday();
  const [bounds, handleLayout] = useMeasuredSize();
  const maxSize = (bounds?.width ?? Infinity) / MAX_CLOCK_WIDTH_RATIO;
  const dateVariant = isCompact ? 'body' : 'large';

  return (
    <View onLayout={handleLayout} style={isRound && styles.row}>
      <View role="img" aria-label={formatTime(time)}>
        <Face time={time} size={Math.min(maxSize, isCompact ? COMPACT_SIZE : REGULAR_SIZE)} />
      </View>
      <View style={styles.date}>
        {isRound && (
          <AppText {...DATE_TEXT_PROPS} variant="section">
            {formatDate(today, 'weekday')}
          </AppText>
        )}
        <AppText {...DATE_TEXT_PROPS} variant={dateVariant}>
          {formatDate(today, isRound ? 'monthDay' : 'weekdayMonthDay')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  date: { flexGrow: 1, flexShrink: 1 },
});
