import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STEP_COUNT } from '../../domain/onboarding/onboardingSteps';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../theme/theme';
import { SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';

interface StepHeaderProps {
  stepNumber: number;
  onBack(): void;
  onClose?(): void;
}

export function StepHeader({ stepNumber, onBack, onClose }: StepHeaderProps): ReactElement {
  const { colors } = useTheme();
  const { formatNumber } = useLocale();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={onBack} />
      <View style={styles.progress}>
        <ProgressBar value={stepNumber} max={STEP_COUNT} color={colors.primary} />
      </View>
      <AppText variant="captionStrong" colorRole="secondaryText">
        {`Step ${formatNumber(stepNumber)} of ${formatNumber(STEP_COUNT)}`}
      </AppText>
      {onClose && (
        <IconButton
          icon="close"
          accessibilityLabel="Close"
          onPress={onClose}
          style={styles.closeButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.xl,
  },
  progress: { flex: 1, marginRight: SPACING.md },
  closeButton: { marginRight: -SPACING.lg },
});
