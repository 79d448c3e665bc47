import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorRole } from '../../theme/palettes';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface TextButtonProps {
  label: string;
  accessibilityLabel?: string;
  colorRole?: ColorRole;
  onPress(): void;
}

/** A borderless action. Its text lines up with the content edge; the touch target extends past it. */
export function TextButton({
  label,
  accessibilityLabel = label,
  colorRole,
  onPress,
}: TextButtonProps): ReactElement {
  return (
    <PressableScale aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <AppText variant="bodyStrong" colorRole={colorRole}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    marginHorizontal: -SPACING.md,
  },
});
