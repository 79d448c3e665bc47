import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCopyCommand } from '../../hooks/useCopyCommand';
import { MONOSPACE_FONT_FAMILY } from '../../theme/monospaceFont';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';

/** A terminal command with a Copy button. */
export function CommandBlock({ command }: { command: string }): ReactElement {
  const copyCommand = useCopyCommand(command);
  return (
    <Card variant="surface" style={styles.block}>
      <View style={styles.header}>
        <Icon name="terminal-outline" size={SIZES.iconSmall} colorRole="secondaryText" />
        <AppText variant="smallStrong" colorRole="secondaryText" style={styles.label}>
          Terminal
        </AppText>
        <Button
          isCompact
          variant="secondary"
          icon="copy-outline"
          label="Copy"
          accessibilityLabel="Copy command"
          onPress={copyCommand}
        />
      </View>
      <AppText selectable variant="caption" style={styles.command}>
        {command}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  block: {
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.cell,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginRight: -SPACING.xs },
  label: { flex: 1 },
  command: { fontFamily: MONOSPACE_FONT_FAMILY, lineHeight: 20 },
});
