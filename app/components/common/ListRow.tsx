import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../../theme/palettes';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** The color of the icon and the title. */
  colorRole?: ColorRole;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Makes the whole row one button; `trailing` must then hold no control. */
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  colorRole,
  trailing,
  hasChevron,
  onPress,
}: ListRowProps): ReactElement {
  const row = (
    <View style={styles.row}>
      {icon && <Icon name={icon} colorRole={colorRole} />}
      <View style={styles.text}>
        <AppText colorRole={colorRole}>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="small" colorRole="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && (
        <Icon name="chevron-forward" size={SIZES.iconSmall} colorRole="secondaryText" />
      )}
    </View>
  );
  return onPress ? <PressableScale onPress={onPress}>{row}</PressableScale> : row;
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
