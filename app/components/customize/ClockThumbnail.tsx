import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ClockStyleId } from '../../domain/appearance/appearanceSettings';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { CLOCK_STYLES } from '../clock/clockStyles';

/** Short in words and in both formats, and the analog hands are far apart. */
const SAMPLE_TIME = '13:50';

export function ClockThumbnail({ clockStyleId }: { clockStyleId: ClockStyleId }): ReactElement {
  const { Face, thumbnailRatio } = CLOCK_STYLES[clockStyleId];
  const [bounds, handleLayout] = useMeasuredSize();
  return (
    <View onLayout={handleLayout} style={[StyleSheet.absoluteFill, styles.thumbnail]}>
      {bounds && <Face time={SAMPLE_TIME} size={bounds.width * thumbnailRatio} />}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'center', justifyContent: 'center' },
});
