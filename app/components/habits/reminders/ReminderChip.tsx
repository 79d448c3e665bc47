import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TimeOfDay } from '../../../domain/time/timeOfDay';
import { useLocale } from '../../../hooks/useLocale';
import { createThemedStyles } from '../../../theme/theme';
import { RADII, SIZES, SPACING } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { PressableScale } from '../../common/PressableScale';

const HIT_SLOP = { top: SPACING.xs, bottom: SPACING.xs, left: 5, right: SPACING.sm };

interface ReminderChipProps {
  time: TimeOfDay;
  onPress(): void;
  onRemove(): void;
}

/** Two sibling buttons in one outline: the time, and its remove button. */
export function ReminderChip({ time, onPress, onRemove }: ReminderChipProps): ReactElement {
  const styles = useStyles();
  const timeText = useLocale().formatTime(time);
  return (
    <View hitSlop={HIT_SLOP} style={styles.chip}>
      <PressableScale
        aria-label={`Change ${timeText} reminder`}
        hitSlop={HIT_SLOP}
        onPress={onPress}
        style={styles.time}
      >
        <AppText variant="smallStrong">{timeText}</AppText>
      </PressableScale>
      <PressableScale
        aria-label={`Remove ${timeText} reminder`}
        hitSlop={HIT_SLOP}
        onPress={onRemove}
        style={styles.remove}
      >
        <Icon name="close" size={SIZES.iconSmall} colorRole="secondaryText" />
      </PressableScale>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  time: { minHeight: 40, justifyContent: 'center', paddingLeft: 14 },
  remove: { width: 35, alignItems: 'center', justifyContent: 'center' },
}));
