import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/runtimeContext';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconBadge } from '../common/IconBadge';
import { Sheet } from '../common/Sheet';

const GESTURES = [
  { icon: 'arrow-up', name: 'Swipe up', result: 'All your apps' },
  { icon: 'arrow-back', name: 'Swipe left', result: 'Your tasks' },
  { icon: 'finger-print', name: 'Touch and hold', result: 'Theme, clock and wallpaper' },
] as const;

export function HomeGestureHint(): ReactElement | null {
  const { settings } = useRuntime().stores;
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  // Settings that failed to load refuse the dismissal, so the sheet could never close.
  const isPending = useStore(
    settings,
    ({ status, data }) => status === 'ready' && !data.dismissedHintIds.includes('homeGestures'),
  );

  function dismissHint(): void {
    settings.dismissHint('homeGestures');
  }

  if (!isPending || !isFocused) {
    return null;
  }
  return (
    <Sheet title="Welcome home" subtitle="Three gestures to know." onClose={dismissHint}>
      {GESTURES.map(({ icon, name, result }) => (
        <View key={name} accessible style={styles.gesture}>
          <IconBadge icon={icon} color={colors.accent} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{name}</AppText>
            <AppText variant="small" colorRole="secondaryText">
              {result}
            </AppText>
          </View>
        </View>
      ))}
      <Button label="Got it" onPress={dismissHint} style={styles.button} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  gesture: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  button: { marginTop: SPACING.sm },
});
