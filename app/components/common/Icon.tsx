import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { ColorRole } from '../../theme/palettes';
import { useTheme } from '../../theme/theme';
import { SIZES } from '../../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colorRole?: ColorRole;
  /** Overrides `colorRole`. */
  color?: string;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  name,
  size = SIZES.icon,
  colorRole = 'text',
  color,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors[colorRole]} />;
}
