import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorRole } from '../../theme/palettes';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  message: string;
  icon?: IconName;
  colorRole?: ColorRole;
  actionLabel: string;
  actionAccessibilityLabel?: string;
  onAction(): void;
}

/** One sentence about something that needs the user, with the button that resolves it. */
export function Notice({
  message,
  icon = 'alert-circle-outline',
  colorRole = 'accent',
  actionLabel,
  actionAccessibilityLabel,
  onAction,
}: NoticeProps): ReactElement {
  return (
    <Card variant="surface" aria-live="polite" style={styles.notice}>
      <Icon name={icon} colorRole={colorRole} />
      <AppText variant="small" style={styles.message}>
        {message}
      </AppText>
      <Button
        isCompact
        label={actionLabel}
        accessibilityLabel={actionAccessibilityLabel}
        onPress={onAction}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  message: { flex: 1 },
});
