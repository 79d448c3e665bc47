import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedProgress } from '../../hooks/useAnimatedProgress';
import { getTrackColor } from '../../theme/colorUtilities';
import { createThemedStyles } from '../../theme/theme';
import { RADII } from '../../theme/tokens';

const MAX_SEGMENT_COUNT = 12;

interface SegmentProps {
  progress: SharedValue<number>;
  index: number;
  segmentCount: number;
  color: string;
}

function Segment({ progress, index, segmentCount, color }: SegmentProps): ReactElement {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => {
    const fraction = Math.min(1, Math.max(0, progress.get() * segmentCount - index));
    return { width: `${fraction * 100}%` };
  });
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, { backgroundColor: color }, fillStyle]} />
    </View>
  );
}

interface ProgressBarProps {
  value: number;
  /** Up to 12 the bar has one segment per unit; above that it is continuous. */
  max: number;
  color: string;
}

/** Decorative: the text beside it states the progress. */
export function ProgressBar({ value, max, color }: ProgressBarProps): ReactElement {
  const progress = useAnimatedProgress(value / max);
  const segmentCount = max <= MAX_SEGMENT_COUNT ? max : 1;
  return (
    <View aria-hidden style={useStyles().bar}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <Segment
          key={index}
          progress={progress}
          index={index}
          segmentCount={segmentCount}
          color={color}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { height: 5, flexDirection: 'row', gap: 3 },
  track: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADII.full,
    backgroundColor: getTrackColor(colors.text),
  },
  fill: { height: '100%', borderRadius: RADII.full },
}));
