import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';

export function NumberedSteps({ steps }: { steps: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.badge}>
            <AppText variant="captionStrong">{index + 1}</AppText>
          </View>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: SPACING.md },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  badge: {
    minWidth: SPACING.xl,
    minHeight: SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
}));
