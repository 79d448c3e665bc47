import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../../theme/theme';
import { DURATIONS_MS, RADII, SPACING } from '../../theme/tokens';
import { ListRow, type ListRowProps } from './ListRow';
import { PressableScale } from './PressableScale';

const THUMB_SIZE = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch. */
export function SwitchRow({
  isOn,
  isDisabled,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_SIZE : 0, { duration: DURATIONS_MS.entrance }) },
    ],
  }));
  const track = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
  return (
    <PressableScale
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps} trailing={track} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 2 * (THUMB_SIZE + SPACING.xs),
    padding: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: colors.outline,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.full,
    backgroundColor: colors.onPrimary,
  },
}));
