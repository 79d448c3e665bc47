import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTintColor } from '../../theme/colorUtilities';
import { useTheme } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  /** Without a color the badge is neutral. */
  color?: string;
}

export function IconBadge({ icon, color }: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: color ? getTintColor(color) : colors.surface }]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 44,
    height: 44,
    borderRadius: RADII.cell,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
