import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { IconBadge } from '../common/IconBadge';
import { IconButton } from '../common/IconButton';
import { PressableScale } from '../common/PressableScale';

export interface BellItemRowProps<Item> {
  item: Item;
  /** Closes the sheet. */
  onClose(): void;
}

interface BellRowProps {
  icon: IconName;
  color?: string;
  title: string;
  subtitle: string;
  isResolved?: boolean;
  action: { icon: IconName; label: string; onPress(): void };
  onOpen(): void;
}

export function BellRow({
  icon,
  color,
  title,
  subtitle,
  isResolved = false,
  action,
  onOpen,
}: BellRowProps): ReactElement {
  const pendingVariant = color === undefined ? 'outlined' : 'tinted';
  return (
    <View style={styles.row}>
      <PressableScale aria-label={`${title}, ${subtitle}`} onPress={onOpen} style={styles.body}>
        <IconBadge icon={icon} color={color} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="small" colorRole="secondaryText">
            {subtitle}
          </AppText>
        </View>
      </PressableScale>
      <IconButton
        icon={isResolved ? 'checkmark' : action.icon}
        accessibilityLabel={action.label}
        variant={isResolved ? 'filled' : pendingVariant}
        color={color}
        onPress={action.onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
