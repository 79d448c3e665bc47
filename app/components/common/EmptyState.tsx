import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getTintColor } from '../../theme/colorUtilities';
import { createThemedStyles } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

const ICON_SIZE = 32;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** An empty, denied or failed state: an icon, a title, one sentence and the button that resolves it. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={ICON_SIZE} colorRole="accent" />
      </View>
      <AppText isCentered role="heading" variant="section">
        {title}
      </AppText>
      <AppText isCentered colorRole="secondaryText" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xxl,
    paddingHorizontal: SPACING.lg,
  },
  iconCircle: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADII.full,
    backgroundColor: getTintColor(colors.accent),
  },
  message: { maxWidth: 300 },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xxl },
}));
